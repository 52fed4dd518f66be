import { refundsTooMuch, type PaymentDetails } from '../../shared/orders/payments';
import type { Payment } from '../../shared/records/order';
import { selectPaymentsByOrder } from '../selectors/relations';
import { defineAction } from '../writing/defineAction';
import { RuleError } from '../writing/draft';

/** With a `paymentId`, corrects that payment. */
export const savePayment = defineAction(
  (draft, orderId: string, details: PaymentDetails, paymentId?: string): Payment => {
    const before = selectPaymentsByOrder(draft.state).of(orderId);
    if (refundsTooMuch(before, [...before.filter(({ id }) => id !== paymentId), details])) {
      throw new RuleError('That would refund more than was paid.');
    }
    return draft.create('payments', { ...details, id: paymentId, orderId });
  },
);

export const deletePayment = defineAction((draft, paymentId: string): void => {
  const before = selectPaymentsByOrder(draft.state).of(draft.get('payments', paymentId).orderId);
  const after = before.filter(({ id }) => id !== paymentId);
  if (refundsTooMuch(before, after)) {
    throw new RuleError('This payment has been refunded. Delete the refund first.');
  }
  draft.remove('payments', paymentId);
});
