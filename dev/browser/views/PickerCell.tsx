import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  label: string;
  chosen?: boolean;
  marked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function PickerCell({ label, chosen, marked, onPress, children }: Props): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={chosen}
      onClick={onPress}
      className={clsx(
        'mx-auto flex h-target w-target max-w-full items-center justify-center rounded-full',
        chosen ? 'bg-brand font-strong text-on-brand' : 'hover:bg-well',
        marked && !chosen && 'bg-brand-tint font-strong text-brand',
      )}
    >
      {children}
    </button>
  );
}
