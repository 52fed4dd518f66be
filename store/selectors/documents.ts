import { createSelector } from '@reduxjs/toolkit';
import type { DraftSources } from '../../shared/documents/content';
import { lastPlaceUsed } from '../../shared/documents/numbering';
import {
  holdsItsNumber,
  isSent,
  paperworkOf,
  successorOf,
  type Paperwork,
} from '../../shared/documents/paperwork';
import { documentView, type DocumentView } from '../../shared/documents/view';
import type { DocumentKind, DocumentTemplate, OrderDocument } from '../../shared/records/document';
import { compareText } from '../../shared/text';
import type { RootState } from '../state';
import { groupedBy } from '../tables/groups';
import { selectAll, selectRecord, sortedBy } from '../tables/views';
import { selectBusiness } from './account';
import { selectOrder } from './orders';
import { selectLocale, selectToday } from './phone';
import { selectDocumentsByOrder, selectOrderPayments } from './relations';

const selectDocumentsByNumber = groupedBy('documents', ({ number }) => number);

export const selectNewestDocuments = sortedBy('documents', (a, b) =>
  compareText(b.issuedAt, a.issuedAt),
);

/** Discarded drafts count too, since a number is never given out twice. */
export const selectLastPlaceUsed = (state: RootState, kind: DocumentKind): number =>
  lastPlaceUsed(selectAll(state, 'documents'), kind);

export const selectLastTemplate = (state: RootState): DocumentTemplate | undefined =>
  selectNewestDocuments(state).find(({ kind }) => kind === 'invoice')?.template;

export const selectPaperwork = (state: RootState, orderId: string): Paperwork =>
  paperworkOf(selectDocumentsByOrder(state).of(orderId));

const selectDraftSources = createSelector(
  [
    selectOrder,
    (state: RootState, orderId: string) =>
      selectRecord(state, 'customers', selectOrder(state, orderId)?.customerId ?? ''),
    selectOrderPayments,
    selectBusiness,
    selectToday,
    selectLocale,
  ],
  (order, customer, payments, business, today, locale): DraftSources | undefined =>
    order && { order, customer, payments, business, today, locale },
);

const orderIdOf = (state: RootState, documentId: string): string =>
  selectRecord(state, 'documents', documentId)?.orderId ?? '';

/** The document with that id, or the one that has taken its place: see `successorOf`. */
export const selectDocumentView = createSelector(
  [
    (state: RootState, id: string) => selectRecord(state, 'documents', id),
    (state: RootState, id: string) => selectPaperwork(state, orderIdOf(state, id)),
    (state: RootState, id: string) => selectDraftSources(state, orderIdOf(state, id)),
  ],
  (asked, paperwork, sources): DocumentView | undefined => {
    const document = asked && successorOf(asked, paperwork);
    return document && sources && documentView(document, paperwork, sources);
  },
);

/** Two phones that are both offline can give one number to two documents. */
export function selectSharesNumber(state: RootState, documentId: string): boolean {
  const holders = selectDocumentsByNumber(state)
    .of(selectRecord(state, 'documents', documentId)?.number ?? '')
    .filter(document => holdsItsNumber(document, selectPaperwork(state, document.orderId)));
  return holders.length > 1 && holders.some(({ id }) => id === documentId);
}

/** The copies that this phone began to share, and has not heard the end of. */
export const selectUnansweredShares = (state: RootState): OrderDocument[] =>
  state.preferences.sharedCopyIds
    .flatMap(id => selectRecord(state, 'documents', id) ?? [])
    .filter(copy => !isSent(copy) && !copy.deletedAt);
