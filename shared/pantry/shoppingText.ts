import { formatMoney, type MoneyStyle } from '../money/money';
import type { Decimal } from '../numbers/decimal';
import { formatNumber } from '../numbers/formatNumber';
import { titleOf } from '../orders/details';
import { listOf } from '../text';
import { formatStock } from './amounts';
import { packsIn, type PantryItem } from './items';
import { formatPack, isSoldSingly } from './prices';
import type { ShoppingLine, ShoppingList } from './shopping';

/** "2 packs of 1.5 kg", or the plain amount where it is not whole packs. */
function formatPacks(qty: Decimal, item: PantryItem, locale: string): string {
  const packs = packsIn(qty, item);
  if (isSoldSingly(item) || !packs.isInteger()) return formatStock(qty, item, locale);
  return `${formatNumber(packs, locale)} ${packs.eq(1) ? 'pack' : 'packs'} of ${formatPack(item, locale)}`;
}

/** "Flour 500 g", "Cake box, 10 inch × 2", or only the name of an item that is running low. */
export function lineTitle({ item, short }: ShoppingLine, locale: string): string {
  if (!short) return item.name;
  return `${item.name} ${item.unit === 'each' ? '× ' : ''}${formatStock(short, item, locale)}`;
}

/** What to buy and its cost, and on a second line the orders that need it or what is in stock. */
export function describeShoppingLine(
  { item, qty, cost, short, demands, tick }: ShoppingLine,
  stock: Decimal,
  style: MoneyStyle,
): string {
  const packs = formatPacks(qty, item, style.locale);
  const purchase = `${tick ? 'Bought' : 'Buy'} ${packs} · ${cost ? formatMoney(cost, style) : 'needs price'}`;
  const orders = demands.map(({ order }) => titleOf(order));
  const reason =
    short && !tick
      ? `For ${listOf(orders, orders.length > 2 ? 1 : 2)}`
      : `${formatStock(stock, item, style.locale)} in stock${tick ? ' now' : ''}`;
  return `${purchase}\n${reason}`;
}

export const describeDays = (days: number): string =>
  days === 1 ? 'today and tomorrow' : `the next ${days} days`;

/** "About £21.35", or "At least £21.35" while some line has no price. */
export const describeCost = ({ cost, unpriced }: ShoppingList, style: MoneyStyle): string =>
  `${unpriced > 0 ? 'At least' : 'About'} ${formatMoney(cost, style)}`;

/** What is still to buy, for whoever is going to the shop. */
export function shoppingText(list: ShoppingList, days: number, style: MoneyStyle): string {
  const groups = list.groups.flatMap(({ title, items }) => {
    const lines = items
      .filter(line => !line.tick)
      .map(
        line =>
          `• ${lineTitle(line, style.locale)} (buy ${formatPacks(line.qty, line.item, style.locale)})`,
      );
    return lines.length > 0 ? [title, ...lines].join('\n') : [];
  });
  const total = list.cost.isZero() ? [] : [describeCost(list, style)];
  return [`Shopping list for ${describeDays(days)}`, ...groups, ...total].join('\n\n');
}
