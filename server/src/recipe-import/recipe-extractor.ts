import type { ExtractedRecipe } from '../../../shared/contract';

/** Finds the recipe in pasted text. Text with no recipe in it gives no lines. */
export type RecipeExtractor = (paste: string) => ExtractedRecipe | Promise<ExtractedRecipe>;

export const RECIPE_EXTRACTOR = Symbol('recipe extractor');
