import type { Clock } from '../services/device';
import type { Notifications, ScheduledNotice } from '../services/notifications';
import { takeTurns } from './turns';

/** Android holds 50 pending notifications, and iOS 64. */
const MOST_PENDING = 48;

export interface Alarms {
  pendingIds(): Promise<string[]>;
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

  async function schedule(notices: readonly ScheduledNotice[]): Promise<void> {
    const [pendingIds, exact] = await Promise.all([alarms.pendingIds(), alarms.mayBeExact()]);
    const wanted = notices
      .filter(isAhead)
      .sort((first, second) => timeOf(first) - timeOf(second))
      .slice(0, MOST_PENDING);

    for (const id of pendingIds) {
      if (!wanted.some(notice => notice.id === id)) await alarms.cancel(id);
    }
    for (const notice of wanted) {
      const version = JSON.stringify([notice, exact]);
      const isCurrent = pendingIds.includes(notice.id) && lastSet.get(notice.id) === version;
      if (isCurrent || !isAhead(notice)) continue;
      await alarms.set(notice, exact);
      lastSet.set(notice.id, version);
    }
  }

  return notices => inTurn(() => schedule(notices));
}
