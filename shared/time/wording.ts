import { format } from 'date-fns/format';
import { countryOf } from '../money/currency';
import type { Instant, PlainDate } from '../records/fields';
import { dayOf, daysBetween, localDate, MINUTE_MS, twoDigits } from './days';
import { MONTH_NAMES } from './months';

const DAY_STYLES = {
  /** 16 Jan */
  short: 'd MMM',
  /** Sat 16 Jan */
  weekday: 'EEE d MMM',
  /** Saturday 16 January */
  long: 'EEEE d MMMM',
} as const;

/** Today and the six days after it go by name: "Tomorrow", "Tuesday". */
export const DAYS_KNOWN_BY_NAME = 7;

/** Where "14:00" would puzzle a customer. */
const TWELVE_HOUR_COUNTRIES = 'AU CA IN JM MY NZ PH PK SG TT US'.split(' ');

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Ends with the year, unless `today` is given and is in the same year. */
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

/** "14:00", as forms and exports hold it. */
export const formatTime = (moment: Instant | Date): string => format(moment, 'HH:mm');

/** "14:00" or "2:00 pm", as it is shown. */
export const formatClock = (moment: Instant | Date, locale: string): string =>
  TWELVE_HOUR_COUNTRIES.includes(countryOf(locale) ?? '')
    ? format(moment, 'h:mm\u00A0aaa')
    : formatTime(moment);

/** "Sat 16 Jan, 14:00". */
export const formatMoment = (
  instant: Instant,
  { locale, today }: { locale: string; today?: PlainDate },
): string => `${formatDay(dayOf(instant), 'weekday', today)}, ${formatClock(instant, locale)}`;

/** "Today", "Tomorrow", "Tuesday" within the coming week, and otherwise "Sat 16 Jan". */
export function formatNearDay(day: PlainDate, today: PlainDate): string {
  const ahead = daysBetween(today, day);
  if (ahead > 1 && ahead < DAYS_KNOWN_BY_NAME) return format(localDate(day), 'EEEE');
  return NEAR_DAYS[ahead] ?? formatDay(day, 'weekday', today);
}

/** For the middle of a sentence: "tomorrow" or, after the `prefix` "on ", "on Tuesday". */
export function formatDayInSentence(day: PlainDate, today: PlainDate, prefix = ''): string {
  return NEAR_DAYS[daysBetween(today, day)]?.toLowerCase() ?? prefix + formatNearDay(day, today);
}

/** "Just now", "12 min ago" or "Yesterday, 18:05". */
export function formatTimeAgo(
  moment: Instant,
  now: Instant,
  today: PlainDate,
  locale: string,
): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(moment)) / MINUTE_MS);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  return `${formatNearDay(dayOf(moment), today)}, ${formatClock(moment, locale)}`;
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
