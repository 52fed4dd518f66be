import { listOf } from '../text';
import { formatStock } from './amounts';
import type { PantryItem } from './items';
import type { Shortage } from './outlook';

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
