import { createSelector } from '@reduxjs/toolkit';
import type { CostSources } from '../../shared/insights/earnings';
import type { Period } from '../../shared/insights/periods';
import { forecastOf, reportOn } from '../../shared/insights/report';
import { tradingDays } from '../../shared/insights/sales';
import { trackedMinutes } from '../../shared/time/sessions';
import type { RootState } from '../state';
import { selectBusiness } from './account';
import { selectPriceBook } from './costs';
import { selectActiveOrders } from './orders';
import { selectTimeZone, selectToday } from './phone';
import { selectRecipesByOrder, selectSessionsByOrder, selectSuppliesByOrder } from './relations';
import { selectSales } from './revenue';
import { selectSessionReader } from './timer';

export const selectCostSources = createSelector(
  [
    selectBusiness,
    selectPriceBook,
    selectRecipesByOrder,
    selectSuppliesByOrder,
    selectSessionsByOrder,
    selectSessionReader,
  ],
  ({ currency, hourlyRate }, book, recipes, supplies, sessions, readSession): CostSources => ({
    currency,
    hourlyRate,
    book,
    linesOf: orderId => ({ recipes: recipes.of(orderId), supplies: supplies.of(orderId) }),
    minutesTrackedOn: orderId => trackedMinutes(sessions.of(orderId).map(readSession)),
  }),
);

export const selectReport = createSelector(
  [
    (_: RootState, period: Period) => period.kind,
    (_: RootState, period: Period) => period.start,
    selectSales,
    selectCostSources,
    selectToday,
    selectTimeZone,
  ],
  (kind, start, sales, sources, today) => reportOn({ kind, start }, sales, sources, today),
);

export const selectForecast = createSelector([selectActiveOrders, selectCostSources], forecastOf);

export const selectTradingDays = createSelector(
  [selectSales, selectToday, selectTimeZone],
  tradingDays,
);
