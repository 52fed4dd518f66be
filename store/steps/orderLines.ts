import type { OrderDetails } from '../../shared/orders/details';
import { Draft } from '../writing/draft';
import { writeLines } from './lines';

type Lines = Pick<OrderDetails, 'recipes' | 'supplies'>;

const NO_LINES: Lines = { recipes: [], supplies: [] };

export function writeOrderLines(
  draft: Draft,
  orderId: string,
  lines: Lines,
  opened = NO_LINES,
): void {
  writeLines(
    draft,
    'orderRecipes',
    { entries: lines.recipes, opened: opened.recipes },
    ({ recipeId, scale }, position) => ({ orderId, recipeId, scale, position }),
  );
  writeLines(
    draft,
    'orderSupplies',
    { entries: lines.supplies, opened: opened.supplies },
    ({ supplyId, qty }, position) => ({ orderId, supplyId, qty, position }),
  );
}
