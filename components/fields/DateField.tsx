import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { PlainDate } from '../../shared/records/fields';
import { dayOf, localDate } from '../../shared/time/days';
import { formatDay } from '../../shared/time/wording';
import { DateSheet } from '../overlays/DateSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** Empty for none. */
  value: PlainDate;
  onChange: (day: PlainDate) => void;
  clearable?: boolean;
  dayStyle?: 'short' | 'weekday';
  /** Said of a day while it is being picked, and under the field once it is. */
  noteFor?: (day: PlainDate) => string | undefined;
}

export function DateField({
  value,
  onChange,
  clearable,
  dayStyle = 'weekday',
  noteFor,
  ...field
}: DateFieldProps): ReactElement {
  const today = dayOf(useServices().clock.now());
  return (
    <PickerField
      {...field}
      hint={(value && noteFor?.(value)) || field.hint}
      icon={CalendarDays}
      shown={value && formatDay(value, dayStyle, today)}
      placeholder="Choose"
      renderSheet={close => (
        <DateSheet
          mode="date"
          title={field.label}
          initial={localDate(value || today)}
          clearable={value !== '' && (clearable ?? field.optional)}
          noteFor={moment => noteFor?.(dayOf(moment))}
          onChange={moment => onChange(moment ? dayOf(moment) : '')}
          onClose={close}
        />
      )}
    />
  );
}
