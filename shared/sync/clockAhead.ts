import { LIMITS } from '../limits';
import type { Instant } from '../records/fields';
import type { AnyRecord, Changes } from '../records/tables';
import { shiftInstant } from '../time/days';
import { listChanges, type Change } from './changes';

/** The times that decide which edit wins and in what order stock moves. */
const DECIDING_TIMES = ['updatedAt', 'tickedAt', 'adjustedAt', 'deliveredAt'] as const;
const CLOCK_TIMES = [
  ...DECIDING_TIMES,
  'deletedAt',
  'createdAt',
  'cancelledAt',
  'issuedAt',
] as const;

type Times = Partial<Record<(typeof CLOCK_TIMES)[number], Instant | null>>;

const timesOf = (record: Times, fields: readonly (keyof Times)[]): Instant[] =>
  fields.map(field => record[field] ?? '');

export function latestDecidingTime(changes: readonly Change[]): Instant {
  let latest = '';
  for (const field of DECIDING_TIMES) {
    changes.forEach(({ record }: { record: Times }) => {
      const time = record[field];
      if (time && time > latest) latest = time;
    });
  }
  return latest;
}

/** Such a push is refused whole: a stamp from the future would beat every edit made until then. */
export const isClockAhead = (changes: Changes, serverTime: Instant): boolean =>
  latestDecidingTime(listChanges(changes)) > shiftInstant(serverTime, LIMITS.clockAheadMs);

/** The changes that hold a time after `floor`, with those times moved to just after it, in order. */
export function lowerTimes(changes: readonly Change[], floor: Instant): Change[] {
  const lateTimesOf = ({ record }: Change): Instant[] =>
    timesOf(record, CLOCK_TIMES).filter(time => time > floor);
  const inOrder = [...new Set(changes.flatMap(lateTimesOf))].sort();
  const lowered = new Map(inOrder.map((time, place) => [time, shiftInstant(floor, place + 1)]));

  return changes
    .filter(change => lateTimesOf(change).length > 0)
    .map(({ table, record }) => ({ table, record: withTimes(record, lowered) }));
}

function withTimes(record: AnyRecord, lowered: ReadonlyMap<Instant, Instant>): AnyRecord {
  const copy = { ...record };
  const times: Times = copy;
  for (const field of CLOCK_TIMES) {
    const time = lowered.get(times[field] ?? '');
    if (time) times[field] = time;
  }
  return copy;
}
