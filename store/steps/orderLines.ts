import isEqual from 'fast-deep-equal';
import type { OrderDetails } from '../../shared/orders/details';
import { Draft } from '../writing/draft';

type Lines = Pick<OrderDetails, 'recipes' | 'supplies'>;
type Entry = Lines[keyof Lines][number];

const NO_LINES: Lines = { recipes: [], supplies: [] };

/** Writes only the lines that differ from `before`, so that another phone's changes stay. */
export function writeOrderLines(
  draft: Draft,
  orderId: string,
  lines: Lines,
  before = NO_LINES,
): void {
  const write = (table: 'orderRecipes' | 'orderSupplies', now: Entry[], was: Entry[]): void => {
    for (const { lineId } of was) {
      if (lineId && !now.some(entry => entry.lineId === lineId)) draft.remove(table, lineId);
    }
    let position = -1;
    for (const entry of now) {
      const { lineId, ...fields } = entry;
      position = lineId ? draft.get(table, lineId).position : position + 1;
      if (was.some(other => isEqual(other, entry))) continue;
      draft.create(table, { ...fields, id: lineId ?? undefined, orderId, position });
    }
  };
  write('orderRecipes', lines.recipes, before.recipes);
  write('orderSupplies', lines.supplies, before.supplies);
}
