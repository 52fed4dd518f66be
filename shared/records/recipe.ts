import { z } from 'zod';
import * as field from './fields';
import { UNITS } from './pantry';

export const recipeSchema = z.object({
  ...field.owned,
  name: field.name,
  yieldServings: field.wholeNumber(1),
  method: field.longText.default(''),
  source: z.enum(['manual', 'ai']).default('manual'),
});
export type Recipe = z.output<typeof recipeSchema>;

export const recipeLineSchema = z.object({
  ...field.stamped,
  recipeId: field.id,
  ingredientId: field.id,
  /** Zero reads "as needed". */
  qty: field.decimal,
  unit: z.enum(UNITS),
  position: field.count.default(0),
});
export type RecipeLine = z.output<typeof recipeLineSchema>;
