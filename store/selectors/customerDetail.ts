import { createSelector } from '@reduxjs/toolkit';
import { paperworkOf } from '../../shared/documents/paperwork';
import { owedOn } from '../../shared/orders/owing';
import type { OrderDocument } from '../../shared/records/document';
import { compareText } from '../../shared/text';
import { selectCurrency } from './account';
import { selectCustomerOrders } from './orders';
import { selectDebts } from './debts';
import { selectDocumentsByOrder } from './relations';

/** What a customer has left to pay on active and delivered orders. */
export const selectOwedBy = createSelector(
  [selectCustomerOrders, selectDebts, selectCurrency],
  owedOn,
);

/** Newest first. */
export const selectCustomerDocuments = createSelector(
  [selectCustomerOrders, selectDocumentsByOrder],
  (orders, documents): OrderDocument[] =>
    orders
      .flatMap(({ id }) => paperworkOf(documents.of(id)).listed)
      .sort((a, b) => compareText(b.issuedAt, a.issuedAt)),
);
