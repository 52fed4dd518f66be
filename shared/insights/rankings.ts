import type { Earning } from './earnings';

/** Where the profit goes that no recipe can claim. */
export type Unclaimed = 'noRecipe' | 'cancelled';
export type OrderList = 'orders' | 'incomplete' | Unclaimed;

export interface RecipeProfit {
  /** A recipe's id, or one of `Unclaimed`. */
  key: string;
  /** In minor units. */
  profit: number;
}

export const isUnclaimed = (key: string): key is Unclaimed =>
  key === 'noRecipe' || key === 'cancelled';

function unclaimedAs({ sale, byRecipe }: Earning): Unclaimed | null {
  if (sale.order.status === 'cancelled') return 'cancelled';
  return byRecipe.length === 0 ? 'noRecipe' : null;
}

/** The most profitable first. */
export function profitByOrder(earnings: readonly Earning[], list: OrderList = 'orders'): Earning[] {
  const belongs = (earning: Earning): boolean =>
    list === 'incomplete' ? !earning.isComplete : unclaimedAs(earning) === list;
  const listed = list === 'orders' ? earnings.slice() : earnings.filter(belongs);
  return listed.sort((a, b) => b.profit - a.profit);
}

/** The best few of orders ranked by profit, then the worst losses, which would be out of sight. */
export function bestAndWorst(ranked: readonly Earning[], count: number): Earning[] {
  const worst = ranked.slice(Math.max(count, ranked.length - count));
  return [...ranked.slice(0, count), ...worst.filter(({ profit }) => profit < 0)];
}

/**
 * Each order's profit is shared among its recipes in proportion to their cost, or equally if none
 * cost anything. Rounding the running share makes the parts add up to the whole.
 */
export function profitByRecipe(earnings: readonly Earning[]): RecipeProfit[] {
  const profits = new Map<string, RecipeProfit>();
  function add(key: string, profit: number): void {
    const known = profits.get(key);
    if (known) known.profit += profit;
    else profits.set(key, { key, profit });
  }

  earnings.forEach(earning => {
    const { byRecipe, profit } = earning;
    const unclaimed = unclaimedAs(earning);
    if (unclaimed) return add(unclaimed, profit);

    const wholeCost = byRecipe.reduce((total, { cost }) => total + Number(cost), 0);
    let weight = 0;
    let shared = 0;
    byRecipe.forEach(({ recipeId, cost }) => {
      weight += wholeCost > 0 ? Number(cost) : 1;
      const share = Math.round((profit * weight) / (wholeCost || byRecipe.length)) - shared;
      shared += share;
      add(recipeId, share);
    });
  });
  return [...profits.values()].sort((a, b) => b.profit - a.profit);
}
