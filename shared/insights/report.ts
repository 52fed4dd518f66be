import type { PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import { earningOf, type CostSources, type Earning } from './earnings';
import { spanOf, spanToCompare, type Period } from './periods';
import { profitByOrder, profitByRecipe, type RecipeProfit } from './rankings';
import { expectedSale, type Sale } from './sales';
import { salesIn, summarise, trendOf, type Summary, type TrendBar } from './summary';

export interface Report {
  summary: Summary;
  /** Over `spanToCompare`. */
  before: Summary;
  trend: readonly TrendBar[];
  byOrder: readonly Earning[];
  byRecipe: readonly RecipeProfit[];
}

interface Forecast extends Pick<Report, 'summary' | 'byOrder'> {
  unpricedCount: number;
}

export function reportOn(
  period: Period,
  allSales: readonly Sale[],
  sources: CostSources,
  today: PlainDate,
): Report {
  const { currency } = sources;
  const earningsOf = (sales: readonly Sale[]): Earning[] =>
    sales.map(sale => earningOf(sale, sources));
  const sales = salesIn(allSales, spanOf(period));
  const earnings = earningsOf(sales);
  return {
    summary: summarise(earnings, currency),
    before: summarise(earningsOf(salesIn(allSales, spanToCompare(period, today))), currency),
    trend: trendOf(sales, period, currency),
    byOrder: profitByOrder(earnings),
    byRecipe: profitByRecipe(earnings, currency),
  };
}

/** What the active orders that have a price will make, at today's costs. */
export function forecastOf(activeOrders: readonly Order[], sources: CostSources): Forecast {
  const priced = activeOrders.filter(({ price }) => price !== null);
  const earnings = priced.map(order => earningOf(expectedSale(order, sources.currency), sources));
  return {
    summary: summarise(earnings, sources.currency),
    byOrder: profitByOrder(earnings),
    unpricedCount: activeOrders.length - priced.length,
  };
}
