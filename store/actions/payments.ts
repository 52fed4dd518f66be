import {
  REFUNDS_TOO_MUCH,
  refundsTooMuch,
  type PaymentDetails,
} from '../../shared/orders/payments';
import type { Payment } from '../../shared/records/order';
import { selectOrderPayments } from '../selectors/relations';
import { defineAction } from '../writing/defineAction';
import { RuleError } from '../writing/draft';

/** With the id of a payment that exists, corrects it. */
export const savePayment = defineAction(
  (draft, orderId: string, details: PaymentDetails, paymentId?: string): Payment => {
    if (refundsTooMuch(selectOrderPayments(draft.state, orderId), paymentId, details)) {
      throw new RuleError(`${REFUNDS_TOO_MUCH}.`);
    }
    return draft.create('payments', { ...details, id: paymentId, orderId });
  },
);

export const deletePayment = defineAction((draft, paymentId: string): void => {
  const { orderId } = draft.get('payments', paymentId);
  if (refundsTooMuch(selectOrderPayments(draft.state, orderId), paymentId)) {
    throw new RuleError('This payment has been refunded. Delete the refund first.');
  }
  draft.remove('payments', paymentId);
});
