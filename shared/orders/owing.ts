import { minorUnitsOf } from '../money/minorUnits';
import type { Decimal } from '../numbers/decimal';
import type { Order, OrderStatus, Payment } from '../records/order';
import { isActive } from './status';

/** What is left to pay, in minor units, by the id of each order that has any. */
export type Debts = ReadonlyMap<string, number>;

/** Totals to carry on from, and the payments in them that have since changed or gone. */
interface Earlier {
  paid: ReadonlyMap<string, number>;
  gone: readonly Payment[];
}

/** Less refunds, in minor units, by order id. */
export function paidByOrder(
  payments: readonly Payment[],
  currency: string,
  earlier?: Earlier,
): Map<string, number> {
  const { count } = minorUnitsOf(currency);
  const paid = new Map(earlier?.paid);
  const adding =
    (sign: number) =>
    ({ orderId, amount, deletedAt }: Payment) => {
      if (!deletedAt) paid.set(orderId, (paid.get(orderId) ?? 0) + sign * count(amount));
    };
  earlier?.gone.forEach(adding(-1));
  payments.forEach(adding(1));
  return paid;
}

/** Nothing is owed on an order that is not yet agreed, or was cancelled. */
export const canOwe = (status: OrderStatus): boolean => status === 'delivered' || isActive(status);

export const owedOn = (orders: readonly Order[], debts: Debts, currency: string): Decimal =>
  minorUnitsOf(currency).toAmount(orders.reduce((sum, { id }) => sum + (debts.get(id) ?? 0), 0));

export function totalPrice(orders: readonly Order[], currency: string): Decimal {
  const units = minorUnitsOf(currency);
  return units.toAmount(orders.reduce((sum, { price }) => sum + units.count(price ?? '0'), 0));
}
