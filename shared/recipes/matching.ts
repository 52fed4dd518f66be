import type { CommonIngredient } from '../pantry/commonIngredients';
import { meaningsOf } from '../pantry/commonItems';
import { readItemName, type ItemName } from '../pantry/itemNames';

interface PantryMatch<Item> {
  /** Null when nothing fits, and also when several fit equally. */
  match: Item | null;
  /** With no match: those that fit equally, or else the nearest few, for the baker to pick from. */
  candidates: Item[];
  ambiguous: boolean;
}

interface Reading extends ItemName {
  meanings: readonly CommonIngredient[];
  /** The same for the British and American names of one thing. */
  identity: string;
}

const NEAR_MISS_COUNT = 3;

function read(name: string): Reading {
  const itemName = readItemName(name);
  const meanings = meaningsOf(itemName.key);
  const identity = meanings.map(item => item.name).join('|') || itemName.key;
  return { ...itemName, meanings, identity };
}

const gradesAgree = (a: Reading, b: Reading): boolean =>
  !a.grade || !b.grade || a.grade === b.grade;

/** How surely two names mean one thing; 0 when they don't. */
function likeness(a: Reading, b: Reading): number {
  if (!gradesAgree(a, b)) return 0;
  if (a.identity !== b.identity) return a.meanings.some(item => b.meanings.includes(item)) ? 1 : 0;
  if (a.grade !== b.grade) return 2;
  return a.key === b.key ? 4 : 3;
}

const wordsInCommon = (a: Reading, b: Reading): number =>
  a.words.filter(word => b.words.includes(word)).length;

/** Equal for pasted names that should become one new ingredient: "egg" and "Eggs, beaten". */
export function ingredientKey(name: string): string {
  const { identity, grade } = read(name);
  return `${identity}/${grade}`;
}

/** Reads the pantry once and returns the function that matches a pasted name against it. */
export function pantryMatcher<Item extends { name: string }>(
  pantry: readonly Item[],
): (name: string) => PantryMatch<Item> {
  const shelf = pantry.map(item => ({ item, reading: read(item.name) }));

  function best(wanted: Reading, score: (a: Reading, b: Reading) => number): Item[] {
    let leaders: Item[] = [];
    let top = 1;
    for (const { item, reading } of shelf) {
      const points = score(wanted, reading);
      if (points > top) [leaders, top] = [[], points];
      if (points === top) leaders.push(item);
    }
    return leaders;
  }

  return name => {
    const wanted = read(name);
    const fitting = best(wanted, likeness);
    if (fitting.length > 1) return { match: null, candidates: fitting, ambiguous: true };
    const match = fitting[0] ?? null;
    const candidates = match ? [] : best(wanted, wordsInCommon).slice(0, NEAR_MISS_COUNT);
    return { match, candidates, ambiguous: false };
  };
}
