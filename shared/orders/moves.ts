import type { Order, OrderStatus } from '../records/order';
import { isActive, isOpen, STATUS_NAMES } from './status';

/** The way from first enquiry to delivery. */
export const ORDER_STEPS: readonly OrderStatus[] = [
  'enquiry',
  'quoted',
  'confirmed',
  'in_progress',
  'ready',
  'delivered',
];

export const nextStatus = (status: OrderStatus): OrderStatus | undefined =>
  isOpen(status) ? ORDER_STEPS[ORDER_STEPS.indexOf(status) + 1] : undefined;

/** One step on, or cancelled. An enquiry that is already agreed needs no quote. */
export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  if (to === 'cancelled') return isOpen(from);
  return to === nextStatus(from) || (from === 'enquiry' && to === 'confirmed');
}

/** Urgency, reminders and the shopping list all go by an active order's date. */
export const lacksDateFor = ({ dueAt }: Pick<Order, 'dueAt'>, status: OrderStatus): boolean =>
  isActive(status) && !dueAt;

/** Why the order cannot make that move, in words for the baker. */
export function moveRefusal(order: Order, to: OrderStatus): string | null {
  if (order.status === to) return `This order is already marked ${STATUS_NAMES[to]}.`;
  if (!canMove(order.status, to)) {
    return `An order can’t go from ${STATUS_NAMES[order.status]} to ${STATUS_NAMES[to]}.`;
  }
  return lacksDateFor(order, to) ? 'Choose a due date first.' : null;
}

const ONLY_REACHED_FROM: Partial<Record<OrderStatus, OrderStatus>> = {
  in_progress: 'confirmed',
  ready: 'in_progress',
  delivered: 'ready',
};

/** Where undoing the latest move leads. A cancelled order can always be reopened. */
export function statusBefore(order: Order): OrderStatus | null {
  const before = ONLY_REACHED_FROM[order.status] ?? order.previousStatus;
  const known = before && canMove(before, order.status) ? before : null;
  if (order.status !== 'cancelled') return known;
  return known && !lacksDateFor(order, known) ? known : 'enquiry';
}
