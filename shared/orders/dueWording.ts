import type { Instant, PlainDate } from '../records/fields';
import { dayOf, daysBetween } from '../time/days';
import { formatClock, formatDay, formatMoment } from '../time/wording';

/** Further off than this, a day and month could be taken for the wrong year. */
const YEAR_IS_OBVIOUS_DAYS = 300;

interface Reader {
  locale: string;
  today: PlainDate;
}

export const formatDue = (dueAt: Instant | null, reader: Reader): string =>
  dueAt ? formatMoment(dueAt, reader) : 'No date yet';

/** What to add to an order's due day and month: its time, its year, or the day it was delivered. */
export function describeBesideDay(
  { dueAt, deliveredAt }: { dueAt: Instant | null; deliveredAt?: Instant },
  reader: Reader,
): string {
  const deliveredOn = deliveredAt && dayOf(deliveredAt);
  if (deliveredOn && deliveredOn !== (dueAt && dayOf(dueAt)))
    return `delivered ${formatDay(deliveredOn, 'short', deliveredOn)}`;

  const isNear = dueAt && daysBetween(reader.today, dayOf(dueAt)) <= YEAR_IS_OBVIOUS_DAYS;
  return isNear ? formatClock(dueAt, reader.locale) : formatDue(dueAt, reader);
}
