import { createSelector } from '@reduxjs/toolkit';
import { sum, ZERO } from '../../shared/numbers/decimal';
import { nameRefusal, unitRefusal } from '../../shared/pantry/itemRules';
import type { Outlook } from '../../shared/pantry/outlook';
import type { ItemUses } from '../../shared/pantry/priceImpact';
import type { BaseUnit } from '../../shared/records/pantry';
import type { RootState } from '../state';
import { selectOrderNeeds, selectOrderPricing, selectPriceBook } from './costs';
import { selectActiveOrders, selectOpenOrders } from './orders';
import { selectLinesByIngredient, selectRecipes } from './relations';
import { selectOutlooks, selectPantryItem, selectPantryItems, selectStock } from './stock';

export const selectUnpriced = createSelector([selectPantryItems], items =>
  items.filter(item => item.needsPrice),
);

/** The items that active orders will exhaust, the first to run out first. */
export const selectShortOutlooks = createSelector(
  [selectOutlooks, selectActiveOrders],
  (outlooks, orders): readonly Outlook[] => {
    const short = outlooks.filter(outlook => outlook.firstUnmet);
    return orders.flatMap(({ id }) =>
      short.filter(({ firstUnmet }) => firstUnmet?.order.id === id),
    );
  },
);

export const selectRecipesUsing = createSelector(
  [
    (state: RootState, itemId: string) => selectLinesByIngredient(state).of(itemId),
    selectRecipes,
    selectPriceBook,
  ],
  (lines, recipes, book): ItemUses['recipes'] => {
    const ownLines = new Set(lines);
    const recipeIds = new Set(lines.map(line => line.recipeId));
    return recipes.flatMap(recipe => {
      const cost = recipeIds.has(recipe.id) && book.recipeCost(recipe.id);
      if (!cost) return [];
      const used = cost.lines.filter(({ line }) => ownLines.has(line));
      return { recipe, qty: sum(used.map(({ amount }) => amount ?? ZERO)), batchCost: cost.batch };
    });
  },
);

/** Not memoised: ask once, when a form opens or the baker acts. */
export const selectItemUses = (state: RootState, itemId: string): ItemUses => ({
  recipes: selectRecipesUsing(state, itemId),
  openOrders: selectOpenOrders(state).flatMap(order => {
    const need = selectOrderNeeds(state, order.id).find(needed => needed.itemId === itemId);
    const pricing = need && selectOrderPricing(state, order.id);
    return need && pricing ? { order, qty: need.qty, pricing } : [];
  }),
});

export const selectNameRefusal = (state: RootState, name: string, itemId = ''): string | null =>
  nameRefusal(name, selectPantryItems(state), selectPantryItem(state, itemId));

export function selectUnitRefusal(state: RootState, unit: BaseUnit, itemId = ''): string | null {
  const item = selectPantryItem(state, itemId);
  if (!item || item.unit === unit) return null;
  return unitRefusal(item, selectStock(state, itemId), selectRecipesUsing(state, itemId));
}
