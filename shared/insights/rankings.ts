import { minorUnitsOf } from '../money/minorUnits';
import type { Earning } from './earnings';

/** The rows for profit that belongs to no recipe. */
type Unclaimed = 'noRecipe' | 'cancelled';
export type OrderList = 'orders' | 'incomplete' | Unclaimed;

interface Ranked {
  /** In minor units. */
  profit: number;
}

export interface RecipeProfit extends Ranked {
  /** A recipe's id, or one of `Unclaimed`. */
  key: string;
  isComplete: boolean;
}

export const UNCLAIMED_NAMES: Record<Unclaimed, string> = {
  noRecipe: 'No recipe',
  cancelled: 'Cancellations',
};

export const isUnclaimed = (key: string): key is Unclaimed => key in UNCLAIMED_NAMES;

function unclaimedAs({ sale, costs }: Earning): Unclaimed | null {
  if (sale.order.status === 'cancelled') return 'cancelled';
  return costs.recipeCosts.length === 0 ? 'noRecipe' : null;
}

const bestFirst = (a: Ranked, b: Ranked): number => b.profit - a.profit;

export const profitByOrder = (earnings: readonly Earning[]): Earning[] =>
  earnings.slice().sort(bestFirst);

export function ordersOn(list: OrderList, earnings: readonly Earning[]): readonly Earning[] {
  if (list === 'orders') return earnings;
  return earnings.filter(earning =>
    list === 'incomplete' ? !earning.costs.isComplete : unclaimedAs(earning) === list,
  );
}

/** The top of a ranking, then its worst losses, which would otherwise be out of sight. */
export function bestAndWorst<Row extends Ranked>(ranked: readonly Row[], count: number): Row[] {
  const worst = ranked.slice(Math.max(count, ranked.length - count));
  return [...ranked.slice(0, count), ...worst.filter(({ profit }) => profit < 0)];
}

/**
 * A recipe's part of an order's profit follows its part of the recipes' cost. Recipes that all
 * cost nothing take even parts. Rounding the running share makes the parts add up to the whole.
 */
export function profitByRecipe(earnings: readonly Earning[], currency: string): RecipeProfit[] {
  const { count } = minorUnitsOf(currency);
  const profits = new Map<string, RecipeProfit>();
  function add(key: string, profit: number, isComplete: boolean): void {
    let total = profits.get(key);
    if (!total) profits.set(key, (total = { key, profit: 0, isComplete }));
    total.profit += profit;
    total.isComplete &&= isComplete;
  }

  earnings.forEach(earning => {
    const { profit } = earning;
    const { recipeCosts, isComplete } = earning.costs;
    const unclaimed = unclaimedAs(earning);
    if (unclaimed) return add(unclaimed, profit, isComplete);

    const wholeCost = recipeCosts.reduce((total, { cost }) => total + count(cost), 0);
    let weight = 0;
    let shared = 0;
    recipeCosts.forEach(({ recipeId, cost }) => {
      weight += wholeCost > 0 ? count(cost) : 1;
      const share = Math.round((profit * weight) / (wholeCost || recipeCosts.length)) - shared;
      shared += share;
      add(recipeId, share, isComplete);
    });
  });
  return [...profits.values()].sort(bestFirst);
}
