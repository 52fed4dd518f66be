import { z } from 'zod';
import { LIMITS } from '../limits';
import { formatNumber } from '../numbers/formatNumber';
import { newEntry, type LineEntry } from '../recipes/plan';
import * as field from '../records/fields';
import type { Recipe, RecipeLine } from '../records/recipe';
import { typedQuantity, typedText } from './typed';

export interface RecipeValues {
  name: string;
  yieldServings: string;
  method: string;
  lines: LineEntry[];
}

export interface RecipeDetails extends Pick<Recipe, 'name' | 'yieldServings' | 'method'> {
  lines: LineEntry[];
}

export const recipeForm = (locale: string): z.ZodType<RecipeDetails, RecipeValues> =>
  z.object({
    name: typedText(field.name),
    yieldServings: z
      .string()
      .regex(/\S/, 'Enter how many one batch serves')
      .pipe(typedQuantity(locale)),
    method: typedText(field.longText),
    lines: z.array(z.custom<LineEntry>()),
  });

const entryOf = ({ id, ingredientId, qty, unit }: RecipeLine): LineEntry => ({
  ...newEntry(ingredientId, unit),
  lineId: id,
  qty,
});

export const recipeDetailsOf = (
  { name, yieldServings, method }: Recipe,
  lines: readonly RecipeLine[],
): RecipeDetails => ({ name, yieldServings, method, lines: lines.map(entryOf) });

export const recipeValues = (details: Partial<RecipeDetails> = {}): RecipeValues => ({
  name: details.name ?? '',
  yieldServings: details.yieldServings?.toString() ?? '',
  method: details.method ?? '',
  lines: details.lines ?? [],
});

export const describePasteLength = (text: string, locale: string): string =>
  `${formatNumber(text.length, locale)} of ${formatNumber(LIMITS.recipeTextLength, locale)} characters`;

/** Why pasted text can't be sent to be read, or null. It is never cut short. */
export function pasteRefusal(text: string, locale: string): string | null {
  if (!text.trim()) return 'Paste or type a recipe first';
  return text.length > LIMITS.recipeTextLength
    ? `Too long: ${describePasteLength(text, locale)}. Keep just the recipe.`
    : null;
}
