import { sum, type Decimal } from '../numbers/decimal';
import { inUnitOf } from '../pantry/units';
import type { Ingredient } from '../records/pantry';
import type { RecipeLine } from '../records/recipe';

type LineAmount = Pick<RecipeLine, 'ingredientId' | 'qty' | 'unit'>;

/** Why a line's cost is missing. `notSynced` is an ingredient that has not reached this phone. */
export type LineGap = 'needsPrice' | 'unitMismatch' | 'notSynced';

export interface CostedLine<Line extends LineAmount = RecipeLine> {
  line: Line;
  ingredient: Ingredient | undefined;
  /** In the ingredient's own unit; null when it cannot be converted. */
  amount: Decimal | null;
  /** Null, never zero, when there is a gap. */
  cost: Decimal | null;
  gap: LineGap | null;
}

export interface RecipeCost<Line extends LineAmount = RecipeLine> {
  lines: CostedLine<Line>[];
  batch: Decimal;
  serving: Decimal;
  isComplete: boolean;
}

export function costLine<Line extends LineAmount>(
  line: Line,
  ingredient: Ingredient | undefined,
): CostedLine<Line> {
  if (!ingredient) return { line, ingredient, amount: null, cost: null, gap: 'notSynced' };
  const amount = inUnitOf(ingredient, line.qty, line.unit);
  if (!amount) return { line, ingredient, amount, cost: null, gap: 'unitMismatch' };
  if (ingredient.needsPrice) return { line, ingredient, amount, cost: null, gap: 'needsPrice' };
  const cost = amount.times(ingredient.packPrice).div(ingredient.packSize);
  return { line, ingredient, amount, cost, gap: null };
}

export function addUpRecipe<Line extends LineAmount>(
  lines: CostedLine<Line>[],
  yieldServings: number,
): RecipeCost<Line> {
  const batch = sum(lines.map(({ cost }) => cost ?? 0));
  const isComplete = lines.every(({ gap }) => !gap);
  return { lines, batch, serving: batch.div(yieldServings), isComplete };
}

export function costRecipe<Line extends LineAmount>(
  recipeLines: readonly Line[],
  yieldServings: number,
  findIngredient: (id: string) => Ingredient | undefined,
): RecipeCost<Line> {
  const lines = recipeLines.map(line => costLine(line, findIngredient(line.ingredientId)));
  return addUpRecipe(lines, yieldServings);
}
