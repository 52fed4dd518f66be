import { dec, sum, type Decimal } from '../numbers/decimal';
import type { ShoppingTick } from '../records/pantry';
import { unitPriceOf, type PantryItem } from './items';
import { packsFor, shortfall, totalDemand, type Demand, type Outlook } from './outlook';

export interface ShoppingLine {
  /** Unchanged by ticking the line. */
  key: string;
  item: PantryItem;
  /** Null for an item that is only running low. */
  short: Decimal | null;
  /** The whole packs to buy or, once ticked, what was bought. In the item's base unit. */
  qty: Decimal;
  /** Null while the item needs a price. */
  cost: Decimal | null;
  demands: readonly Demand[];
  tick: ShoppingTick | null;
}

interface ShoppingGroup {
  title: string;
  items: ShoppingLine[];
}

export interface ShoppingList {
  groups: ShoppingGroup[];
  toBuy: number;
  ticked: number;
  /** The total of the lines still to buy, leaving out the `unpriced` ones. */
  cost: Decimal;
  unpriced: number;
}

function packsToBuy({ item, stock }: Outlook, needed: Decimal, short: Decimal): Decimal {
  if (!short.isZero()) return packsFor(short, item);
  // Enough to be above the low level once the orders have had theirs.
  const belowLevel = needed.plus(item.lowStockAt ?? 0).minus(stock);
  return belowLevel.divToInt(item.packSize).plus(1);
}

/** An item's lines: one for each of today's ticks, and one for whatever is still to buy. */
export function shoppingLinesFor(outlook: Outlook, ...ticks: ShoppingTick[]): ShoppingLine[] {
  const { item, upcoming: demands } = outlook;
  if (ticks.length === 0 && !outlook.isLow && outlook.short.isZero()) return [];

  const lines = ticks.map((tick, place): ShoppingLine => ({
    key: `${item.id}/${place}`,
    item,
    short: tick.shortQty === null ? null : dec(tick.shortQty),
    qty: dec(tick.qty),
    cost: item.needsPrice ? null : unitPriceOf(item).times(tick.qty),
    demands,
    tick,
  }));

  const needed = totalDemand(demands);
  const short = shortfall(needed, outlook.stock, item);
  if (short.isZero() && (!outlook.isLow || ticks.length > 0)) return lines;
  const packs = packsToBuy(outlook, needed, short);
  return lines.concat({
    key: `${item.id}/${ticks.length}`,
    item,
    short: short.isZero() ? null : short,
    qty: packs.times(item.packSize),
    cost: item.needsPrice ? null : packs.times(item.packPrice),
    demands,
    tick: null,
  });
}

export function shoppingListOf(lines: readonly ShoppingLine[]): ShoppingList {
  const open = lines.filter(line => !line.tick);
  const forOrders = lines.filter(line => line.short);
  return {
    groups: [
      { title: 'Ingredients', items: forOrders.filter(({ item }) => item.kind === 'ingredient') },
      { title: 'Supplies', items: forOrders.filter(({ item }) => item.kind === 'supply') },
      { title: 'Running low', items: lines.filter(line => !line.short) },
    ],
    toBuy: open.length,
    ticked: lines.length - open.length,
    cost: sum(open.flatMap(line => line.cost ?? [])),
    unpriced: open.filter(line => !line.cost).length,
  };
}
