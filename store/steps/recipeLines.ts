import { LIMITS } from '../../shared/limits';
import { findNamesake, unpricedIngredient } from '../../shared/pantry/itemRules';
import {
  cupWeightToAdd,
  describeProblem,
  planLine,
  planLines,
  type LineEntry,
} from '../../shared/recipes/plan';
import type { Ingredient } from '../../shared/records/pantry';
import { selectRecipePantry } from '../selectors/recipes';
import { RuleError, type Draft } from '../writing/draft';
import { writeLines } from './lines';
import { createIngredient } from './pantry';

/** Also writes the ingredients and cup weights that the lines need. Gives the new ingredients. */
export function writeRecipeLines(
  draft: Draft,
  recipeId: string,
  entries: readonly LineEntry[],
  opened: readonly LineEntry[] = [],
): Ingredient[] {
  if (entries.length > Math.max(LIMITS.recipeLines, opened.length)) {
    throw new RuleError(`Not saved. A recipe holds at most ${LIMITS.recipeLines} ingredients.`);
  }
  const pantry = selectRecipePantry(draft.state);
  const blocked = planLines(entries, pantry).find(line => line.problem);
  if (blocked) throw new RuleError(`Not saved. ${describeProblem(blocked)}`);

  const added: Ingredient[] = [];
  function ingredientIdFor(entry: LineEntry): string {
    const line = planLine(entry, entries, pantry);
    const { stocked, ingredient } = line;
    const gramsPerCup = cupWeightToAdd(line);
    if (stocked && gramsPerCup) draft.update('ingredients', stocked.id, { gramsPerCup });
    const { name, unit } = ingredient;
    const knownId = entry.ingredientId ?? (stocked ?? findNamesake(name, added))?.id;
    if (knownId) return knownId;
    const made = createIngredient(draft, { ...unpricedIngredient(name, unit), ...ingredient });
    added.push(made);
    return made.id;
  }

  writeLines(draft, 'recipeLines', { entries, opened }, (entry, position) => ({
    recipeId,
    ingredientId: ingredientIdFor(entry),
    qty: entry.qty,
    unit: entry.unit,
    position,
  }));
  return added;
}
