import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { stockNeeds, type OrderLines, type PriceBook } from '../../shared/orders/materials';
import { priceOnBasis, type Pricing, type PricingBasis } from '../../shared/orders/pricing';
import { addUpRecipe, costLine, type CostedLine } from '../../shared/recipes/cost';
import type { Recipe, RecipeLine } from '../../shared/records/recipe';
import type { TimeSession } from '../../shared/records/time';
import { remember } from '../../shared/remember';
import { trackedMinutes } from '../../shared/time/sessions';
import type { RootState } from '../state';
import { findIn } from '../tables/table';
import { selectBusiness } from './account';
import { selectDelivery, selectOrder } from './orders';
import {
  selectLinesByRecipe,
  selectRecipesByOrder,
  selectSessionsByOrder,
  selectSuppliesByOrder,
} from './relations';
import { selectSessionReader } from './timer';

const costSavedLine = weakMapMemoize(costLine<RecipeLine>);
const addUpSaved = weakMapMemoize((recipe: Recipe, ...lines: CostedLine[]) =>
  addUpRecipe(lines, recipe.yieldServings),
);

/** Costs each recipe when first asked, and again only after it or one of its ingredients changes. */
export const selectPriceBook = createSelector(
  [
    (state: RootState) => state.tables.ingredients,
    (state: RootState) => state.tables.supplies,
    (state: RootState) => state.tables.recipes,
    selectLinesByRecipe,
  ],
  (ingredients, supplies, recipes, lines): PriceBook => ({
    recipeCost: remember(recipeId => {
      const recipe = findIn(recipes, recipeId);
      const costed = lines
        .of(recipeId)
        .map(line => costSavedLine(line, findIn(ingredients, line.ingredientId)));
      return recipe && addUpSaved(recipe, ...costed);
    }),
    supply: supplyId => findIn(supplies, supplyId),
  }),
);

export const selectOrderLines = createSelector(
  [
    (state: RootState, orderId: string) => selectRecipesByOrder(state).of(orderId),
    (state: RootState, orderId: string) => selectSuppliesByOrder(state).of(orderId),
  ],
  (recipes, supplies) => ({ recipes, supplies }) satisfies OrderLines,
);

export const selectOrderNeeds = createSelector([selectOrderLines, selectPriceBook], stockNeeds);

export const selectOrderSessions = createSelector(
  [
    (state: RootState, orderId: string) => selectSessionsByOrder(state).of(orderId),
    selectSessionReader,
  ],
  (sessions, read): readonly TimeSession[] => sessions.map(read),
);

export const selectTrackedMinutes = (state: RootState, orderId: string): number =>
  trackedMinutes(selectOrderSessions(state, orderId));

export const selectPricingBasis = createSelector(
  [selectPriceBook, selectBusiness, selectDelivery, selectTrackedMinutes],
  (book, business, delivery, minutes): PricingBasis => ({
    book,
    business,
    delivery,
    trackedMinutes: minutes,
  }),
);

/** At today's prices until it is delivered, and at the frozen ones after. */
export const selectOrderPricing = createSelector(
  [selectOrder, selectOrderLines, selectPricingBasis],
  (order, lines, basis): Pricing | undefined => order && priceOnBasis(order, lines, basis),
);
