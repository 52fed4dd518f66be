import pluralize from 'pluralize';
import type { Decimal } from '../numbers/decimal';
import type { PlainDate } from '../records/fields';
import { listOf } from '../text';
import { dayOf } from '../time/days';
import { formatDayInSentence } from '../time/wording';
import { formatStock } from './amounts';
import type { PantryItem } from './items';
import { shortfall, type Outlook, type Shortage } from './outlook';

const MOST_NAMED = 2;

/** "Short of Butter (750 g) and Eggs (4)", or empty when nothing is. */
export function describeShortages(shortages: readonly Shortage[], locale: string): string {
  const names = shortages.map(
    ({ item, qty }) => `${item.name} (${formatStock(qty, item, locale)})`,
  );
  return names.length > 0 ? `Short of ${listOf(names, MOST_NAMED)}` : '';
}

/** "Running low on Butter, Eggs and 2 more", or empty when nothing is. */
export function describeLow(items: readonly PantryItem[]): string {
  const names = items.map(item => item.name);
  return names.length > 0 ? `Running low on ${listOf(names, MOST_NAMED)}` : '';
}

/** An item can be short for an order without being low, so neither count stands in for the other. */
export function describeWarnings(low: number, short: number): string {
  if (low === 0) return `${pluralize('item', short, true)} will run short`;
  if (short === 0) return `${pluralize('item', low, true)} ${pluralize('is', low)} running low`;
  return `${low} running low, ${short} short for orders`;
}

/** "for Tuesday", or "from Tuesday" if later days add to the amount. Empty without a day. */
function describeWhenShort({ firstUnmet, upcoming }: Outlook, today: PlainDate): string {
  const dueAt = firstUnmet?.order.dueAt;
  if (!dueAt) return '';
  const day = dayOf(dueAt) < today ? today : dayOf(dueAt);
  const grows = dayOf(upcoming.at(-1)?.order.dueAt ?? dueAt) > day;
  return `${grows ? 'from' : 'for'} ${formatDayInSentence(day, today)}`;
}

/** "750 g short for Tuesday". */
export const describeShortfall = (outlook: Outlook, today: PlainDate, locale: string): string =>
  `${formatStock(outlook.short, outlook.item, locale)} short ${describeWhenShort(outlook, today)}`.trim();

/** "Only 500 g in stock", or null when the stock covers what is needed. */
export function describeTooLittle(
  { item, stock }: Pick<Outlook, 'item' | 'stock'>,
  needed: Decimal,
  locale: string,
): string | null {
  if (item.deletedAt || shortfall(needed, stock, item).isZero()) return null;
  return stock.isZero() ? 'None in stock' : `Only ${formatStock(stock, item, locale)} in stock`;
}
