import { format } from 'date-fns/format';
import type { Instant, PlainDate } from '../records/fields';
import { dayOf, daysBetween, localDate, twoDigits } from './days';
import { MONTH_NAMES } from './months';

const DAY_STYLES = {
  /** 16 Jan */
  short: 'd MMM',
  /** Sat 16 Jan */
  weekday: 'EEE d MMM',
  /** Saturday 16 January */
  long: 'EEEE d MMMM',
} as const;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** The year is added unless it is that of `today`. */
export function formatDay(
  day: PlainDate,
  style: keyof typeof DAY_STYLES,
  today?: PlainDate,
): string {
  const year = day.slice(0, 4);
  return format(localDate(day), DAY_STYLES[style]) + (today?.startsWith(year) ? '' : ` ${year}`);
}

/** "January 2027". */
export const formatMonth = (day: PlainDate): string =>
  `${MONTH_NAMES[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;

/** "14:00". */
export const formatTime = (moment: Instant | Date): string => format(moment, 'HH:mm');

/** "Sat 16 Jan, 14:00". */
export const formatMoment = (instant: Instant, today?: PlainDate): string =>
  `${formatDay(dayOf(instant), 'weekday', today)}, ${formatTime(instant)}`;

/** "Today", "Tomorrow", "Tuesday" within the coming week, and otherwise "Sat 16 Jan". */
export function formatNearDay(day: PlainDate, today: PlainDate): string {
  const ahead = daysBetween(today, day);
  if (ahead > 1 && ahead < 7) return format(localDate(day), 'EEEE');
  return NEAR_DAYS[ahead] ?? formatDay(day, 'weekday', today);
}

/** "45 min", "6 h" or "1 h 30 min". */
export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  if (hours === 0) return `${whole} min`;
  return whole % 60 === 0 ? `${hours} h` : `${hours} h ${whole % 60} min`;
}

/** "0:42:18". */
export function formatElapsed(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}
