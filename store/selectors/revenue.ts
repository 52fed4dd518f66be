import { createSelector } from '@reduxjs/toolkit';
import {
  lifetimeValues,
  salesAmong,
  type CustomerValue,
  type Sale,
} from '../../shared/insights/sales';
import { minorUnitsOf } from '../../shared/money/minorUnits';
import type { Decimal } from '../../shared/numbers/decimal';
import { paidByOrder } from '../../shared/orders/owing';
import { countedDelivery } from '../../shared/orders/status';
import type { RootState } from '../state';
import { selectLive } from '../tables/views';
import { selectCurrency } from './account';
import { selectOrders } from './orders';
import { selectDeliveriesByOrder } from './relations';

const selectPaidByOrder = createSelector(
  [(state: RootState) => selectLive(state, 'payments'), selectCurrency],
  paidByOrder,
);

export const selectSales = createSelector(
  [selectOrders, selectDeliveriesByOrder, selectPaidByOrder, selectCurrency],
  (orders, deliveries, paid, currency): readonly Sale[] =>
    salesAmong(orders, orderId => countedDelivery(deliveries.of(orderId)), paid, currency),
);

const selectLifetimeValues = createSelector([selectSales], lifetimeValues);

export const selectLifetimeValue = createSelector(
  [
    (state: RootState, customerId: string) => selectLifetimeValues(state).get(customerId)?.revenue,
    selectCurrency,
  ],
  (revenue, currency): Decimal => minorUnitsOf(currency).toAmount(revenue ?? 0),
);

export const selectTopCustomers = createSelector(
  [selectLifetimeValues],
  (values): readonly CustomerValue[] => [...values.values()].sort((a, b) => b.revenue - a.revenue),
);
