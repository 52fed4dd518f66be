import { documentTotals } from '../documents/totals';
import { dec, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import type { Payment, PaymentMethod } from '../records/order';
import { totalPaid } from './balance';

export type PaymentDetails = Pick<Payment, 'amount' | 'date' | 'method'>;

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  bank_transfer: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  paypal: 'PayPal',
  other: 'Other',
};

export const isRefund = ({ amount }: Pick<Payment, 'amount'>): boolean => dec(amount).lt(0);

/** Two phones can each refund the same money, so a change that mends that is always allowed. */
export const refundsTooMuch = (
  before: readonly PaymentDetails[],
  after: readonly PaymentDetails[],
): boolean => totalPaid(after).lt(0) && totalPaid(after).lt(totalPaid(before));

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
