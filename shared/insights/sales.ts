import { minorUnitsOf } from '../money/minorUnits';
import type { Instant, PlainDate } from '../records/fields';
import type { Delivery, Order } from '../records/order';
import { dayOf, startOfDay } from '../time/days';

/** An order that brought money in. */
export interface Sale {
  order: Order;
  delivery: Delivery | undefined;
  /** Decides the period in which it counts. */
  at: Instant;
  /** In minor units. */
  revenue: number;
}

export interface CustomerValue {
  customerId: string;
  /** Over all time, in minor units. */
  revenue: number;
  orderCount: number;
}

const whenDue = (order: Order): Instant => order.dueAt ?? order.createdAt;

/** What an active order will bring in once it is delivered. */
export const expectedSale = (order: Order, currency: string): Sale => ({
  order,
  delivery: undefined,
  at: whenDue(order),
  revenue: minorUnitsOf(currency).count(order.price ?? '0'),
});

/**
 * Revenue is the price of a delivered order, or the money kept on a cancelled one. Invoices are
 * never summed. An order with no record of when it ended counts on its due date.
 */
export function salesAmong(
  orders: readonly Order[],
  deliveryOf: (orderId: string) => Delivery | undefined,
  paid: ReadonlyMap<string, number>,
  currency: string,
): Sale[] {
  const units = minorUnitsOf(currency);
  const sales: Sale[] = [];
  orders.forEach(order => {
    if (order.status === 'delivered') {
      const delivery = deliveryOf(order.id);
      const revenue = units.count(order.price ?? '0');
      sales.push({ order, delivery, at: delivery?.deliveredAt ?? whenDue(order), revenue });
    } else if (order.status === 'cancelled') {
      const revenue = paid.get(order.id) ?? 0;
      const at = order.cancelledAt ?? whenDue(order);
      if (revenue > 0) sales.push({ order, delivery: undefined, at, revenue });
    }
  });
  return sales;
}

/** By lifetime value, the highest first. */
export function topCustomers(sales: readonly Sale[]): readonly CustomerValue[] {
  const values = new Map<string, CustomerValue>();
  sales.forEach(({ order: { customerId }, revenue }) => {
    let value = values.get(customerId);
    if (!value) values.set(customerId, (value = { customerId, revenue: 0, orderCount: 0 }));
    value.revenue += revenue;
    value.orderCount += 1;
  });
  return [...values.values()].sort((a, b) => b.revenue - a.revenue);
}

/** The days between which there is anything to see, today included. */
export function tradingDays(
  sales: readonly Sale[],
  today: PlainDate,
): { first: PlainDate; last: PlainDate } {
  let first = startOfDay(today);
  let last = first;
  sales.forEach(({ at }) => {
    if (at < first) first = at;
    if (at > last) last = at;
  });
  return { first: dayOf(first), last: dayOf(last) };
}
