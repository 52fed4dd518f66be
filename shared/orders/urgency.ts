import type { PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import { addDays, startOfDay } from '../time/days';
import { isActive } from './status';

export type Urgency = 'overdue' | 'today' | 'tomorrow';

export const URGENCY_NAMES: Record<Urgency, string> = {
  overdue: 'Overdue',
  today: 'Due Today',
  tomorrow: 'Due Tomorrow',
};

/**
 * Tells how urgent orders are on that day, in the phone's zone. Only active orders are urgent, and
 * only the date counts: a cake due this morning is not overdue until midnight.
 */
export function urgencyOn(
  today: PlainDate,
): (order: Pick<Order, 'status' | 'dueAt'>) => Urgency | null {
  const todayStarts = startOfDay(today);
  const todayEnds = startOfDay(addDays(today, 1));
  const tomorrowEnds = startOfDay(addDays(today, 2));
  return ({ status, dueAt }) => {
    if (!dueAt || !isActive(status) || dueAt >= tomorrowEnds) return null;
    if (dueAt < todayStarts) return 'overdue';
    return dueAt < todayEnds ? 'today' : 'tomorrow';
  };
}
