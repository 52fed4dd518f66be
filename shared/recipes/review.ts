import type { ExtractedLine } from '../contract';
import { toDecimalText } from '../numbers/decimal';
import { findCommonIngredient } from '../pantry/commonItems';
import { readItemName } from '../pantry/itemNames';
import type { DecimalText } from '../records/fields';
import type { Ingredient } from '../records/pantry';
import { ingredientKey, pantryMatcher } from './matching';
import { newEntry, type LineEntry } from './plan';

export const usualCupWeight = (name: string): DecimalText | null =>
  findCommonIngredient(name)?.gramsPerCup ?? null;

/** An imported line takes the usual cup weight along, so that nobody has to convert cups. */
export const matchedTo = (entry: LineEntry, ingredient: Ingredient): LineEntry => ({
  ...entry,
  ingredientId: ingredient.id,
  undecided: [],
  gramsPerCup: entry.pasted
    ? (usualCupWeight(ingredient.name) ?? usualCupWeight(entry.name))
    : null,
});

/** One answer to "Which butter?" settles every line that asks the same. */
export const decidedAs = (
  ingredient: Ingredient,
  name: string,
  entries: readonly LineEntry[],
): LineEntry[] =>
  entries.map(entry =>
    entry.undecided.length > 0 && entry.name === name ? matchedTo(entry, ingredient) : entry,
  );

export const unmatched = (entry: LineEntry): LineEntry => ({
  ...entry,
  ingredientId: null,
  undecided: [],
  gramsPerCup: null,
});

/** "packed light brown sugar" goes on the shelf as "Light brown sugar", and "egg" as "Eggs". */
function shelfName(pasted: string): string {
  const { key, grade } = readItemName(pasted);
  const common = grade ? undefined : findCommonIngredient(pasted);
  const spellings = common ? [common.name, ...common.otherNames] : [];
  const name = spellings.find(spelling => readItemName(spelling).key === key) ?? pasted;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Gives one name to the lines that mean one new thing, such as "unsalted butter" and "butter". */
function namerOf(pastedNames: readonly string[]): (pasted: string) => string {
  const distinct = new Map<string, { name: string }>();
  for (const pasted of pastedNames) {
    const key = ingredientKey(pasted);
    if (!distinct.has(key)) distinct.set(key, { name: shelfName(pasted) });
  }
  return pasted => {
    const own = distinct.get(ingredientKey(pasted));
    if (!own) return shelfName(pasted);
    const others = [...distinct.values()].filter(other => other !== own);
    const fuller = pantryMatcher(others)(own.name).match?.name ?? '';
    return fuller.length > own.name.length ? fuller : own.name;
  };
}

/** Each extracted line with its pantry match, for the baker to check. Nothing is saved. */
export function linesToReview(
  lines: readonly ExtractedLine[],
  pantry: readonly Ingredient[],
): LineEntry[] {
  const findMatch = pantryMatcher(pantry);
  const found = lines.map(line => ({ line, ...findMatch(line.name) }));
  const strangers = found.filter(({ match, ambiguous }) => !match && !ambiguous);
  const nameOf = namerOf(strangers.map(({ line }) => line.name));

  return found.map(({ line, match, ambiguous, candidates }) => {
    const name = nameOf(line.name);
    const usualUnit = (match ?? findCommonIngredient(name))?.unit ?? 'g';
    const entry: LineEntry = {
      ...newEntry(null, line.unit ?? (line.qty === null ? usualUnit : 'each')),
      name,
      undecided: ambiguous ? candidates.map(({ id }) => id) : [],
      qty: toDecimalText(line.qty ?? 0),
      pasted: line.text,
    };
    return match ? matchedTo(entry, match) : entry;
  });
}
