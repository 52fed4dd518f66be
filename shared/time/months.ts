import { countryOf } from '../money/currency';
import type { PlainDate } from '../records/fields';
import { addDays, daysBetween, toInstant } from './days';

/** Where a wall calendar starts its weeks on Sunday. Elsewhere it is Monday. */
const SUNDAY_FIRST =
  'BR CA CO HK ID IL IN JM JP KE KR MX PE PH PK PR SA SG TH TT TW US ZA ZW'.split(' ');

/** For naming years of months at once, which formatting each date is too slow for. */
export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const firstOfMonth = (day: PlainDate): PlainDate => `${day.slice(0, 7)}-01`;

/** The first of the month that is so many after the day's own. */
export function shiftMonth(day: PlainDate, months: number): PlainDate {
  const first = new Date(firstOfMonth(day));
  return toInstant(first.setUTCMonth(first.getUTCMonth() + months)).slice(0, 10);
}

export const daysInMonth = (day: PlainDate): number =>
  daysBetween(firstOfMonth(day), shiftMonth(day, 1));

/** The whole weeks that cover the day's month, with their days from the months on either side. */
export function weeksOfMonth(day: PlainDate, locale: string): PlainDate[][] {
  const first = firstOfMonth(day);
  const weekStart = SUNDAY_FIRST.includes(countryOf(locale) ?? '') ? 0 : 1;
  const lead = (new Date(first).getUTCDay() - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((lead + daysInMonth(day)) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => addDays(first, week * 7 + weekday - lead)),
  );
}
