import clsx from 'clsx';
import type { ReactElement } from 'react';
import { PanelRow } from './PanelCard';

interface Setting<Value> {
  title: string;
  detail: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ToggleRow({
  title,
  detail,
  value,
  onChange,
  disabled,
}: Setting<boolean> & { disabled?: boolean }): ReactElement {
  return (
    <PanelRow title={title} detail={detail}>
      <button
        role="switch"
        aria-label={title}
        aria-checked={value}
        disabled={disabled}
        onClick={() => onChange(!value)}
        className={clsx(
          'h-7 w-12 shrink-0 rounded-full p-0.5 transition-colors disabled:opacity-40',
          value ? 'bg-brand' : 'bg-field-border',
        )}
      >
        <span
          className={clsx(
            'block h-6 w-6 rounded-full bg-card transition-[margin]',
            value && 'ml-5',
          )}
        />
      </button>
    </PanelRow>
  );
}

export function ChoiceRow<Value extends string>({
  title,
  detail,
  value,
  onChange,
  labels,
}: Setting<Value> & { labels: Record<Value, string> }): ReactElement {
  return (
    <PanelRow title={title} detail={detail}>
      <select
        aria-label={title}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
        className="h-9 w-32 cursor-pointer rounded-full border-x-8 border-well bg-well px-1 font-strong text-secondary"
      >
        {Object.entries<string>(labels).map(([option, label]) => (
          <option key={option} value={option}>
            {label}
          </option>
        ))}
      </select>
    </PanelRow>
  );
}
