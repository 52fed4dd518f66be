import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../services/views';
import { PickerCell } from './PickerCell';

const WHOLE_TIME = /^([01]?\d|2[0-3])[:.]([0-5]\d)$/;
const DIALS = [
  { part: 'hours', title: 'Hour', steps: Array.from({ length: 24 }, (_, hour) => hour) },
  { part: 'minutes', title: 'Minute', steps: Array.from({ length: 12 }, (_, step) => step * 5) },
] as const;

export function TimeChooser({
  value,
  onChange,
}: Pick<DatePickerProps, 'value' | 'onChange'>): ReactElement {
  const [typed, setTyped] = useState<string>();
  const chosen = { hours: value.getHours(), minutes: value.getMinutes() };

  function type(text: string): void {
    setTyped(text);
    const [, hours, minutes] = WHOLE_TIME.exec(text.trim()) ?? [];
    if (hours) onChange(set(value, { hours: Number(hours), minutes: Number(minutes) }));
  }

  return (
    <>
      <input
        aria-label="Hours and minutes"
        value={typed ?? format(value, 'HH:mm')}
        onBlur={() => setTyped(undefined)}
        onChange={event => type(event.target.value)}
        className="mx-auto block h-target rounded-field bg-well w-28 text-center font-serif text-figure"
      />
      <div className="grid grid-cols-[2fr_1fr] gap-4">
        {DIALS.map(({ part, title, steps }) => (
          <div key={part}>
            <p className="py-2 text-center font-strong text-caption uppercase text-muted">
              {title}
            </p>
            <div
              className="grid rounded-card bg-page"
              style={{ gridTemplateColumns: `repeat(${steps.length / 6}, minmax(0, 1fr))` }}
            >
              {steps.map(step => {
                const digits = String(step).padStart(2, '0');
                return (
                  <PickerCell
                    key={step}
                    label={`${title} ${digits}`}
                    chosen={chosen[part] === step}
                    onPress={() => onChange(set(value, { [part]: step }))}
                  >
                    {digits}
                  </PickerCell>
                );
              })}
            </div>
          </div>
        ))}
      </div>
    </>
  );
}
