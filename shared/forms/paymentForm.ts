import { z } from 'zod';
import { moneyForEditing, type MoneyStyle } from '../money/money';
import { dec } from '../numbers/decimal';
import { isRefund, type PaymentDetails } from '../orders/payments';
import * as field from '../records/fields';
import { PAYMENT_METHODS, type PaymentMethod } from '../records/order';
import { typedCharge } from './typedCharge';

export interface PaymentValues {
  direction: 'payment' | 'refund';
  amount: string;
  date: string;
  method: PaymentMethod;
}

/** A number pad has no minus sign, so a refund is typed like any other amount. */
export const paymentForm = (style: MoneyStyle): z.ZodType<PaymentDetails, PaymentValues> =>
  z
    .object({
      direction: z.enum(['payment', 'refund']),
      amount: typedCharge(style, field.positiveDecimal),
      date: field.plainDate,
      method: z.enum(PAYMENT_METHODS),
    })
    .transform(({ direction, amount, ...details }) => ({
      ...details,
      amount: direction === 'refund' ? `-${amount}` : amount,
    }));

export const paymentValues = (payment: PaymentDetails, style: MoneyStyle): PaymentValues => ({
  direction: isRefund(payment) ? 'refund' : 'payment',
  amount: moneyForEditing(dec(payment.amount).abs(), style),
  date: payment.date,
  method: payment.method,
});
