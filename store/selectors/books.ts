import type { Books } from '../../shared/export/books';
import { earningOf } from '../../shared/insights/earnings';
import { expectedSale, type Sale } from '../../shared/insights/sales';
import type { Order } from '../../shared/records/order';
import type { RootState } from '../state';
import { selectLive, selectRecord } from '../tables/views';
import { selectCurrency } from './account';
import { selectCustomer } from './customers';
import { selectPaidByOrder } from './debts';
import { selectCostSources } from './insights';
import { selectCustomerOrders, selectOrders } from './orders';
import { selectCustomers } from './relations';
import { selectSales, selectTopCustomers } from './revenue';

/** For an export, not a screen: it is worked out afresh each time. */
export function selectBooks(state: RootState): Books {
  const currency = selectCurrency(state);
  const orders = selectOrders(state);
  const costSources = selectCostSources(state);
  const paid = selectPaidByOrder(state);
  const liveOrders = new Map(orders.map(order => [order.id, order]));
  const sales = new Map(selectSales(state).map(sale => [sale.order.id, sale]));
  const values = new Map(selectTopCustomers(state).map(value => [value.customerId, value.revenue]));

  function saleOf(order: Order): Sale {
    const sale = sales.get(order.id);
    if (sale) return sale;
    const expected = expectedSale(order, currency);
    return order.status === 'cancelled' ? { ...expected, revenue: 0 } : expected;
  }

  return {
    currency,
    orders,
    payments: selectLive(state, 'payments'),
    customers: selectCustomers(state),
    order: id => liveOrders.get(id) ?? selectRecord(state, 'orders', id),
    customer: id => selectCustomer(state, id),
    earning: order => earningOf(saleOf(order), costSources),
    paid: id => paid.get(id) ?? 0,
    orderCount: id => selectCustomerOrders(state, id).length,
    lifetimeValue: id => values.get(id) ?? 0,
  };
}
