import { dec, sum, toDecimalText, type Decimal } from '../../shared/numbers/decimal';
import type { Ingredient, ItemAmount, ItemKind, Supply } from '../../shared/records/pantry';
import { addDays, atTime, dayOf } from '../../shared/time/days';
import { idOf, type Ledger } from './Ledger';

const eveningNear = (instant: string, days: number): string =>
  atTime(addDays(dayOf(instant), days), '18:10');

/** Shops ahead of each delivery, then counts last night so that today's stock is as listed. */
function addItemHistory(ledger: Ledger, item: Ingredient | Supply, itemKind: ItemKind): void {
  const countedAt = ledger.at(-1, '20:30');
  const amountOf = (qty: Decimal): ItemAmount => ({
    itemId: item.id,
    itemKind,
    qty: toDecimalText(qty),
  });
  const uses = ledger
    .all('deliveries')
    .flatMap(({ deliveredAt, stockUsed }) =>
      stockUsed
        .filter(({ itemId }) => itemId === item.id)
        .map(({ qty }) => ({ at: deliveredAt, qty: dec(qty) })),
    )
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  let stock = dec(item.stockQty);
  for (const { at, qty } of uses) {
    if (item.id === idOf('supplies', 'stand')) {
      ledger.add('stockAdjustments', {
        ...amountOf(qty),
        reason: 'returned',
        adjustedAt: eveningNear(at, 3),
      });
      continue;
    }
    stock = stock.minus(qty);
    if (stock.gte(dec(item.stockQty).div(3))) continue;
    const bought = dec(item.stockQty).minus(stock).div(item.packSize).ceil().times(item.packSize);
    ledger.add('shoppingTicks', { ...amountOf(bought), tickedAt: eveningNear(at, -2) });
    stock = stock.plus(bought);
  }

  const usedSince = sum(uses.filter(({ at }) => at > countedAt).map(({ qty }) => qty));
  ledger.add('stockAdjustments', {
    ...amountOf(usedSince.plus(item.stockQty)),
    reason: 'count',
    adjustedAt: countedAt,
  });
}

export function addStockHistory(ledger: Ledger): void {
  ledger.all('ingredients').forEach(item => addItemHistory(ledger, item, 'ingredient'));
  ledger.all('supplies').forEach(item => addItemHistory(ledger, item, 'supply'));
  ledger.add('stockAdjustments', {
    itemId: idOf('ingredients', 'eggs'),
    itemKind: 'ingredient',
    qty: '3',
    reason: 'waste',
    note: 'Cracked in the box',
    adjustedAt: ledger.at(-1, '13:20'),
  });
}
