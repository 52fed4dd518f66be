import type { ReactElement } from 'react';
import mark from '../mark.svg';
import { MAIN_BUTTON } from './styles';

interface Props {
  title: string;
  detail: string;
  action: string;
}

export function Interruption({ title, detail, action }: Props): ReactElement {
  return (
    <main className="flex h-full flex-col items-center justify-center gap-3 bg-page p-8 text-center">
      <img src={mark} alt="" className="mb-2 h-16 w-16" />
      <h1 className="font-serif text-figure text-ink">{title}</h1>
      <p className="mb-3 max-w-xs font-regular text-body text-muted">{detail}</p>
      <a href="/" className={MAIN_BUTTON}>
        {action}
      </a>
    </main>
  );
}
