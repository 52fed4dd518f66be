import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { gather } from '../../shared/gather';
import { stockNeeds, type OrderLines } from '../../shared/orders/materials';
import type { Claim } from '../../shared/pantry/outlook';
import type { RecipeCost } from '../../shared/recipes/cost';
import type { Order } from '../../shared/records/order';
import { selectPriceBook } from './costs';
import { selectActiveOrders } from './orders';
import { selectRecipesByOrder, selectSuppliesByOrder } from './relations';

/** Takes its own recipes' costs and not the price book, which is new after any pantry edit. */
const claimsOf = weakMapMemoize(
  (
    order: Order,
    recipes: OrderLines['recipes'],
    supplies: OrderLines['supplies'],
    ...costs: (RecipeCost | undefined)[]
  ): Claim[] => {
    const recipeCost = (id: string): RecipeCost | undefined =>
      costs[recipes.findIndex(line => line.recipeId === id)];
    const needs = stockNeeds({ recipes, supplies }, { recipeCost });
    return needs.map(({ itemId, qty }) => ({ order, itemId, qty }));
  },
);

/** By item, soonest due first. Each is the same object until its order or a recipe in it changes. */
export const selectClaims = createSelector(
  [selectActiveOrders, selectPriceBook, selectRecipesByOrder, selectSuppliesByOrder],
  (orders, book, recipes, supplies): ReadonlyMap<string, readonly Claim[]> => {
    const claims = orders.flatMap(order => {
      const lines = recipes.of(order.id);
      const costs = lines.map(line => book.recipeCost(line.recipeId));
      return claimsOf(order, lines, supplies.of(order.id), ...costs);
    });
    return gather(claims, claim => claim.itemId);
  },
);
