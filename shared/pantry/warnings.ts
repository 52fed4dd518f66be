import type { PlainDate } from '../records/fields';
import { listOf } from '../text';
import { dayOf, daysBetween } from '../time/days';
import { formatNearDay } from '../time/wording';
import { formatStock } from './amounts';
import type { PantryItem } from './items';
import type { Outlook, Shortage } from './outlook';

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

/** "750 g short for Tuesday", or empty while the stock covers every active order. */
export function describeShortfall(
  { item, short, firstUnmet }: Outlook,
  today: PlainDate,
  locale: string,
): string {
  if (!firstUnmet) return '';
  const amount = `${formatStock(short, item, locale)} short`;
  if (!firstUnmet.order.dueAt) return amount;
  const day = dayOf(firstUnmet.order.dueAt);
  if (day < today) return `${amount} now`;
  const when = formatNearDay(day, today);
  return `${amount} for ${daysBetween(today, day) <= 1 ? when.toLowerCase() : when}`;
}
