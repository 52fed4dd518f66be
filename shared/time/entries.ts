import type { Instant, PlainDate } from '../records/fields';
import type { SessionType, TimeSession } from '../records/time';
import { atTime, dayOf, MINUTE_MS, shiftInstant } from './days';
import { formatTime } from './wording';

/** A finished session, as the baker adds or corrects it. */
export interface TimeEntry {
  orderId: string;
  type: SessionType;
  day: PlainDate;
  minutes: number;
}

type SessionTimes = Pick<TimeSession, 'startedAt' | 'endedAt' | 'pausedSeconds' | 'byHand'>;

/** A session keeps its start for as long as it keeps its day. */
export function timesOfEntry(
  { day, minutes }: TimeEntry,
  before: TimeSession | undefined,
  now: Instant,
): SessionTimes {
  const { startedAt, pausedSeconds, byHand } =
    before && dayOf(before.startedAt) === day
      ? before
      : { startedAt: atTime(day, formatTime(now)), pausedSeconds: 0, byHand: true };
  const keptEnd = before?.startedAt === startedAt && before.minutes === minutes && before.endedAt;
  const endedAt = keptEnd || shiftInstant(startedAt, minutes * MINUTE_MS + pausedSeconds * 1000);
  return { startedAt, endedAt, pausedSeconds, byHand };
}
