import type { SupplyCategory } from '../records/pantry';
import { fold } from '../text';
import {
  COMMON_INGREDIENTS,
  type CommonIngredient,
  type IngredientFamily,
} from './commonIngredients';
import { readItemName } from './itemNames';

export interface CommonSupply {
  name: string;
  category: SupplyCategory;
}

const SUGGESTION_COUNT = 5;

const STARTER_NAMES = new Set([
  'Plain flour',
  'Self-raising flour',
  'Caster sugar',
  'Icing sugar',
  'Light brown sugar',
  'Unsalted butter',
  'Whole milk',
  'Eggs',
  'Baking powder',
  'Cocoa powder',
  'Dark chocolate',
  'Vanilla extract',
]);

/** The dozen that an empty pantry offers. */
export const STARTER_INGREDIENTS = COMMON_INGREDIENTS.filter(item => STARTER_NAMES.has(item.name));

const supplies = (category: SupplyCategory, names: string[]): CommonSupply[] =>
  names.map(name => ({ name, category }));

const COMMON_SUPPLIES = [
  ...supplies('box', ['Cake box, 8 inch', 'Cake box, 10 inch', 'Cake box, 12 inch']),
  ...supplies('box', ['Tall cake box', 'Cupcake box for 6', 'Cupcake box for 12']),
  ...supplies('board', ['Cake board, 8 inch', 'Cake board, 10 inch', 'Cake drum, 12 inch']),
  ...supplies('packaging', ['Cupcake cases', 'Cellophane bags', 'Ribbon', 'Allergen labels']),
  ...supplies('equipment', ['Piping bags', 'Dowels', 'Baking paper', 'Cake stand']),
];

function indexByName(): Map<string, CommonIngredient[]> {
  const index = new Map<string, CommonIngredient[]>();
  for (const item of COMMON_INGREDIENTS) {
    for (const name of [item.name, ...item.otherNames]) {
      const { key } = readItemName(name);
      index.set(key, [...(index.get(key) ?? []), item]);
    }
  }
  return index;
}

// Built on first use, to keep it out of the app's start-up.
let byName: Map<string, CommonIngredient[]> | undefined;

/** Every common ingredient that a name's key can mean, the likeliest first. */
export function meaningsOf(key: string): readonly CommonIngredient[] {
  byName ??= indexByName();
  return byName.get(key) ?? [];
}

/** "Flour, all-purpose" finds plain flour, and "butter" the kind that bakers mostly use. */
export function findCommonIngredient(name: string): CommonIngredient | undefined {
  return meaningsOf(readItemName(name).key)[0];
}

/** For choosing an icon, so a near miss will do: "Spelt flour" goes by its last known word. */
export function familyOf(name: string): IngredientFamily {
  const [beforeComma = ''] = name.split(',');
  for (const attempt of [name, beforeComma, ...beforeComma.split(' ').reverse()]) {
    const item = findCommonIngredient(attempt);
    if (item) return item.family;
  }
  return fold(name).includes('chocolate') ? 'chocolate' : 'other';
}

const spaced = (text: string): string =>
  ` ${fold(text)
    .replace(/[\s,-]+/g, ' ')
    .trim()}`;

function suggest<Item extends { name: string; otherNames?: string[] }>(
  items: readonly Item[],
  typed: string,
): Item[] {
  const prefix = spaced(typed);
  const wordStarts = prefix.match(/ \S+/g);
  if (!wordStarts) return [];
  const fits = (name: string): boolean => wordStarts.every(start => name.includes(start));

  const [starting, containing, otherwiseNamed]: [Item[], Item[], Item[]] = [[], [], []];
  for (const item of items) {
    const name = spaced(item.name);
    if (name.startsWith(prefix)) starting.push(item);
    else if (fits(name)) containing.push(item);
    else if (fits(spaced(item.otherNames?.join(' ') ?? ''))) otherwiseNamed.push(item);
  }
  return [...starting, ...containing, ...otherwiseNamed].slice(0, SUGGESTION_COUNT);
}

/** The best few for what has been typed so far, by the start of any word of any of their names. */
export function suggestIngredients(typed: string): CommonIngredient[] {
  return suggest(COMMON_INGREDIENTS, typed);
}

export function suggestSupplies(typed: string): CommonSupply[] {
  return suggest(COMMON_SUPPLIES, typed);
}
