import { createSelector } from '@reduxjs/toolkit';
import { salesAmong, topCustomers, type Sale } from '../../shared/insights/sales';
import { minorUnitsOf } from '../../shared/money/minorUnits';
import type { Decimal } from '../../shared/numbers/decimal';
import { countedDelivery } from '../../shared/orders/status';
import type { Order } from '../../shared/records/order';
import { selectCurrency } from './account';
import { selectPaidByOrder } from './debts';
import { selectCustomerOrders, selectOrder, selectOrders } from './orders';
import { selectDeliveriesByOrder } from './relations';

const selectSalesRule = createSelector(
  [selectDeliveriesByOrder, selectPaidByOrder, selectCurrency],
  (deliveries, paid, currency) =>
    (orders: readonly Order[]): readonly Sale[] =>
      salesAmong(orders, orderId => countedDelivery(deliveries.of(orderId)), paid, currency),
);

export const selectSales = createSelector([selectOrders, selectSalesRule], (orders, salesOf) =>
  salesOf(orders),
);

const revenueOf = (sales: readonly Sale[], currency: string): Decimal =>
  minorUnitsOf(currency).toAmount(sales.reduce((sum, { revenue }) => sum + revenue, 0));

export const selectLifetimeValue = createSelector(
  [selectCustomerOrders, selectSalesRule, selectCurrency],
  (orders, salesOf, currency) => revenueOf(salesOf(orders), currency),
);

export const selectOrderRevenue = createSelector(
  [selectOrder, selectSalesRule, selectCurrency],
  (order, salesOf, currency) => revenueOf(salesOf(order ? [order] : []), currency),
);

export const selectTopCustomers = createSelector([selectSales], topCustomers);
