import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../services/views';
import { clock } from '../standIns/device';
import { PickerCell } from './PickerCell';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS = Array.from({ length: 12 }, (_, month) => format(new Date(2000, month), 'MMMM'));
const YEARS = Array.from({ length: 201 }, (_, index) => 1900 + index);
const SELECT =
  'h-target cursor-pointer appearance-none rounded-field bg-card px-1 font-serif text-section [field-sizing:content] hover:bg-well';

export function DayChooser({
  value,
  onChange,
}: Pick<DatePickerProps, 'value' | 'onChange'>): ReactElement {
  const [first, setFirst] = useState(() => startOfMonth(value));
  const year = first.getFullYear();
  const month = first.getMonth();
  const days = Array.from({ length: getDaysInMonth(first) }, (_, index) =>
    set(value, { year, month, date: index + 1 }),
  );

  return (
    <>
      <div className="flex items-center">
        <select
          aria-label="Month"
          className={SELECT}
          value={month}
          onChange={event => setFirst(new Date(year, Number(event.target.value)))}
        >
          {MONTHS.map((name, index) => (
            <option key={name} value={index} label={name} />
          ))}
        </select>
        <select
          aria-label="Year"
          className={SELECT}
          value={year}
          onChange={event => setFirst(new Date(Number(event.target.value), month))}
        >
          {YEARS.map(option => (
            <option key={option} value={option} label={String(option)} />
          ))}
        </select>
        <div className="ml-auto flex text-brand">
          <PickerCell label="Previous month" onPress={() => setFirst(addMonths(first, -1))}>
            <ChevronLeft size={22} />
          </PickerCell>
          <PickerCell label="Next month" onPress={() => setFirst(addMonths(first, 1))}>
            <ChevronRight size={22} />
          </PickerCell>
        </div>
      </div>
      <div
        aria-hidden
        className="grid grid-cols-7 py-2 text-center font-strong text-caption uppercase text-muted"
      >
        {WEEKDAYS.map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
      </div>
      <div className="grid grid-cols-7 grid-rows-6">
        {days.map((day, index) => (
          <div key={index} style={{ gridColumnStart: getISODay(day) }}>
            <PickerCell
              label={format(day, 'EEEE d MMMM yyyy')}
              chosen={isSameDay(day, value)}
              marked={isSameDay(day, clock.now())}
              onPress={() => onChange(day)}
            >
              {day.getDate()}
            </PickerCell>
          </div>
        ))}
      </div>
    </>
  );
}
