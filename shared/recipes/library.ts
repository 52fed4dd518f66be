import pluralize from 'pluralize';
import { LIMITS } from '../limits';
import { titleOf } from '../orders/details';
import { isOpen } from '../orders/status';
import { findNamesake } from '../pantry/itemRules';
import type { Order } from '../records/order';
import type { Recipe } from '../records/recipe';
import { listOf } from '../text';

const MOST_NAMED = 4;
const COPY_MARK = / \(copy(?: \d+)?\)$/;
const HALF_AN_EMOJI = /[\uD800-\uDBFF]$/;

/** "Sponge (copy)", then "Sponge (copy 2)". */
export function nameForCopy(name: string, library: readonly Recipe[]): string {
  for (let count = 1; ; count++) {
    const mark = count === 1 ? ' (copy)' : ` (copy ${count})`;
    const stem = name.replace(COPY_MARK, '').slice(0, LIMITS.nameLength - mark.length);
    const copy = stem.replace(HALF_AN_EMOJI, '') + mark;
    if (!findNamesake(copy, library)) return copy;
  }
}

/** What the baker is told before deleting a recipe, given the orders that use it. */
export function describeRecipeDeletion(orders: readonly Order[]): string {
  if (orders.length === 0) return 'No order uses it.';
  const open = orders.filter(({ status }) => isOpen(status)).map(titleOf);
  const pastCount = orders.length - open.length;
  const users = [
    open.length > 0 && `the ${pluralize('open order', open.length)} ${listOf(open, MOST_NAMED)}`,
    pastCount > 0 && pluralize('past order', pastCount, true),
  ].filter(Boolean);
  return `It is used in ${users.join(', and in ')}. It stays in those costs, but leaves your library.`;
}
