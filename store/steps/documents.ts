import { missingDetails, withoutImages, type DocumentImage } from '../../shared/documents/content';
import { documentName, pdfFileName } from '../../shared/documents/names';
import { isOpenDraft, isSent } from '../../shared/documents/paperwork';
import type { OrderDocument } from '../../shared/records/document';
import { laterThan } from '../../shared/time/days';
import { selectDocumentView, selectPaperwork } from '../selectors/documents';
import { selectOrder } from '../selectors/orders';
import { selectDocumentsByOrder } from '../selectors/relations';
import { RuleError, type Draft } from '../writing/draft';
import { moveOrder } from './orderStatus';

export function requireOpenDraft(draft: Draft, documentId: string): OrderDocument {
  const document = draft.get('documents', documentId);
  if (document.deletedAt || !isOpenDraft(document)) {
    throw new RuleError(`${documentName(document)} is no longer a draft. Make a new one instead.`);
  }
  return document;
}

/** Removes every open draft of that kind, or one made on another phone would take this one's place. */
export function removeDrafts(draft: Draft, { orderId, kind }: OrderDocument): void {
  for (const document of selectDocumentsByOrder(draft.state).of(orderId)) {
    if (document.kind === kind && isOpenDraft(document)) draft.remove('documents', document.id);
  }
}

/** Another phone may still be editing the draft, so the copy gets an id of its own. */
export function freezeCopy(
  draft: Draft,
  draftId: string,
  copyId: string,
  leftOut: readonly DocumentImage[] = [],
): OrderDocument {
  draft.requireEveryRecord();
  const original = requireOpenDraft(draft, draftId);
  const view = selectDocumentView(draft.state, draftId);
  if (view?.document !== original) {
    throw new RuleError('This draft has just changed on another phone. Check it and try again.');
  }
  if (!view.customer || missingDetails(view.order).length > 0) {
    throw new RuleError('Give the order a customer, a cake, a date and a price first.');
  }

  const content = withoutImages(view.content, leftOut);
  const lastSent = selectPaperwork(draft.state, original.orderId).sent[original.kind];
  removeDrafts(draft, original);
  return draft.create('documents', {
    ...original,
    id: copyId,
    draftId,
    content,
    total: content.total,
    dueDate: content.dueOn,
    pdfUrl: pdfFileName(content),
    issuedAt: laterThan(lastSent?.issuedAt, draft.now),
  });
}

/** Also revives a copy that another phone withdrew meanwhile: the customer has it. */
export function recordAsSent(draft: Draft, copyId: string): OrderDocument {
  const copy = draft.get('documents', copyId);
  if (isSent(copy)) return copy;
  const order = selectOrder(draft.state, copy.orderId);
  if (copy.kind === 'quote' && order?.status === 'enquiry' && !order.deletedAt) {
    moveOrder(draft, order.id, 'quoted');
  }
  return draft.update('documents', copyId, { status: 'sent', deletedAt: null });
}
