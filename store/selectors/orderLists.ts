import { createSelector } from '@reduxjs/toolkit';
import { ordersIn, type OrderView } from '../../shared/orders/filters';
import { groupOrders } from '../../shared/orders/groups';
import { owedOn } from '../../shared/orders/owing';
import { countedDelivery } from '../../shared/orders/status';
import { urgencyOn, type Urgency } from '../../shared/orders/urgency';
import type { PlainDate } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import { addDays, startOfDay } from '../../shared/time/days';
import type { RootState } from '../state';
import { perOrder } from '../tables/perOrder';
import { firstIndexWhere } from '../tables/views';
import { selectCurrency } from './account';
import { selectDebts } from './debts';
import { selectOpenOrders, selectOrders } from './orders';
import { selectFoundOrders } from './orderSearch';
import { selectTimeZone, selectToday } from './phone';
import { selectDeliveriesByOrder } from './relations';

const selectUrgencyRule = createSelector([selectToday, selectTimeZone], urgencyOn);

export const selectUrgency = (state: RootState, order: Order): Urgency | null =>
  selectUrgencyRule(state)(order);

function selectCandidates(state: RootState, { filter }: OrderView, query = ''): readonly Order[] {
  if (query.trim() !== '') return selectFoundOrders(state, query);
  return filter === 'all' || filter === 'complete' ? selectOrders(state) : selectOpenOrders(state);
}

/** A view's orders, soonest due first, that match the search if there is one. */
export const selectOrdersIn = createSelector(
  [
    selectCandidates,
    (_: RootState, view: OrderView) => view.filter,
    (_: RootState, view: OrderView) => view.narrowTo,
    selectUrgencyRule,
    // Debts take a pass over every payment, which no other view has to wait for.
    (state: RootState, view: OrderView) => (view.narrowTo === 'owing' ? selectDebts(state) : null),
  ],
  (orders, filter, narrowTo, urgencyOf, debts) =>
    ordersIn(
      orders,
      { filter, narrowTo },
      { urgencyOf, isOwing: ({ id }) => debts?.has(id) ?? false },
    ),
);

const selectDeliveryTimes = perOrder(['deliveries'], state => {
  const deliveries = selectDeliveriesByOrder(state);
  return ({ id }) => countedDelivery(deliveries.of(id))?.deliveredAt ?? null;
});

export const selectOrderGroups = createSelector(
  [
    selectOrdersIn,
    (_: RootState, view: OrderView) => view.filter,
    selectToday,
    selectDeliveryTimes,
  ],
  (orders, filter, today, delivered) =>
    groupOrders(orders, filter, today, ({ id, dueAt }) => delivered.get(id) ?? dueAt),
);

export const selectOwedIn = createSelector([selectOrdersIn, selectDebts, selectCurrency], owedOn);

function firstDueFrom(orders: readonly Order[], day: PlainDate): number {
  const start = startOfDay(day);
  return firstIndexWhere(orders, ({ dueAt }) => dueAt === null || dueAt >= start);
}

/** From the start of one day to the start of another. Cancelled orders are left out. */
export const selectOrdersDueBetween = createSelector(
  [
    selectOrders,
    (_: RootState, from: PlainDate) => from,
    (_: RootState, __: PlainDate, until: PlainDate) => until,
    selectTimeZone,
  ],
  (orders, from, until): readonly Order[] =>
    orders
      .slice(firstDueFrom(orders, from), firstDueFrom(orders, until))
      .filter(({ status }) => status !== 'cancelled'),
);

export const selectOrdersDueOn = (state: RootState, day: PlainDate): readonly Order[] =>
  selectOrdersDueBetween(state, day, addDays(day, 1));
