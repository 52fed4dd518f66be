import { createSelector } from '@reduxjs/toolkit';
import { countDocuments } from '../../shared/documents/names';
import type { Decimal } from '../../shared/numbers/decimal';
import { likelyPayments, type LikelyAmount } from '../../shared/orders/payments';
import type { PantryItem } from '../../shared/pantry/items';
import type { DecimalText } from '../../shared/records/fields';
import { countsInWords } from '../../shared/text';
import type { RootState } from '../state';
import { selectBusiness, selectCurrency } from './account';
import { selectOrderNeeds } from './costs';
import { selectPaperwork } from './documents';
import { selectOrder } from './orders';
import { selectOrderPayments, selectSessionsByOrder } from './relations';
import { selectOutlooks } from './stock';

/** The deposit is the one on the latest quote that was sent, or else the business's usual one. */
const selectDepositPct = (state: RootState, orderId: string): DecimalText =>
  selectPaperwork(state, orderId).sent.quote?.content?.depositPct ??
  selectBusiness(state).depositPct;

export const selectLikelyPayments = createSelector(
  [selectOrder, selectDepositPct, selectCurrency, selectOrderPayments],
  (order, depositPct, currency, payments): LikelyAmount[] =>
    order && order.status !== 'cancelled'
      ? likelyPayments({ price: order.price, depositPct, currency }, payments)
      : [],
);

interface Outgoing {
  item: PantryItem;
  qty: Decimal;
  stock: Decimal;
}

/** What delivering the order would take from the pantry. */
export const selectOutgoingStock = createSelector(
  [selectOrderNeeds, selectOutlooks],
  (needs, outlooks): Outgoing[] =>
    outlooks.flatMap(({ item, stock }) => {
      const need = needs.find(({ itemId }) => itemId === item.id);
      return need ? [{ item, qty: need.qty, stock }] : [];
    }),
);

/** What refers to the order, in words: "1 quote", "2 payments". */
export const selectOrderUses = (state: RootState, orderId: string): string[] => [
  ...countDocuments(selectPaperwork(state, orderId).listed),
  ...countsInWords({
    payment: selectOrderPayments(state, orderId).length,
    'time entry': selectSessionsByOrder(state).of(orderId).length,
  }),
];
