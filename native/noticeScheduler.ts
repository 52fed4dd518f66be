import type { Clock } from '../services/device';
import { MOST_PENDING, type Notifications, type ScheduledNotice } from '../services/notifications';
import { takeTurns } from './turns';

/** Android may ring an inexact alarm this long after its time. */
const MOST_LATE_MS = 3_600_000;

export interface Alarms {
  /** The time of each, by its id. */
  pending(): Promise<Map<string, number>>;
  /** Android lets an app wake it on the minute only with the baker's leave. */
  mayBeExact(): Promise<boolean>;
  /** Replaces a pending notice with the same id. Rejects a time that has passed. */
  set(notice: ScheduledNotice, exact: boolean): Promise<void>;
  cancel(id: string): Promise<void>;
}

const timeOf = (notice: ScheduledNotice): number => Date.parse(notice.fireAt);

export function createScheduler(alarms: Alarms, clock: Clock): Notifications['schedule'] {
  const inTurn = takeTurns();
  // Empty at each launch on purpose: a force stop cancels Android's alarms but leaves them listed.
  const lastSet = new Map<string, string>();
  const isAhead = (notice: ScheduledNotice): boolean => timeOf(notice) > clock.now();
  const isAboutToRing = (time: number): boolean =>
    time <= clock.now() && time > clock.now() - MOST_LATE_MS;

  async function schedule(notices: readonly ScheduledNotice[]): Promise<void> {
    const [pending, exact] = await Promise.all([alarms.pending(), alarms.mayBeExact()]);
    const wanted = notices
      .filter(isAhead)
      .sort((first, second) => timeOf(first) - timeOf(second))
      .slice(0, MOST_PENDING);

    for (const [id, time] of pending) {
      if (!isAboutToRing(time) && !wanted.some(notice => notice.id === id)) await alarms.cancel(id);
    }
    for (const notice of wanted) {
      const version = JSON.stringify([notice, exact]);
      const isCurrent = pending.has(notice.id) && lastSet.get(notice.id) === version;
      if (isCurrent || !isAhead(notice)) continue;
      await alarms.set(notice, exact);
      lastSet.set(notice.id, version);
    }
  }

  return notices => inTurn(() => schedule(notices));
}
