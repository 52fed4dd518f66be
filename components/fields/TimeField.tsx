import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { localDate } from '../../shared/time/days';
import { formatClock, formatTime } from '../../shared/time/wording';
import { DateSheet } from '../overlays/DateSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** No clocks changed on this day, so it has every time. */
const ORDINARY_DAY = '2024-01-15';

interface TimeFieldProps extends FieldProps {
  /** "14:00", or empty for none. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const locale = useServices().device.locale();
  return (
    <PickerField
      {...field}
      icon={Clock}
      shown={value && formatClock(localDate(ORDINARY_DAY, value), locale)}
      placeholder="Choose"
      renderSheet={close => (
        <DateSheet
          mode="time"
          title={field.label}
          initial={localDate(ORDINARY_DAY, value || undefined)}
          clearable={value !== '' && field.optional}
          onChange={moment => onChange(moment ? formatTime(moment) : '')}
          onClose={close}
        />
      )}
    />
  );
}
