import { toDecimalText } from '../../shared/numbers/decimal';
import { costMaterials, freezeMaterials } from '../../shared/orders/materials';
import type { PantryItem } from '../../shared/pantry/items';
import { selectBusiness } from '../selectors/account';
import { selectOrderLines, selectOrderNeeds, selectPriceBook } from '../selectors/costs';
import { selectLeftLow, selectNextEventTime } from '../selectors/stock';
import { moveOrder } from '../steps/orderStatus';
import { defineAction } from '../writing/defineAction';

/**
 * Freezes the order's costs and takes what it used from the pantry, except the items that the
 * baker has `alreadyCounted`. Gives the items that this leaves low.
 */
export const deliverOrder = defineAction(
  (draft, orderId: string, alreadyCounted: readonly string[] = []): PantryItem[] => {
    draft.requireEveryRecord();
    const { state } = draft;
    const { extraCost } = moveOrder(draft, orderId, 'delivered');
    const { currency, hourlyRate } = selectBusiness(state);
    const materials = costMaterials(
      selectOrderLines(state, orderId),
      extraCost,
      selectPriceBook(state),
    );
    const stockUsed = selectOrderNeeds(state, orderId)
      .filter(({ itemId }) => !alreadyCounted.includes(itemId))
      .map(need => ({ ...need, qty: toDecimalText(need.qty) }));
    const itemIds = stockUsed.map(({ itemId }) => itemId);

    draft.create('deliveries', {
      ...freezeMaterials(materials, currency),
      orderId,
      hourlyRate,
      stockUsed,
      deliveredAt: selectNextEventTime(state, itemIds, draft.now),
    });
    return selectLeftLow(state, stockUsed);
  },
);
