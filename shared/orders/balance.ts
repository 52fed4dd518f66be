import { roundMoney } from '../money/money';
import { sum, type Decimal, type Numeric } from '../numbers/decimal';
import type { Payment } from '../records/order';

type Payments = readonly Pick<Payment, 'amount'>[];

/** Less refunds. */
export const totalPaid = (payments: Payments): Decimal => sum(payments.map(({ amount }) => amount));

/** Below zero, the customer has overpaid. */
export const balanceOf = (price: Numeric | null, payments: Payments, currency: string): Decimal =>
  roundMoney(price ?? 0, currency).minus(totalPaid(payments));
