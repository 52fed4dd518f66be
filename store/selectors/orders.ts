import { createSelector } from '@reduxjs/toolkit';
import { countedDelivery, isActive, isOpen, statusOf } from '../../shared/orders/status';
import type { Delivery, Order } from '../../shared/records/order';
import { compareText } from '../../shared/text';
import type { RootState } from '../state';
import { groupedBy } from '../tables/groups';
import { perOrder } from '../tables/perOrder';
import { selectLive, selectRecord, sortedBy, thenById } from '../tables/views';
import { selectDeliveriesByOrder } from './relations';

const AFTER_EVERY_DATE = '9999';

const soonestFirst = (a: Order, b: Order): number =>
  compareText(a.dueAt ?? AFTER_EVERY_DATE, b.dueAt ?? AFTER_EVERY_DATE);

function withTrueStatus(order: Order, deliveries: readonly Delivery[]): Order {
  const status = statusOf(order, deliveries);
  return status === order.status ? order : { ...order, status };
}

const selectOrderDeliveries = (state: RootState, orderId: string): readonly Delivery[] =>
  selectDeliveriesByOrder(state).of(orderId);

/** The few orders whose saved status is not their true one, as they should read. */
const selectStatusCorrections = perOrder(['deliveries'], state => {
  const deliveries = selectDeliveriesByOrder(state);
  return order => {
    const corrected = withTrueStatus(order, deliveries.of(order.id));
    return corrected === order ? null : corrected;
  };
});

const withCorrections = (
  orders: readonly Order[],
  corrected: ReadonlyMap<string, Order>,
): readonly Order[] =>
  corrected.size === 0 ? orders : orders.map(order => corrected.get(order.id) ?? order);

/** Every order with its true status, soonest due first and those without a date last. */
export const selectOrders = createSelector(
  [sortedBy('orders', soonestFirst), selectStatusCorrections],
  withCorrections,
);

/** Sorted like `selectOrders` but not taken from it, so that start-up need not sort past orders. */
export const selectOpenOrders = createSelector(
  [(state: RootState) => selectLive(state, 'orders'), selectStatusCorrections],
  (orders, corrected): readonly Order[] =>
    withCorrections(orders, corrected)
      .filter(order => isOpen(order.status))
      .sort(thenById(soonestFirst)),
);

export const selectActiveOrders = createSelector([selectOpenOrders], (orders): readonly Order[] =>
  orders.filter(order => isActive(order.status)),
);

const selectSavedByCustomer = groupedBy('orders', order => order.customerId, {
  order: soonestFirst,
});

/** Sorted like `selectOrders`, cancelled ones included. */
export const selectCustomerOrders = createSelector(
  [
    (state: RootState, customerId: string) => selectSavedByCustomer(state).of(customerId),
    selectStatusCorrections,
  ],
  withCorrections,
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
