import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { gather } from '../../shared/gather';
import { shoppingLinesFor, shoppingListOf } from '../../shared/pantry/shopping';
import type { Order } from '../../shared/records/order';
import { compareText } from '../../shared/text';
import { startOfDay } from '../../shared/time/days';
import type { RootState } from '../state';
import { selectLive } from '../tables/views';
import { correctedTime, selectToday } from './phone';
import { selectOutlooks } from './stock';

const selectTodaysTicks = createSelector(
  [
    (state: RootState) => selectLive(state, 'shoppingTicks'),
    (state: RootState) => correctedTime(state, Date.parse(startOfDay(selectToday(state)))),
  ],
  (ticks, midnight) => {
    const todays = ticks
      .filter(tick => tick.tickedAt >= midnight)
      .sort((a, b) => compareText(a.tickedAt, b.tickedAt));
    return gather(todays, tick => tick.itemId);
  },
);

const rememberedLines = weakMapMemoize(shoppingLinesFor);

export const selectShoppingList = createSelector(
  [selectOutlooks, selectTodaysTicks],
  (outlooks, ticks) =>
    shoppingListOf(
      outlooks.flatMap(outlook => rememberedLines(outlook, ...(ticks.get(outlook.item.id) ?? []))),
    ),
);

/** The soonest order that the pantry does not cover and that is due too late for the list. */
export const selectOrderBeyondList = createSelector(
  [selectOutlooks],
  (outlooks): Order | undefined =>
    outlooks
      .flatMap(({ demands, upcoming, firstUnmet }) => {
        if (!firstUnmet) return [];
        return (upcoming.includes(firstUnmet) ? demands[upcoming.length] : firstUnmet)?.order ?? [];
      })
      .sort((a, b) => compareText(a.dueAt ?? '', b.dueAt ?? ''))
      .find(({ dueAt }) => dueAt),
);
