import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Decimal, Numeric } from '../../shared/numbers/decimal';
import { asPantryItem, isLowAt, type PantryItem } from '../../shared/pantry/items';
import { ledgerOf, stockLeft, type Ledgers } from '../../shared/pantry/ledger';
import {
  shortageFor,
  outlookOf,
  shoppingHorizon,
  type Claim,
  type Outlook,
  type Shortage,
} from '../../shared/pantry/outlook';
import type { Instant } from '../../shared/records/fields';
import { rememberPerObject } from '../../shared/remember';
import { laterThan } from '../../shared/time/days';
import type { RootState } from '../state';
import { selectRecord } from '../tables/views';
import { selectClaims } from './claims';
import { selectOrderNeeds } from './costs';
import { selectLedger, selectLedgers } from './ledgers';
import { selectOrder } from './orders';
import { selectTimeZone, selectToday } from './phone';
import { selectIngredients, selectSupplies } from './relations';

/** Finds an archived item too. */
export function selectPantryItem(state: RootState, itemId: string): PantryItem | undefined {
  const record =
    selectRecord(state, 'ingredients', itemId) ?? selectRecord(state, 'supplies', itemId);
  return record && asPantryItem(record);
}

/** Ingredients and then supplies, each by name. */
export const selectPantryItems = createSelector(
  [selectIngredients, selectSupplies],
  (ingredients, supplies): readonly PantryItem[] => [...ingredients, ...supplies].map(asPantryItem),
);

/** Today's stock, in the item's base unit. */
export const selectStock = (state: RootState, itemId: string): Decimal =>
  stockLeft(selectLedger(state, itemId));

/** The time for a new stock event: `now`, or just after the latest that any of these items has. */
export const selectNextEventTime = (
  state: RootState,
  itemIds: readonly string[],
  now: Instant,
): Instant =>
  itemIds.reduce((time, id) => laterThan(selectLedger(state, id).events.at(-1)?.at, time), now);

const lastOutlookOf = rememberPerObject<PantryItem, typeof outlookOf>(() => lruMemoize(outlookOf));

const rememberedOutlook = (
  item: PantryItem,
  ledgers: Ledgers,
  claims: ReadonlyMap<string, readonly Claim[]>,
  horizon: Instant,
): Outlook =>
  lastOutlookOf(item)(
    item,
    stockLeft(ledgerOf(ledgers, item.id)),
    horizon,
    ...(claims.get(item.id) ?? []),
  );

export const selectShoppingDays = (state: RootState): number => state.preferences.shoppingDays;

const selectHorizon = createSelector(
  [selectToday, selectShoppingDays, selectTimeZone],
  (today, days) => shoppingHorizon(today, days),
);

/** One for each item in the pantry, and the same object for as long as nothing in it changes. */
export const selectOutlooks = createSelector(
  [selectPantryItems, selectLedgers, selectClaims, selectHorizon],
  (items, ledgers, claims, horizon): readonly Outlook[] =>
    items.map(item => rememberedOutlook(item, ledgers, claims, horizon)),
);

export function selectOutlook(state: RootState, itemId: string): Outlook | undefined {
  const item = selectPantryItem(state, itemId);
  return (
    item && rememberedOutlook(item, selectLedgers(state), selectClaims(state), selectHorizon(state))
  );
}

const isLow = weakMapMemoize(isLowAt);

/** The tab's badge reads this after every save, so it leaves the orders out of it. */
export const selectLowItems = createSelector(
  [selectPantryItems, selectLedgers],
  (items, ledgers): readonly PantryItem[] =>
    items.filter(item => isLow(stockLeft(ledgerOf(ledgers, item.id)), item)),
);

export const selectLowCount = (state: RootState): number => selectLowItems(state).length;

/** What the pantry lacks for an order, confirmed or not yet, once those due by then have theirs. */
export const selectOrderShortages = createSelector(
  [selectOrderNeeds, selectOutlooks, selectOrder],
  (needs, outlooks, order): readonly Shortage[] =>
    needs.flatMap(need => {
      const outlook = outlooks.find(({ item }) => item.id === need.itemId);
      if (!outlook || !order) return [];
      const qty = shortageFor(outlook, order, need.qty);
      return qty.isZero() ? [] : [{ item: outlook.item, qty }];
    }),
);

/** The items that would be low if these amounts were taken from the stock. */
export const selectLeftLow = (
  state: RootState,
  used: readonly { itemId: string; qty: Numeric }[],
): PantryItem[] =>
  used.flatMap(({ itemId, qty }) => {
    const item = selectPantryItem(state, itemId);
    const left = selectStock(state, itemId).minus(qty);
    return item && !item.deletedAt && isLowAt(left, item) ? [item] : [];
  });
