import { minorUnitsOf } from '../money/minorUnits';
import { sum, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import type { Payment } from '../records/order';

type Payments = readonly Pick<Payment, 'amount'>[];

/** Less refunds. */
export const totalPaid = (payments: Payments): Decimal => sum(payments.map(({ amount }) => amount));

/**
 * What is left of a price or an invoice's total, and below zero if the customer has overpaid. It
 * counts in minor units, because lists ask it of every order there has ever been.
 */
export const unitsLeftToPay = (
  asked: DecimalText | null,
  unitsPaid: number,
  currency: string,
): number => minorUnitsOf(currency).count(asked ?? '0') - unitsPaid;

function unitsLeftAfter(asked: DecimalText | null, payments: Payments, currency: string): number {
  const { count } = minorUnitsOf(currency);
  const paid = payments.reduce((total, { amount }) => total + count(amount), 0);
  return unitsLeftToPay(asked, paid, currency);
}

export const balanceOf = (
  asked: DecimalText | null,
  payments: Payments,
  currency: string,
): Decimal => minorUnitsOf(currency).toAmount(unitsLeftAfter(asked, payments, currency));

export const isPaidUp = (asked: DecimalText, payments: Payments, currency: string): boolean =>
  unitsLeftAfter(asked, payments, currency) <= 0;
