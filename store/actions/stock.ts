import type { StockTake } from '../../shared/forms/stockForms';
import { toDecimalText, type Numeric } from '../../shared/numbers/decimal';
import type { ShoppingLine } from '../../shared/pantry/shopping';
import { nextEventTime, recordAdjustment, itemReference } from '../steps/pantry';
import { defineAction } from '../writing/defineAction';

export const adjustStock = defineAction(recordAdjustment);

export const saveStockTake = defineAction((draft, counts: StockTake['counts']): void => {
  for (const count of counts) recordAdjustment(draft, { ...count, reason: 'count' });
});

/** Adds the line's packs, or `bought`, to the stock. On a ticked line it corrects the amount. */
export const tickOff = defineAction(
  (draft, { item, short, tick, qty: packs }: ShoppingLine, bought?: Numeric): void => {
    const qty = toDecimalText(bought ?? packs);
    if (tick) {
      draft.update('shoppingTicks', tick.id, { qty });
      return;
    }
    draft.create('shoppingTicks', {
      ...itemReference(draft, item.id),
      qty,
      shortQty: short && toDecimalText(short),
      tickedAt: nextEventTime(draft, item.id),
    });
  },
);

/** Takes back a tick or an adjustment. A delivery is undone on its order. */
export const removeStockEvent = defineAction((draft, eventId: string): void => {
  draft.remove('shoppingTicks', eventId);
  draft.remove('stockAdjustments', eventId);
});
