import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../services/views';
import { DayChooser } from './DayChooser';
import { TimeChooser } from './TimeChooser';

export function DatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const Chooser = mode === 'date' ? DayChooser : TimeChooser;
  return (
    <div
      role="group"
      aria-label={label}
      className="mx-auto w-full max-w-sm font-regular text-body text-ink"
    >
      <Chooser value={value} onChange={onChange} />
    </div>
  );
}
