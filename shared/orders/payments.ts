import { documentTotals } from '../documents/totals';
import { formatMoney, type MoneyStyle } from '../money/money';
import { dec, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import type { Order, Payment, PaymentMethod } from '../records/order';
import { balanceOf, totalPaid } from './balance';

export type PaymentDetails = Pick<Payment, 'amount' | 'date' | 'method'>;

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  bank_transfer: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  paypal: 'PayPal',
  other: 'Other',
};

export const isRefund = ({ amount }: Pick<Payment, 'amount'>): boolean => dec(amount).lt(0);

export const REFUNDS_TOO_MUCH = 'That would refund more than was paid';

/**
 * Whether adding, correcting or (with no `details`) deleting a payment leaves more refunded than
 * was paid. Two phones can each refund the same money, so a change that mends that is allowed.
 */
export function refundsTooMuch(
  payments: readonly Payment[],
  paymentId: string | undefined,
  details?: PaymentDetails,
): boolean {
  const after = totalPaid(payments.filter(({ id }) => id !== paymentId)).plus(details?.amount ?? 0);
  return after.lt(0) && after.lt(totalPaid(payments));
}

/** How much of the price is paid, from 0 to 1. */
export const sharePaid = (
  price: DecimalText | null,
  payments: readonly PaymentDetails[],
): number =>
  price && dec(price).gt(0) ? totalPaid(payments).div(price).clamp(0, 1).toNumber() : 0;

/** "£105.00 paid · £105.00 to pay". */
export function describeBalance(
  { price, status }: Pick<Order, 'price' | 'status'>,
  payments: readonly PaymentDetails[],
  style: MoneyStyle,
): string {
  const total = totalPaid(payments);
  const paid = formatMoney(total, style);
  if (status === 'cancelled') {
    if (total.gt(0)) return `${paid} kept`;
    return payments.length > 0 ? 'Refunded in full' : 'Nothing was paid';
  }
  if (price === null) return total.isZero() ? 'Nothing paid yet' : `${paid} paid`;

  const balance = balanceOf(price, payments, style.currency);
  const left = formatMoney(balance.abs(), style);
  if (balance.isZero()) return total.isZero() ? 'Nothing to pay' : 'Paid in full';
  if (balance.lt(0)) return `${paid} paid · Overpaid by ${left}`;
  return total.isZero() ? `${left} to pay` : `${paid} paid · ${left} to pay`;
}

export interface LikelyAmount {
  name: string;
  amount: Decimal;
}

/** What a customer is likely to be paying now: what is left of the deposit, or of the price. */
export function likelyPayments(
  terms: { price: DecimalText | null; depositPct: DecimalText; currency: string },
  payments: readonly PaymentDetails[],
): LikelyAmount[] {
  const { deposit, paid, balanceDue } = documentTotals({
    ...terms,
    total: terms.price ?? '0',
    extras: [],
    payments: [...payments],
  });
  const depositDue = deposit.minus(paid);
  return [
    ...(depositDue.lt(balanceDue) ? [{ name: 'Deposit', amount: depositDue }] : []),
    { name: paid.isZero() ? 'In full' : 'Balance', amount: balanceDue },
  ].filter(({ amount }) => amount.gt(0));
}
