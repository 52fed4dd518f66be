import { derivedId } from '../../shared/derivedId';
import type { DraftChoices } from '../../shared/documents/content';
import { isOpenDraft, isSent } from '../../shared/documents/paperwork';
import { currencyOn } from '../../shared/documents/standing';
import { toDecimalText } from '../../shared/numbers/decimal';
import { balanceOf } from '../../shared/orders/balance';
import type { OrderDocument } from '../../shared/records/document';
import type { Payment, PaymentMethod } from '../../shared/records/order';
import { selectCurrency } from '../selectors/account';
import { selectLastTemplate, selectPaperwork } from '../selectors/documents';
import { selectToday } from '../selectors/phone';
import { selectOrderPayments } from '../selectors/relations';
import { freezeCopy, requireOpenDraft, recordAsSent, removeDrafts } from '../steps/documents';
import { liveOrder } from '../steps/orderStatus';
import { defineAction } from '../writing/defineAction';
import { RuleError } from '../writing/draft';

/**
 * Starts from the choices on the last sent document of its kind. If a draft came from another phone
 * while this one waited for its number, that draft is returned and none is made.
 */
export const createDraft = defineAction(
  (draft, fields: Pick<OrderDocument, 'id' | 'orderId' | 'kind' | 'number'>): OrderDocument => {
    const { orderId, kind } = fields;
    const { unsent, sent } = selectPaperwork(draft.state, orderId);
    const { depositPct, validDays, terms, photoUrl } = sent[kind] ?? {};
    return (
      unsent[kind] ??
      draft.create('documents', {
        ...fields,
        depositPct,
        validDays,
        terms,
        photoUrl,
        template: kind === 'invoice' ? selectLastTemplate(draft.state) : undefined,
        total: liveOrder(draft, orderId).price ?? '0',
        issuedAt: draft.now,
      })
    );
  },
);

export const changeDraft = defineAction(
  (draft, documentId: string, choices: Partial<DraftChoices>): OrderDocument =>
    draft.update('documents', requireOpenDraft(draft, documentId).id, choices),
);

export const discardDraft = defineAction((draft, documentId: string): void =>
  removeDrafts(draft, requireOpenDraft(draft, documentId)),
);

export const freezeDraft = defineAction(freezeCopy);

/** For a copy that was shared, or for a draft that reached the customer some other way. */
export const markSent = defineAction((draft, documentId: string): OrderDocument => {
  const isFrozen = !isOpenDraft(draft.get('documents', documentId));
  return recordAsSent(
    draft,
    isFrozen ? documentId : freezeCopy(draft, documentId, draft.newId()).id,
  );
});

/** Deletes a copy that was not sent after all, and brings its draft back. */
export const withdrawCopy = defineAction((draft, copyId: string): void => {
  const copy = draft.get('documents', copyId);
  if (isSent(copy) || copy.deletedAt || !copy.draftId) return;
  draft.remove('documents', copyId);
  draft.update('documents', copy.draftId, { deletedAt: null });
});

export const markPaid = defineAction((draft, invoiceId: string, method: PaymentMethod): Payment => {
  draft.requireEveryRecord();
  const invoice = draft.get('documents', invoiceId);
  const { orderId } = invoice;
  const payments = selectOrderPayments(draft.state, orderId);
  const currency = currencyOn(invoice, selectCurrency(draft.state));
  const amount = balanceOf(invoice.total, payments, currency);
  if (amount.lte(0)) throw new RuleError('This invoice is already paid.');

  // Two phones that each mark it paid make one payment.
  const idAfter = (count: number): string => derivedId('marked paid', orderId, count);
  const taken = new Set(payments.map(({ id }) => id));
  let count = 0;
  while (taken.has(idAfter(count))) count++;
  return draft.create('payments', {
    id: idAfter(count),
    orderId,
    amount: toDecimalText(amount),
    date: selectToday(draft.state),
    method,
  });
});
