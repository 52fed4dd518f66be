import { z } from 'zod';
import { moneyForEditing, type MoneyStyle } from '../money/money';
import { dec } from '../numbers/decimal';
import {
  isRefund,
  REFUNDS_TOO_MUCH,
  refundsTooMuch,
  type PaymentDetails,
} from '../orders/payments';
import * as field from '../records/fields';
import type { PlainDate } from '../records/fields';
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from '../records/order';
import { typedCharge } from './typed';

export interface PaymentValues {
  direction: 'payment' | 'refund';
  amount: string;
  date: string;
  method: PaymentMethod;
}

/** A number pad has no minus sign, so a refund is typed like any other amount. */
export const paymentForm = (
  style: MoneyStyle,
  payments: readonly Payment[],
  paymentId: string,
): z.ZodType<PaymentDetails, PaymentValues> =>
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
    }))
    .refine(details => !refundsTooMuch(payments, paymentId, details), {
      path: ['amount'],
      message: REFUNDS_TOO_MUCH,
      when: ({ issues }) => issues.length === 0,
    });

/** A customer tends to pay the balance the way she paid the deposit. */
export const newPaymentValues = (
  payments: readonly Payment[],
  today: PlainDate,
): PaymentValues => ({
  direction: 'payment',
  amount: '',
  date: today,
  method: payments.at(-1)?.method ?? 'bank_transfer',
});

export const paymentValues = (payment: PaymentDetails, style: MoneyStyle): PaymentValues => ({
  direction: isRefund(payment) ? 'refund' : 'payment',
  amount: moneyForEditing(dec(payment.amount).abs(), style),
  date: payment.date,
  method: payment.method,
});
