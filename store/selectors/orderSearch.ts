import { createSelector } from '@reduxjs/toolkit';
import type { Order } from '../../shared/records/order';
import { rememberPerObject } from '../../shared/remember';
import { fold, searchWords } from '../../shared/text';
import type { RootState } from '../state';
import { selectAll } from '../tables/views';
import { selectOrders } from './orders';
import { foldedName } from './relations';

const foldedTitle = rememberPerObject((order: Order) => fold(order.title));

const selectTitles = createSelector([selectOrders], orders => orders.map(foldedTitle));

/** Deleted customers too, since their orders stay. */
const selectCustomerSearch = createSelector(
  [(state: RootState) => selectAll(state, 'customers')],
  customers => {
    const names = customers.map(foldedName);
    return (word: string) =>
      new Set(customers.filter((_, index) => names[index]?.includes(word)).map(({ id }) => id));
  },
);

export function prepareOrderSearch(state: RootState): void {
  selectTitles(state);
  selectCustomerSearch(state);
}

/** The orders that have every word of the query in their title or their customer's name. */
export const selectFoundOrders = createSelector(
  [selectOrders, selectTitles, selectCustomerSearch, (_: RootState, query: string) => query],
  (orders, titles, customersWith, query): readonly Order[] => {
    const isRuledOut = new Uint8Array(orders.length);
    for (const word of searchWords(query)) {
      const customers = customersWith(word);
      orders.forEach(({ customerId }, index) => {
        if (isRuledOut[index] || titles[index]?.includes(word) || customers.has(customerId)) return;
        isRuledOut[index] = 1;
      });
    }
    return orders.filter((_, index) => !isRuledOut[index]);
  },
);
