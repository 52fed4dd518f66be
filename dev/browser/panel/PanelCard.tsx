import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { LIFT } from '../../../theme/shape';

interface CardProps {
  icon: LucideIcon;
  title: string;
  whenEmpty?: string;
  /** Keeps a long list to a few rows. */
  scrolls?: boolean;
  children: ReactNode;
}

interface RowProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

export function PanelCard({
  icon: Icon,
  title,
  whenEmpty,
  scrolls,
  children,
}: CardProps): ReactElement {
  return (
    <section
      aria-label={title}
      className="rounded-card bg-card px-4 pb-1.5 pt-4"
      style={LIFT.resting}
    >
      <h2 className="flex items-center gap-2 pb-1 font-serif text-section">
        <span className="text-brand">
          <Icon size={19} />
        </span>
        {title}
      </h2>
      {Children.toArray(children).length === 0 ? (
        <p className="pb-3 pt-1 text-secondary text-muted">{whenEmpty}</p>
      ) : (
        <ul
          className={
            scrolls ? '-mr-2 max-h-[178px] overflow-y-auto pr-2 [scrollbar-width:thin]' : undefined
          }
        >
          {children}
        </ul>
      )}
    </section>
  );
}

export function PanelRow({ title, detail, children }: RowProps): ReactElement {
  return (
    <li className="flex items-center gap-2 border-t border-hairline py-2.5 first:border-t-0">
      <div className="min-w-0 flex-1">
        <p className="truncate font-strong text-label">{title}</p>
        <p title={detail} className="truncate text-secondary text-muted">
          {detail}
        </p>
      </div>
      {children}
    </li>
  );
}
