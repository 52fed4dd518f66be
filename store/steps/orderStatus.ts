import { moveRefusal, statusBefore } from '../../shared/orders/moves';
import { isOpen, statusOf } from '../../shared/orders/status';
import type { Order, OrderStatus } from '../../shared/records/order';
import { selectDeliveriesByOrder } from '../selectors/relations';
import { Draft, refuseIf, RuleError } from '../writing/draft';
import { writeOrderReminders } from './reminders';
import { stopTimerOn } from './timer';

/** The order as this action has left it so far, with its true status. */
export function liveOrder(draft: Draft, orderId: string): Order {
  const order = draft.get('orders', orderId);
  if (order.deletedAt) throw new RuleError('This order has been deleted.');
  return { ...order, status: statusOf(order, selectDeliveriesByOrder(draft.state).of(orderId)) };
}

/** Every change to an order goes through here, so that its reminders follow. */
export function changeOrder(draft: Draft, orderId: string, fields: Partial<Order>): Order {
  const { status } = liveOrder(draft, orderId);
  const order = draft.update('orders', orderId, { status, ...fields });
  writeOrderReminders(draft, order);
  return order;
}

/** Refuses a move that `canMove` does not allow. */
export function moveOrder(draft: Draft, orderId: string, status: OrderStatus): Order {
  const order = liveOrder(draft, orderId);
  refuseIf(moveRefusal(order, status));
  if (!isOpen(status)) stopTimerOn(draft, orderId);
  return changeOrder(draft, orderId, {
    status,
    previousStatus: order.status,
    cancelledAt: status === 'cancelled' ? draft.now : null,
  });
}

export function moveOrderBack(draft: Draft, orderId: string): Order {
  const status = statusBefore(liveOrder(draft, orderId));
  if (!status) throw new RuleError('There is no move to undo.');
  for (const { id } of selectDeliveriesByOrder(draft.state).of(orderId)) {
    draft.remove('deliveries', id);
  }
  return changeOrder(draft, orderId, { status, previousStatus: null, cancelledAt: null });
}
