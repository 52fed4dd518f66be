import type { Order } from '../records/order';

const MOST_SHOWN = 3;

/**
 * The soonest of the active orders, which start with the overdue ones. A pile of those never hides
 * the next order that is still on time.
 */
export function upNext(active: readonly Order[], overdueCount: number): Order[] {
  const onTime = active.slice(overdueCount);
  const mostOverdue = onTime.length > 0 ? MOST_SHOWN - 1 : MOST_SHOWN;
  return [...active.slice(0, Math.min(overdueCount, mostOverdue)), ...onTime].slice(0, MOST_SHOWN);
}
