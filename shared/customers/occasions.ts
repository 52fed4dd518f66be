import pluralize from 'pluralize';
import type { Customer } from '../records/customer';
import type { PlainDate } from '../records/fields';
import { compareText } from '../text';
import { addDays, daysBetween } from '../time/days';
import { formatDay } from '../time/wording';

export const OCCASION_KINDS = ['birthday', 'anniversary'] as const;
export type OccasionKind = (typeof OCCASION_KINDS)[number];

export const OCCASION_NAMES: Record<OccasionKind, string> = {
  birthday: 'Birthday',
  anniversary: 'Anniversary',
};

/** Stored for a date whose year nobody knows. It is a leap year, so that 29 February fits. */
export const UNKNOWN_YEAR = '1904';

const COUNTDOWN_DAYS = 60;
const BELATED_DAYS = 3;

interface Occasion {
  kind: OccasionKind;
  date: PlainDate;
  next: PlainDate;
}

const yearOf = (date: PlainDate): number => Number(date.slice(0, 4));

export const hasYear = (date: PlainDate): boolean => !date.startsWith(UNKNOWN_YEAR);

/** 29 February falls on the 28th in a year without one. */
function fallsOn(date: PlainDate, year: number): PlainDate {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return date.endsWith('02-29') && !isLeapYear ? `${year}-02-28` : `${year}${date.slice(4)}`;
}

/** The first day, `from` included, on which a birthday or anniversary comes round. */
export function nextOccurrence(date: PlainDate, from: PlainDate): PlainDate {
  const thisYear = fallsOn(date, yearOf(from));
  return thisYear >= from ? thisYear : fallsOn(date, yearOf(from) + 1);
}

/** "14 Mar 1988", or "14 Mar" when the year is not known. */
export const formatYearlyDate = (date: PlainDate): string =>
  formatDay(date, 'short', hasYear(date) ? undefined : date);

/** The date as stored or, so that `UNKNOWN_YEAR` never leaves the app, "14 Mar" or "--03-14". */
export function exportYearlyDate(
  date: PlainDate | null,
  withoutYear: 'words' | 'vCard',
): string | null {
  if (!date || hasYear(date)) return date;
  return withoutYear === 'words' ? formatYearlyDate(date) : `--${date.slice(5)}`;
}

/** The dates that the customer has, the next to come round first. */
export const occasionsOf = (customer: Pick<Customer, OccasionKind>, today: PlainDate): Occasion[] =>
  OCCASION_KINDS.flatMap(kind => {
    const date = customer[kind];
    return date ? { kind, date, next: nextOccurrence(date, today) } : [];
  }).sort((a, b) => compareText(a.next, b.next));

/** "Today", "Tomorrow" or "In 12 days". Null while it is a long way off. */
export function countdownTo({ next }: Occasion, today: PlainDate): string | null {
  const days = daysBetween(today, next);
  return days > COUNTDOWN_DAYS ? null : (['Today', 'Tomorrow'][days] ?? `In ${days} days`);
}

/** "turning 40" or "10 years", where the year is known. */
export function milestoneOf({ kind, date, next }: Occasion): string | null {
  const years = yearOf(next) - yearOf(date);
  if (!hasYear(date) || years < 1) return null;
  return kind === 'birthday' ? `turning ${years}` : pluralize('year', years, true);
}

/** The birthdays and anniversaries of the coming week, soonest first. */
export function comingOccasions(
  customers: readonly Customer[],
  today: PlainDate,
): (Occasion & { customer: Customer })[] {
  const until = addDays(today, 7);
  const isNear = (date: PlainDate | null): boolean =>
    date !== null && nextOccurrence(date, today) < until;
  return customers
    .filter(({ birthday, anniversary }) => isNear(birthday) || isNear(anniversary))
    .flatMap(customer => occasionsOf(customer, today).map(occasion => ({ ...occasion, customer })))
    .filter(({ date }) => isNear(date))
    .sort((a, b) => compareText(a.next, b.next));
}

/** The one that is next, or that passed so lately that a belated greeting is likelier. */
export const occasionToGreet = (customer: Customer, today: PlainDate): OccasionKind =>
  occasionsOf(customer, addDays(today, -BELATED_DAYS))[0]?.kind ?? 'birthday';

export const occasionOn = (customer: Customer, day: PlainDate): OccasionKind | undefined =>
  occasionsOf(customer, day).find(({ next }) => next === day)?.kind;
