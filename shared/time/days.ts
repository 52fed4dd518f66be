import type { Instant, PlainDate } from '../records/fields';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const toInstant = (milliseconds: number): Instant => new Date(milliseconds).toISOString();

export const shiftInstant = (instant: Instant, milliseconds: number): Instant =>
  toInstant(Date.parse(instant) + milliseconds);

/** `now`, or just after `previous` if the clock has not passed it. */
export const laterThan = (previous: Instant | null | undefined, now: Instant): Instant =>
  previous && previous >= now ? shiftInstant(previous, 1) : now;

/** The day that it is in the phone's zone at that moment. */
export function dayOf(moment: Instant | Date | number): PlainDate {
  const date = new Date(moment);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** That day and time, "HH:mm", on the phone's clock. */
export const localDate = (day: PlainDate, time = '12:00'): Date => new Date(`${day}T${time}:00`);

export const atTime = (day: PlainDate, time: string): Instant => localDate(day, time).toISOString();

export const startOfDay = (day: PlainDate): Instant => atTime(day, '00:00');

// Plain dates parse as UTC, where every day is 24 hours long.
export const addDays = (day: PlainDate, days: number): PlainDate =>
  toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: PlainDate, to: PlainDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
