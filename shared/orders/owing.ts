import { minorUnitsOf } from '../money/minorUnits';
import type { Decimal } from '../numbers/decimal';
import type { Order, Payment } from '../records/order';
import { isActive } from './status';

/** What is left to pay, in minor units, by the id of each order that has any. */
export type Debts = ReadonlyMap<string, number>;

/** Less refunds, in minor units, by order id. */
export function paidByOrder(payments: readonly Payment[], currency: string): Map<string, number> {
  const units = minorUnitsOf(currency);
  const paid = new Map<string, number>();
  payments.forEach(({ orderId, amount }) =>
    paid.set(orderId, (paid.get(orderId) ?? 0) + units.count(amount)),
  );
  return paid;
}

/** Nothing is owed on an order that is not yet agreed, was cancelled or has no price. */
export function debtsOn(
  orders: readonly Order[],
  paid: ReadonlyMap<string, number>,
  currency: string,
): Debts {
  const units = minorUnitsOf(currency);
  const debts = new Map<string, number>();
  orders.forEach(({ id, status, price }) => {
    if (price === null || (status !== 'delivered' && !isActive(status))) return;
    const left = units.count(price) - (paid.get(id) ?? 0);
    if (left > 0) debts.set(id, left);
  });
  return debts;
}

export const owedOn = (orders: readonly Order[], debts: Debts, currency: string): Decimal =>
  minorUnitsOf(currency).toAmount(orders.reduce((sum, { id }) => sum + (debts.get(id) ?? 0), 0));

export function totalPrice(orders: readonly Order[], currency: string): Decimal {
  const units = minorUnitsOf(currency);
  return units.toAmount(orders.reduce((sum, { price }) => sum + units.count(price ?? '0'), 0));
}
