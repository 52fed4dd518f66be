import type { Instant } from '../../shared/records/fields';
import type { Ingredient, ItemAmount, StockAdjustment } from '../../shared/records/pantry';
import { selectNextEventTime } from '../selectors/stock';
import type { Draft, NewRecord } from '../writing/draft';

type Adjustment = Pick<StockAdjustment, 'itemId' | 'reason' | 'qty'> & { note?: string };

export const createIngredient = (draft: Draft, fields: NewRecord<'ingredients'>): Ingredient =>
  draft.create('ingredients', { ...fields, createdAt: draft.now });

/** How a stock event names its item. */
export function itemReference(draft: Draft, itemId: string): Omit<ItemAmount, 'qty'> {
  if (draft.find('supplies', itemId)) return { itemId, itemKind: 'supply' };
  return { itemId: draft.get('ingredients', itemId).id, itemKind: 'ingredient' };
}

export const nextEventTime = (draft: Draft, itemId: string): Instant =>
  selectNextEventTime(draft.state, [itemId], draft.now);

export const recordAdjustment = (draft: Draft, adjustment: Adjustment): StockAdjustment =>
  draft.create('stockAdjustments', {
    ...adjustment,
    ...itemReference(draft, adjustment.itemId),
    adjustedAt: nextEventTime(draft, adjustment.itemId),
  });
