import { createSelector } from '@reduxjs/toolkit';
import type { Order } from '../../shared/records/order';
import { foldAll, searchWords } from '../../shared/text';
import type { RootState } from '../state';
import { selectAll } from '../tables/views';
import { selectOrders } from './orders';

const selectTitles = createSelector([selectOrders], orders =>
  foldAll(orders.map(({ title }) => title)),
);

/** Deleted customers too, since their orders stay. */
const selectCustomerSearch = createSelector(
  [(state: RootState) => selectAll(state, 'customers')],
  customers => {
    const names = foldAll(customers.map(({ name }) => name));
    return (word: string) =>
      new Set(customers.filter((_, index) => names[index]?.includes(word)).map(({ id }) => id));
  },
);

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
