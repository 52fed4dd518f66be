import { createSelector } from '@reduxjs/toolkit';
import { earningsAt, type Earning } from '../../shared/insights/earnings';
import { spanOf, spanToCompare, type Period } from '../../shared/insights/periods';
import { profitByOrder, profitByRecipe, type RecipeProfit } from '../../shared/insights/rankings';
import { expectedSale } from '../../shared/insights/sales';
import {
  salesIn,
  summarise,
  trendOf,
  type Summary,
  type TrendBar,
} from '../../shared/insights/summary';
import type { PlainDate } from '../../shared/records/fields';
import { dayOf, startOfDay } from '../../shared/time/days';
import { needsConfirming } from '../../shared/time/sessions';
import type { RootState } from '../state';
import { selectLive } from '../tables/views';
import { selectBusiness, selectCurrency } from './account';
import { selectPriceBook } from './costs';
import { selectActiveOrders } from './orders';
import { selectTimeZone, selectToday } from './phone';
import { selectRecipesByOrder, selectSuppliesByOrder } from './relations';
import { selectSales } from './revenue';
import { selectSessionReader } from './timer';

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

const selectMinutesByOrder = createSelector(
  [(state: RootState) => selectLive(state, 'timeSessions'), selectSessionReader],
  (sessions, read) => {
    const minutes = new Map<string, number>();
    sessions.forEach(saved => {
      const session = read(saved);
      if (needsConfirming(session)) return;
      minutes.set(session.orderId, (minutes.get(session.orderId) ?? 0) + session.minutes);
    });
    return minutes;
  },
);

export const selectEarningRule = createSelector(
  [
    selectBusiness,
    selectPriceBook,
    selectRecipesByOrder,
    selectSuppliesByOrder,
    selectMinutesByOrder,
  ],
  ({ currency, hourlyRate }, book, recipes, supplies, trackedMinutes) =>
    earningsAt({
      currency,
      hourlyRate,
      book,
      linesOf: orderId => ({ recipes: recipes.of(orderId), supplies: supplies.of(orderId) }),
      trackedMinutes,
    }),
);

export const selectReport = createSelector(
  [
    (_: RootState, period: Period) => period.kind,
    (_: RootState, period: Period) => period.start,
    selectSales,
    selectEarningRule,
    selectCurrency,
    selectToday,
    selectTimeZone,
  ],
  (kind, start, allSales, earningOf, currency, today): Report => {
    const period = { kind, start };
    const sales = salesIn(allSales, spanOf(period));
    const earnings = sales.map(earningOf);
    return {
      summary: summarise(earnings, currency),
      before: summarise(salesIn(allSales, spanToCompare(period, today)).map(earningOf), currency),
      trend: trendOf(sales, period, currency),
      byOrder: profitByOrder(earnings),
      byRecipe: profitByRecipe(earnings),
    };
  },
);

/** What the active orders that have a price will make, at today's costs. */
export const selectForecast = createSelector(
  [selectActiveOrders, selectEarningRule, selectCurrency],
  (orders, earningOf, currency): Forecast => {
    const priced = orders.filter(({ price }) => price !== null);
    const earnings = priced.map(order => earningOf(expectedSale(order, currency)));
    return {
      summary: summarise(earnings, currency),
      byOrder: profitByOrder(earnings),
      unpricedCount: orders.length - priced.length,
    };
  },
);

/** The days between which there is anything to see, today included. */
export const selectTradingDays = createSelector(
  [selectSales, selectToday, selectTimeZone],
  (sales, today): { first: PlainDate; last: PlainDate } => {
    let first = startOfDay(today);
    let last = first;
    sales.forEach(({ at }) => {
      if (at < first) first = at;
      if (at > last) last = at;
    });
    return { first: dayOf(first), last: dayOf(last) };
  },
);
