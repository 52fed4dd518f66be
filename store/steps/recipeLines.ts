import isEqual from 'fast-deep-equal';
import { LIMITS } from '../../shared/limits';
import { findNamesake, unpricedIngredient } from '../../shared/pantry/itemRules';
import {
  cupWeightToAdd,
  describeProblem,
  planLines,
  type LineEntry,
  type PlannedLine,
} from '../../shared/recipes/plan';
import type { Ingredient } from '../../shared/records/pantry';
import { selectRecipePantry } from '../selectors/recipes';
import { RuleError, type Draft } from '../writing/draft';
import { createIngredient } from './pantry';

/**
 * Writes only the lines that differ from `before`, so that another phone's changes stay, along with
 * the ingredients and cup weights that they need. Gives the ingredients that it added.
 */
export function writeRecipeLines(
  draft: Draft,
  recipeId: string,
  entries: readonly LineEntry[],
  before: readonly LineEntry[] = [],
): Ingredient[] {
  if (entries.length > Math.max(LIMITS.recipeLines, before.length)) {
    throw new RuleError(`Not saved. A recipe holds at most ${LIMITS.recipeLines} ingredients.`);
  }
  const added: Ingredient[] = [];

  function ingredientIdFor(line: PlannedLine): string {
    const { entry, stocked, ingredient } = line;
    const gramsPerCup = cupWeightToAdd(line);
    if (stocked && gramsPerCup) draft.update('ingredients', stocked.id, { gramsPerCup });
    const { name, unit } = ingredient;
    const knownId = entry.ingredientId ?? (stocked ?? findNamesake(name, added))?.id;
    if (knownId) return knownId;
    const made = createIngredient(draft, { ...unpricedIngredient(name, unit), ...ingredient });
    added.push(made);
    return made.id;
  }

  for (const { lineId } of before) {
    const isKept = entries.some(entry => entry.lineId === lineId);
    if (lineId && !isKept) draft.remove('recipeLines', lineId);
  }
  let position = -1;
  for (const line of planLines(entries, selectRecipePantry(draft.state))) {
    if (line.problem) throw new RuleError(`Not saved. ${describeProblem(line)}`);
    const { lineId, qty, unit } = line.entry;
    position = lineId ? draft.get('recipeLines', lineId).position : position + 1;
    if (before.some(other => isEqual(other, line.entry))) continue;
    const ingredientId = ingredientIdFor(line);
    const id = lineId ?? undefined;
    draft.create('recipeLines', { id, recipeId, ingredientId, qty, unit, position });
  }
  return added;
}
