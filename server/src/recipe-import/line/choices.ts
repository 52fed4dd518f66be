import { findCommonIngredient } from '../../../../shared/pantry/commonItems';

const ANOTHER_CHOICE = /,? (?:or|and\/or) |, | ?\/ ?(?:or )?/;
const LONGEST_SHARED_ENDING = 3;
// "Lime or lemon juice" is lime juice, but "buttermilk or plain yoghurt" is buttermilk.
const NEVER_A_FLAVOUR = new Set(['dairy', 'eggs', 'oil', 'sugar', 'other']);

/** "Caster or granulated sugar" is caster sugar. When unsure, the choice stays as written. */
export function firstChoice(name: string): string {
  const [first = '', ...others] = name.split(ANOTHER_CHOICE);
  const last = others.at(-1)?.split(' ');
  if (!last) return name;
  for (let shared = Math.min(last.length - 1, LONGEST_SHARED_ENDING); shared > 0; shared -= 1) {
    const completed = [first, ...last.slice(-shared)].join(' ');
    if (findCommonIngredient(completed)) return completed;
  }
  const known = findCommonIngredient(first);
  const standsAlone =
    known && (last.length === 1 || first.includes(' ') || NEVER_A_FLAVOUR.has(known.family));
  return standsAlone ? first : name;
}
