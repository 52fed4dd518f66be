import { createSelector } from '@reduxjs/toolkit';
import { debtsOn, paidByOrder } from '../../shared/orders/owing';
import { urgencyOn, type Urgency } from '../../shared/orders/urgency';
import type { PlainDate } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import { addDays, startOfDay } from '../../shared/time/days';
import type { RootState } from '../state';
import { firstIndexWhere, selectLive } from '../tables/views';
import { selectCurrency } from './account';
import { selectOrders } from './orders';
import { selectTimeZone, selectToday } from './phone';

const selectUrgencyRule = createSelector([selectToday, selectTimeZone], urgencyOn);

export const selectUrgency = (state: RootState, order: Order): Urgency | null =>
  selectUrgencyRule(state)(order);

const selectPaidByOrder = createSelector(
  [(state: RootState) => selectLive(state, 'payments'), selectCurrency],
  paidByOrder,
);

export const selectDebts = createSelector(
  [selectOrders, selectPaidByOrder, selectCurrency],
  debtsOn,
);

function firstDueFrom(orders: readonly Order[], day: PlainDate): number {
  const start = startOfDay(day);
  return firstIndexWhere(orders, ({ dueAt }) => dueAt === null || dueAt >= start);
}

/** Soonest first, enquiries and delivered orders included, cancelled ones not. */
export const selectOrdersDueOn = createSelector(
  [selectOrders, (_: RootState, day: PlainDate) => day, selectTimeZone],
  (orders, day): readonly Order[] =>
    orders
      .slice(firstDueFrom(orders, day), firstDueFrom(orders, addDays(day, 1)))
      .filter(({ status }) => status !== 'cancelled'),
);
