import { createSelector } from '@reduxjs/toolkit';
import { outstandingDocuments } from '../../shared/documents/outstanding';
import { isOpenDraft, paperworkOf } from '../../shared/documents/paperwork';
import type { DocumentContent, DocumentKind, OrderDocument } from '../../shared/records/document';
import { rememberPerObject } from '../../shared/remember';
import { fold, searchFor } from '../../shared/text';
import type { RootState } from '../state';
import { findIn } from '../tables/table';
import { selectCurrency } from './account';
import { selectNewestDocuments } from './documents';
import { selectOrders } from './orders';
import { selectToday } from './phone';
import { selectDocumentsByOrder, selectPaymentsByOrder } from './relations';

export type DocumentFilter = 'outstanding' | DocumentKind;

export const selectOutstandingDocuments = createSelector(
  [selectOrders, selectDocumentsByOrder, selectPaymentsByOrder, selectToday, selectCurrency],
  (orders, documents, payments, today, currency) =>
    outstandingDocuments(orders, {
      documentsOf: orderId => documents.of(orderId),
      paymentsOf: orderId => payments.of(orderId),
      today,
      currency,
    }),
);

const wordsAsSent = rememberPerObject(({ number, customer, order }: DocumentContent) =>
  fold(`${number} ${customer.name} ${order.title}`),
);

const selectDocumentSearch = createSelector(
  [
    selectNewestDocuments,
    selectDocumentsByOrder,
    (state: RootState) => state.tables.orders,
    (state: RootState) => state.tables.customers,
  ],
  (newest, byOrder, orders, customers) => {
    const isListed = (document: OrderDocument): boolean =>
      !isOpenDraft(document) ||
      (findIn(orders, document.orderId)?.deletedAt === null &&
        paperworkOf(byOrder.of(document.orderId)).listed.includes(document));
    const wordsOf = ({ content, number, orderId }: OrderDocument): string => {
      if (content) return wordsAsSent(content);
      const order = findIn(orders, orderId);
      const customer = order && findIn(customers, order.customerId);
      return fold([number, customer?.name, order?.title].join(' '));
    };

    return (kind: DocumentKind, query: string): OrderDocument[] => {
      const matches = searchFor(query);
      const ofKind = newest.filter(document => document.kind === kind && isListed(document));
      return query ? ofKind.filter(document => matches(wordsOf(document))) : ofKind;
    };
  },
);

/** Newest first, by the number, customer and cake that they print. */
export const selectFoundDocuments = createSelector(
  [
    selectDocumentSearch,
    (_: RootState, kind: DocumentKind) => kind,
    (_: RootState, __: DocumentKind, query: string) => query,
  ],
  (search, kind, query) => search(kind, query),
);
