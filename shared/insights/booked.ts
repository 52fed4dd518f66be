import type { Decimal } from '../numbers/decimal';
import { totalPrice } from '../orders/owing';
import type { Order } from '../records/order';
import { startOfDay } from '../time/days';
import type { Span } from './periods';

/** What the active orders due in that span will bring in. It is not revenue until they are delivered. */
export function bookedIn(active: readonly Order[], span: Span, currency: string): Decimal {
  const [from, until] = [startOfDay(span.start), startOfDay(span.end)];
  const due = active.filter(({ dueAt }) => dueAt !== null && dueAt >= from && dueAt < until);
  return totalPrice(due, currency);
}
