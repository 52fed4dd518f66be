import { createSelector } from '@reduxjs/toolkit';
import { recipeDetailsOf, type RecipeDetails } from '../../shared/forms/recipeForm';
import { stockNeeds } from '../../shared/orders/materials';
import { describeTooLittle } from '../../shared/pantry/warnings';
import type { Pantry } from '../../shared/recipes/plan';
import type { DecimalText } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import type { Recipe } from '../../shared/records/recipe';
import { searchFor } from '../../shared/text';
import type { RootState } from '../state';
import { findIn } from '../tables/table';
import { selectPriceBook } from './costs';
import { selectOrders } from './orders';
import { selectLocale } from './phone';
import {
  foldedName,
  selectIngredients,
  selectLinesByRecipe,
  selectRecipes,
  selectRecipesByOrder,
} from './relations';
import { selectPantryItem, selectStock } from './stock';

export const selectRecipePantry = createSelector(
  [selectIngredients, (state: RootState) => state.tables.ingredients],
  (ingredients, table): Pantry => ({ ingredients, find: id => findIn(table, id) }),
);

const selectSearchTexts = createSelector(
  [selectRecipes, selectLinesByRecipe, selectRecipePantry],
  (recipes, lines, pantry) =>
    recipes.map(recipe => {
      const used = lines.of(recipe.id).flatMap(line => pantry.find(line.ingredientId) ?? []);
      return { recipe, text: [recipe, ...used].map(foldedName).join(' ') };
    }),
);

/** Those whose name fits come first, then those found by an ingredient. */
export const selectFoundRecipes = createSelector(
  [selectSearchTexts, (_: RootState, query: string) => query],
  (texts, query): readonly Recipe[] => {
    const fits = searchFor(query);
    const found = texts.filter(({ text }) => fits(text)).map(({ recipe }) => recipe);
    const isNamed = (recipe: Recipe): boolean => fits(foldedName(recipe));
    return [...found.filter(isNamed), ...found.filter(recipe => !isNamed(recipe))];
  },
);

/** Not memoised: ask once, when the baker acts. */
export function selectOrdersUsing(state: RootState, recipeId: string): Order[] {
  const lines = selectRecipesByOrder(state);
  return selectOrders(state).filter(({ id }) =>
    lines.of(id).some(line => line.recipeId === recipeId),
  );
}

const selectRecipeNeeds = createSelector(
  [
    selectPriceBook,
    (_: RootState, recipeId: string) => recipeId,
    (_: RootState, __: string, scale: DecimalText) => scale,
  ],
  (book, recipeId, scale) => stockNeeds({ recipes: [{ recipeId, scale }], supplies: [] }, book),
);

/** "Only 500 g in stock", by the id of each ingredient that would run out at that scale. */
export function selectStockWarnings(
  state: RootState,
  recipeId: string,
  scale: DecimalText,
): Record<string, string> {
  const warnings: Record<string, string> = {};
  for (const { itemId, qty } of selectRecipeNeeds(state, recipeId, scale)) {
    const item = selectPantryItem(state, itemId);
    const stock = selectStock(state, itemId);
    const warning = item && describeTooLittle({ item, stock }, qty, selectLocale(state));
    if (warning) warnings[itemId] = warning;
  }
  return warnings;
}

/** Not memoised: ask once, when the editor opens. */
export function selectRecipeDetails(state: RootState, recipeId: string): RecipeDetails | undefined {
  const recipe = findIn(state.tables.recipes, recipeId);
  return recipe && recipeDetailsOf(recipe, selectLinesByRecipe(state).of(recipeId));
}
