import { format } from 'date-fns/format';
import type { PlainDate } from '../records/fields';
import { addDays, daysBetween, localDate } from '../time/days';
import { daysInMonth, shiftMonth } from '../time/months';

export type PeriodKind = 'month' | 'quarter' | 'year';

export interface Period {
  kind: PeriodKind;
  start: PlainDate;
}

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: PlainDate;
  end: PlainDate;
}

/** One bar of the revenue trend. */
export interface Slice extends Span {
  name: string;
  /** Under the bar. It may be empty. */
  tick: string;
}

const MONTHS_IN: Record<PeriodKind, number> = { month: 1, quarter: 3, year: 12 };
const NAME_PATTERNS: Record<PeriodKind, string> = {
  month: 'MMM yyyy',
  quarter: 'QQQ yyyy',
  year: 'yyyy',
};
const WEEK = 7;
const WEEKS_IN_A_QUARTER = 13;

const worded = (day: PlainDate, pattern: string): string => format(localDate(day), pattern);
const dateIn = (day: PlainDate): number => Number(day.slice(8));

export function periodAround(day: PlainDate, kind: PeriodKind): Period {
  const monthsIntoYear = Number(day.slice(5, 7)) - 1;
  return { kind, start: shiftMonth(day, -(monthsIntoYear % MONTHS_IN[kind])) };
}

export const shiftPeriod = ({ kind, start }: Period, by: number): Period => ({
  kind,
  start: shiftMonth(start, by * MONTHS_IN[kind]),
});

export const spanOf = (period: Period): Span => ({
  start: period.start,
  end: shiftPeriod(period, 1).start,
});

const lastDayOf = ({ end }: Span): PlainDate => addDays(end, -1);

/** The period of another kind that holds this one's latest day so far. */
export function switchKind(period: Period, kind: PeriodKind, today: PlainDate): Period {
  return periodAround(isUnderWay(period, today) ? today : lastDayOf(spanOf(period)), kind);
}

/** It has begun, and has days still to come. */
export const isUnderWay = (period: Period, today: PlainDate): boolean =>
  period.start <= today && today < lastDayOf(spanOf(period));

/** The period before, cut off at the same point while this one is under way. */
export function spanToCompare(period: Period, today: PlainDate): Span {
  const before = spanOf(shiftPeriod(period, -1));
  if (!isUnderWay(period, today)) return before;
  const month = shiftMonth(today, -MONTHS_IN[period.kind]);
  return { ...before, end: addDays(month, Math.min(dateIn(today), daysInMonth(month))) };
}

/** "Jan 2027", "Q1 2027" or "2027". */
export const formatPeriod = ({ kind, start }: Period): string => worded(start, NAME_PATTERNS[kind]);

/** "1–8 Dec", "29 Jan – 4 Feb" or "29 Feb". */
function formatSpan(span: Span): string {
  const last = lastDayOf(span);
  const until = worded(last, 'd MMM');
  if (last === span.start) return until;
  return last.startsWith(span.start.slice(0, 7))
    ? `${dateIn(span.start)}–${until}`
    : `${worded(span.start, 'd MMM')} – ${until}`;
}

/** Names `spanToCompare`: "Dec 2026", or "1–8 Dec" and "2026 to 8 Jan" for a part of it. */
export function formatCompared(period: Period, today: PlainDate): string {
  const whole = formatPeriod(shiftPeriod(period, -1));
  if (!isUnderWay(period, today)) return whole;
  const span = spanToCompare(period, today);
  return period.kind === 'year'
    ? `${whole} to ${worded(lastDayOf(span), 'd MMM')}`
    : formatSpan(span);
}

/** A year's months, or else the weeks counted from the period's first day. */
export function slicesOf(period: Period): Slice[] {
  if (period.kind === 'year') {
    return Array.from({ length: MONTHS_IN.year }, (_, index) => {
      const month = spanOf({ kind: 'month', start: shiftMonth(period.start, index) });
      return { ...month, name: worded(month.start, 'MMMM'), tick: worded(month.start, 'MMMMM') };
    });
  }
  const days = daysBetween(period.start, spanOf(period).end);
  const length = Math.min(Math.ceil(days / WEEK), WEEKS_IN_A_QUARTER);
  return Array.from({ length }, (_, index) => {
    const week = {
      start: addDays(period.start, index * WEEK),
      end: addDays(period.start, index === length - 1 ? days : (index + 1) * WEEK),
    };
    const name = formatSpan(week);
    const month = worded(week.start, 'MMM');
    if (period.kind === 'month') return { ...week, name, tick: name.replace(` ${month}`, '') };
    return { ...week, name, tick: dateIn(week.start) <= WEEK ? month : '' };
  });
}
