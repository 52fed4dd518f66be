import type { RecipeDetails } from '../../shared/forms/recipeForm';
import { nameForCopy } from '../../shared/recipes/library';
import { changedFields } from '../../shared/records/changedFields';
import type { Ingredient } from '../../shared/records/pantry';
import type { Recipe } from '../../shared/records/recipe';
import { selectLinesByRecipe, selectRecipes } from '../selectors/relations';
import { writeRecipeLines } from '../steps/recipeLines';
import { defineAction } from '../writing/defineAction';

interface CreatedRecipe {
  recipe: Recipe;
  /** New to the pantry, and each in need of a price. */
  added: Ingredient[];
}

export const createRecipe = defineAction(
  (draft, { lines, ...fields }: RecipeDetails, source: Recipe['source']): CreatedRecipe => {
    const recipe = draft.create('recipes', { ...fields, source });
    return { recipe, added: writeRecipeLines(draft, recipe.id, lines) };
  },
);

/** Saves what differs from the recipe as it was `opened`. A deleted recipe comes back. */
export const editRecipe = defineAction(
  (draft, recipeId: string, { lines, ...fields }: RecipeDetails, opened: RecipeDetails): void => {
    draft.update('recipes', recipeId, { ...changedFields(opened, fields), deletedAt: null });
    writeRecipeLines(draft, recipeId, lines, opened.lines);
  },
);

export const duplicateRecipe = defineAction((draft, recipeId: string): Recipe => {
  const { id, ...original } = draft.get('recipes', recipeId);
  const name = nameForCopy(original.name, selectRecipes(draft.state));
  const copy = draft.create('recipes', { ...original, name, deletedAt: null });
  const lines = selectLinesByRecipe(draft.state).of(id);
  lines.forEach(({ ingredientId, qty, unit }, position) =>
    draft.create('recipeLines', { recipeId: copy.id, ingredientId, qty, unit, position }),
  );
  return copy;
});

/** Its lines stay, so that the orders that use it keep their costs. */
export const deleteRecipe = defineAction((draft, recipeId: string): void =>
  draft.remove('recipes', recipeId),
);

export const restoreRecipe = defineAction((draft, recipeId: string): Recipe =>
  draft.update('recipes', recipeId, { deletedAt: null }),
);
