import { derivedId } from '../../shared/derivedId';
import { toDecimalText } from '../../shared/numbers/decimal';
import { totalPaid } from '../../shared/orders/balance';
import type { OrderDetails, OrderFields } from '../../shared/orders/details';
import { changedFields } from '../../shared/records/changedFields';
import type { Instant } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import { selectToday } from '../selectors/phone';
import { selectOrderPayments } from '../selectors/relations';
import { writeOrderLines } from '../steps/orderLines';
import { changeOrder, liveOrder, moveOrder, moveOrderBack } from '../steps/orderStatus';
import { writeOrderReminders } from '../steps/reminders';
import { stopTimerOn } from '../steps/timer';
import { defineAction } from '../writing/defineAction';

export const createOrder = defineAction(
  (draft, details: OrderDetails, referencePhotoUrls: string[] = []): Order => {
    const { recipes, supplies, ...fields } = details;
    const order = draft.create('orders', { ...fields, referencePhotoUrls, createdAt: draft.now });
    writeOrderLines(draft, order.id, { recipes, supplies });
    return order;
  },
);

/**
 * Saves what differs from when the editor `opened`, so that whatever arrived from another phone
 * meanwhile stays. If that phone deleted the order, this brings it back.
 */
export const editOrder = defineAction(
  (draft, orderId: string, details: OrderDetails, opened: OrderDetails): Order => {
    const { recipes, supplies, ...fields } = details;
    draft.update('orders', orderId, { deletedAt: null });
    writeOrderLines(draft, orderId, { recipes, supplies }, opened);
    return changeOrder(draft, orderId, changedFields(opened, fields));
  },
);

export const updateOrder = defineAction(
  (draft, orderId: string, fields: Partial<OrderFields>): Order =>
    changeOrder(draft, orderId, fields),
);

/** Takes the due date too, for an enquiry that was agreed before it had one. */
export const confirmOrder = defineAction((draft, orderId: string, dueAt?: Instant): Order => {
  if (dueAt) changeOrder(draft, orderId, { dueAt });
  return moveOrder(draft, orderId, 'confirmed');
});

export const advanceOrder = defineAction(
  (draft, orderId: string, status: 'in_progress' | 'ready'): Order =>
    moveOrder(draft, orderId, status),
);

export const cancelOrder = defineAction(
  (draft, orderId: string, money: 'keep' | 'refund'): Order => {
    if (money === 'refund') draft.requireEveryRecord();
    const payments = selectOrderPayments(draft.state, orderId);
    const paid = totalPaid(payments);
    if (money === 'refund' && paid.gt(0)) {
      draft.create('payments', {
        // Two phones that each cancel the order make one refund.
        id: derivedId('refund', ...payments.map(({ id }) => id)),
        orderId,
        amount: toDecimalText(paid.negated()),
        date: selectToday(draft.state),
        method: payments.at(-1)?.method,
      });
    }
    return moveOrder(draft, orderId, 'cancelled');
  },
);

/** Also reopens a cancelled order. */
export const undoMove = defineAction(moveOrderBack);

/** Its documents, payments, time and delivery stay on record. */
export const deleteOrder = defineAction((draft, orderId: string): void => {
  draft.remove('orders', orderId);
  writeOrderReminders(draft, draft.get('orders', orderId));
  stopTimerOn(draft, orderId);
});

export const restoreOrder = defineAction((draft, orderId: string): void => {
  draft.update('orders', orderId, { deletedAt: null });
  writeOrderReminders(draft, liveOrder(draft, orderId));
});

export const addOrderPhotos = defineAction((draft, orderId: string, urls: string[]): void => {
  const { referencePhotoUrls } = liveOrder(draft, orderId);
  changeOrder(draft, orderId, { referencePhotoUrls: [...referencePhotoUrls, ...urls] });
});

export const removeOrderPhoto = defineAction((draft, orderId: string, url: string): void => {
  const { referencePhotoUrls } = liveOrder(draft, orderId);
  changeOrder(draft, orderId, {
    referencePhotoUrls: referencePhotoUrls.filter(kept => kept !== url),
  });
});
