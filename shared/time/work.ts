import { isActive, isEnquiry, isOpen } from '../orders/status';
import type { PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import type { TimeSession } from '../records/time';
import { compareText } from '../text';
import { addDays, dayOf, startOfDay } from './days';

const RECENT_DAYS = 7;

/** A baker often writes her hours up after the cake has gone. */
const DAYS_TO_CATCH_UP = 30;

export type Task = Pick<TimeSession, 'orderId' | 'type'>;

export interface WorkDay {
  day: PlainDate;
  /** The latest first. */
  sessions: TimeSession[];
}

/** Each of the last seven days with its finished sessions, today first. */
export function recentWork(
  sessions: readonly TimeSession[],
  read: (session: TimeSession) => TimeSession,
  today: PlainDate,
): WorkDay[] {
  const since = startOfDay(addDays(today, 1 - RECENT_DAYS));
  const finished = sessions
    .filter(({ startedAt }) => startedAt >= since)
    .map(read)
    .filter(session => session.endedAt)
    .sort((a, b) => compareText(b.startedAt, a.startedAt));
  return Array.from({ length: RECENT_DAYS }, (_, daysAgo) => {
    const day = addDays(today, -daysAgo);
    return { day, sessions: finished.filter(({ startedAt }) => dayOf(startedAt) === day) };
  });
}

/** The orders that time can be added to: active ones, enquiries, then those delivered lately. */
export function ordersToTime(
  open: readonly Order[],
  all: readonly Order[],
  today: PlainDate,
): Order[] {
  const since = startOfDay(addDays(today, -DAYS_TO_CATCH_UP));
  const deliveredLately = all.filter(
    ({ status, dueAt }) => status === 'delivered' && dueAt && dueAt >= since,
  );
  return [
    ...open.filter(({ status }) => isActive(status)),
    ...open.filter(isEnquiry),
    ...deliveredLately.reverse(),
  ];
}

/** More of the latest work if its order is still open, or else baking the next cake. */
export function likelyTask(
  running: TimeSession | undefined,
  days: readonly WorkDay[],
  orders: readonly Order[],
): Task | undefined {
  const latest = running ?? days.flatMap(({ sessions }) => sessions)[0];
  if (latest && orders.some(({ id, status }) => id === latest.orderId && isOpen(status))) {
    return { orderId: latest.orderId, type: latest.type };
  }
  const next = orders.find(({ status }) => isActive(status) && status !== 'ready') ?? orders[0];
  return next && { orderId: next.id, type: 'bake' };
}
