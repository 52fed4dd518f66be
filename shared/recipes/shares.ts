import { roundTogether } from '../money/roundTogether';
import type { Decimal, Numeric } from '../numbers/decimal';
import type { Ingredient } from '../records/pantry';
import type { RecipeCost } from './cost';

export interface CostShare {
  ingredient: Ingredient;
  amount: Decimal;
}

/** What each ingredient adds to a batch over all of its lines, the dearest first. */
export function costShares({ lines }: RecipeCost): CostShare[] {
  const shares = new Map<Ingredient, Decimal>();
  for (const { ingredient, cost } of lines) {
    if (ingredient && cost?.gt(0)) shares.set(ingredient, cost.plus(shares.get(ingredient) ?? 0));
  }
  return Array.from(shares, ([ingredient, amount]) => ({ ingredient, amount })).sort((a, b) =>
    b.amount.comparedTo(a.amount),
  );
}

/** The same at a scale, each with its percentage, and rounded so that they add up to the cost. */
export function sharesAtScale(
  cost: RecipeCost,
  scale: Numeric,
  currency: string,
): (CostShare & { percent: Decimal })[] {
  const scaled = costShares(cost).map(({ ingredient, amount }) => ({
    ingredient,
    amount: amount.times(scale),
    percent: amount.times(100).div(cost.batch),
  }));
  return roundTogether(scaled, currency);
}
