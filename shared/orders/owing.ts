import { minorUnitsOf } from '../money/minorUnits';
import type { Decimal } from '../numbers/decimal';
import type { Order, OrderStatus, Payment } from '../records/order';
import { isActive } from './status';

/** What is left to pay, in minor units, by the id of each order that has any. */
export type Debts = ReadonlyMap<string, number>;

/** Brings up to date what each order has been paid, in minor units by the order's id. */
export function withPaymentChanges(
  before: ReadonlyMap<string, number>,
  { gone, arrived }: Record<'gone' | 'arrived', readonly Payment[]>,
  currency: string,
): Map<string, number> {
  const { count } = minorUnitsOf(currency);
  const paid = new Map(before);
  function add({ orderId, amount, deletedAt }: Payment, sign: 1 | -1): void {
    if (!deletedAt) paid.set(orderId, (paid.get(orderId) ?? 0) + sign * count(amount));
  }
  gone.forEach(payment => add(payment, -1));
  arrived.forEach(payment => add(payment, 1));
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
