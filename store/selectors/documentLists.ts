import { createSelector } from '@reduxjs/toolkit';
import { isOpenDraft, paperworkOf } from '../../shared/documents/paperwork';
import { CHASED, leftToPay, standingOf, type Standing } from '../../shared/documents/standing';
import { sum, type Decimal } from '../../shared/numbers/decimal';
import type { DocumentContent, DocumentKind, OrderDocument } from '../../shared/records/document';
import type { Order, Payment } from '../../shared/records/order';
import { rememberPerObject } from '../../shared/remember';
import { fold, searchFor } from '../../shared/text';
import type { RootState } from '../state';
import { findIn } from '../tables/table';
import { selectCurrency } from './account';
import { selectNewestDocuments } from './documents';
import { selectOrders } from './orders';
import { selectToday } from './phone';
import { selectDocumentsByOrder, selectPaymentsByOrder } from './relations';

const OUTSTANDING = [...CHASED, 'unconfirmed', 'draft'] as const;

export interface OutstandingGroup {
  standing: (typeof OUTSTANDING)[number];
  documents: OrderDocument[];
  /** Left to pay. Null unless all are sent invoices in the business's currency. */
  owed: Decimal | null;
}

/** Nearly every past order has nothing left to chase, and stays so until one of these changes. */
const settled = new WeakMap<
  Order,
  { documents: readonly OrderDocument[]; paid: readonly Payment[] }
>();

/** What still waits on a customer or on the baker, with the soonest order first in each group. */
export const selectOutstandingDocuments = createSelector(
  [selectOrders, selectDocumentsByOrder, selectPaymentsByOrder, selectToday, selectCurrency],
  (orders, documentsByOrder, payments, today, currency): OutstandingGroup[] => {
    const found = new Map<Standing, OrderDocument[]>(OUTSTANDING.map(standing => [standing, []]));
    orders.forEach(order => {
      const documents = documentsByOrder.of(order.id);
      const paid = payments.of(order.id);
      const known = settled.get(order);
      if (order.status === 'cancelled' || (known?.documents === documents && known.paid === paid))
        return;

      const paperwork = paperworkOf(documents);
      let isSettled = true;
      for (const document of paperwork.listed) {
        if (document.kind === 'quote' && order.status === 'delivered') continue;
        const group = found.get(standingOf(document, { order, paperwork, payments: paid, today }));
        group?.push(document);
        if (group) isSettled = false;
      }
      if (isSettled) settled.set(order, { documents, paid });
    });

    const addsUp = ({ kind, status, content }: OrderDocument): boolean =>
      kind === 'invoice' && status !== 'draft' && content?.currency === currency;
    return OUTSTANDING.flatMap(standing => {
      const documents = found.get(standing);
      if (!documents?.length) return [];
      const owed = documents.every(addsUp)
        ? sum(documents.map(invoice => leftToPay(invoice, payments.of(invoice.orderId))))
        : null;
      return { standing, documents, owed };
    });
  },
);

const wordsAsSent = rememberPerObject(({ number, customer, order }: DocumentContent) =>
  fold(`${number} ${customer.name} ${order.title}`),
);

/** Finds documents, newest first, by the number, customer and cake that they print. */
export const selectDocumentSearch = createSelector(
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
