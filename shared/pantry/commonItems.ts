import { countryOf } from '../money/currency';
import type { BaseUnit, SupplyCategory, Unit } from '../records/pantry';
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

const AMERICAN_NAMES: Record<string, string> = {
  'Plain flour': 'All-purpose flour',
  'Self-raising flour': 'Self-rising flour',
  'Strong white bread flour': 'Bread flour',
  Cornflour: 'Cornstarch',
  'Caster sugar': 'Superfine sugar',
  'Icing sugar': 'Powdered sugar',
  'Double cream': 'Heavy cream',
  'Bicarbonate of soda': 'Baking soda',
};

const AMERICAN_PACK_UNITS: Record<BaseUnit, Unit> = { g: 'oz', ml: 'floz', each: 'each' };

const STARTER_NAMES = new Set([
  'Plain flour',
  'Self-raising flour',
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

const isAmerican = (locale: string): boolean => countryOf(locale) === 'US';

/** What the packs in the baker's shops are marked in. */
export const usualPackUnit = (unit: BaseUnit, locale: string): Unit =>
  isAmerican(locale) ? AMERICAN_PACK_UNITS[unit] : unit;

const namedFor = (
  locale: string,
  items: readonly CommonIngredient[],
): readonly CommonIngredient[] =>
  isAmerican(locale)
    ? items.map(item => ({
        ...item,
        name: AMERICAN_NAMES[item.name] ?? item.name,
        otherNames: [item.name, ...item.otherNames],
      }))
    : items;

/** The dozen that an empty pantry offers. */
export function starterIngredients(locale: string): readonly CommonIngredient[] {
  const sugar = isAmerican(locale) ? 'Granulated sugar' : 'Caster sugar';
  return namedFor(
    locale,
    COMMON_INGREDIENTS.filter(({ name }) => name === sugar || STARTER_NAMES.has(name)),
  );
}

const supplies = (category: SupplyCategory, names: string[]): CommonSupply[] =>
  names.map(name => ({ name, category }));

const COMMON_SUPPLIES = [
  ...supplies('box', ['Cake box, 8 inch', 'Cake box, 10 inch', 'Cake box, 12 inch']),
  ...supplies('box', ['Tall cake box', 'Cupcake box for 6', 'Cupcake box for 12']),
  ...supplies('board', ['Cake board, 8 inch', 'Cake board, 10 inch', 'Cake drum, 12 inch']),
  ...supplies('packaging', ['Cupcake cases', 'Cellophane bags', 'Ribbon', 'Allergen labels']),
  ...supplies('equipment', ['Piping bags', 'Dowels', 'Baking paper', 'Cake stand']),
];

const CATEGORY_WORDS: [SupplyCategory, RegExp][] = [
  ['box', /\bbox(es)?\b/i],
  ['board', /\b(board|drum)s?\b/i],
];

export const likelyCategory = (name: string): SupplyCategory =>
  CATEGORY_WORDS.find(([, words]) => words.test(name))?.[0] ?? 'packaging';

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
export function suggestIngredients(typed: string, locale: string): CommonIngredient[] {
  return suggest(namedFor(locale, COMMON_INGREDIENTS), typed);
}

export function suggestSupplies(typed: string): CommonSupply[] {
  return suggest(COMMON_SUPPLIES, typed);
}
