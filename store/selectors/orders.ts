import { createSelector } from '@reduxjs/toolkit';
import { countedDelivery, isActive, isOpen, statusOf } from '../../shared/orders/status';
import type { Delivery, Order } from '../../shared/records/order';
import { compareText } from '../../shared/text';
import type { RootState } from '../state';
import { selectRecord, sortedBy } from '../tables/views';
import { selectDeliveriesByOrder } from './relations';

const AFTER_EVERY_DATE = '9999';

const selectSavedOrders = sortedBy('orders', (a, b) =>
  compareText(a.dueAt ?? AFTER_EVERY_DATE, b.dueAt ?? AFTER_EVERY_DATE),
);

function withTrueStatus(order: Order, deliveries: readonly Delivery[]): Order {
  const status = statusOf(order, deliveries);
  return status === order.status ? order : { ...order, status };
}

const selectOrderDeliveries = (state: RootState, orderId: string): readonly Delivery[] =>
  selectDeliveriesByOrder(state).of(orderId);

/** Every order with its true status, soonest due first and those without a date last. */
export const selectOrders = createSelector(
  [selectSavedOrders, selectDeliveriesByOrder],
  (orders, deliveries): readonly Order[] =>
    orders.map(order => withTrueStatus(order, deliveries.of(order.id))),
);

export const selectOpenOrders = createSelector([selectOrders], (orders): readonly Order[] =>
  orders.filter(order => isOpen(order.status)),
);

export const selectActiveOrders = createSelector([selectOpenOrders], (orders): readonly Order[] =>
  orders.filter(order => isActive(order.status)),
);

/** One order with its true status. Read orders through this, not from their table. */
export const selectOrder = createSelector(
  [
    (state: RootState, orderId: string) => selectRecord(state, 'orders', orderId),
    selectOrderDeliveries,
  ],
  (order, deliveries): Order | undefined => order && withTrueStatus(order, deliveries),
);

export const selectDelivery = (state: RootState, orderId: string): Delivery | undefined =>
  countedDelivery(selectOrderDeliveries(state, orderId));
