import type { Decimal } from '../numbers/decimal';
import { titleOf } from '../orders/details';
import type { DecimalText } from '../records/fields';
import type { BaseUnit, Ingredient } from '../records/pantry';
import { rememberPerObject } from '../remember';
import { fold, listOf } from '../text';
import { findCommonIngredient } from './commonItems';
import type { PantryItem } from './items';
import type { ItemUses } from './priceImpact';

const MOST_NAMED = 3;
export const MEASURED_BY: Record<BaseUnit, string> = {
  g: 'by weight',
  ml: 'by volume',
  each: 'in pieces',
};

export const nameKey = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();
const nameKeyOf = rememberPerObject((item: { name: string }) => nameKey(item.name));

export function findNamesake<Item extends { name: string }>(
  name: string,
  pantry: readonly Item[],
): Item | undefined {
  const key = nameKey(name);
  return pantry.find(item => nameKeyOf(item) === key);
}

/** Why a name can't be used, or null. An item may keep a name that two phones gave twice. */
export function nameRefusal(
  name: string,
  pantry: readonly PantryItem[],
  renamed?: PantryItem,
): string | null {
  if (renamed && nameKeyOf(renamed) === nameKey(name)) return null;
  const namesake = findNamesake(name, pantry);
  return namesake ? `${namesake.name} is already in your pantry` : null;
}

/** Why an item can't be measured in another base unit, or null. Grams to pounds is no change. */
export function unitRefusal(
  item: PantryItem,
  stock: Decimal,
  usedIn: ItemUses['recipes'],
): string | null {
  const recipes = listOf(
    usedIn.map(({ recipe }) => recipe.name),
    MOST_NAMED,
  );
  const reasons = [
    recipes && `it is used in ${recipes}`,
    stock.isZero() ? '' : 'you have some in stock',
  ].filter(Boolean);
  if (reasons.length === 0) return null;
  const wayOut = recipes ? '' : ' Save a count of 0 first.';
  return `${item.name} has to be measured ${MEASURED_BY[item.unit]} while ${reasons.join(', and ')}.${wayOut}`;
}

/** What the baker is told before deleting an item. */
export function describeItemDeletion({ recipes, openOrders }: ItemUses): string {
  const names = (kind: string, all: string[]): string[] =>
    all.length > 0 ? [`the ${kind}${all.length > 1 ? 's' : ''} ${listOf(all, MOST_NAMED)}`] : [];
  const users = [
    ...names(
      'recipe',
      recipes.map(({ recipe }) => recipe.name),
    ),
    ...names(
      'open order',
      openOrders.map(({ order }) => titleOf(order)),
    ),
  ];
  return users.length > 0
    ? `It is used in ${users.join(', and in ')}. It stays in those costs, but leaves your pantry and shopping list.`
    : 'No recipe or open order uses it. Past orders keep their costs.';
}

/** Stands in until the baker says what she buys. */
export const assumedPackSize = (unit: BaseUnit): DecimalText => (unit === 'each' ? '1' : '1000');

/** How an ingredient starts when all that is known of it is a name. */
export const unpricedIngredient = (
  name: string,
  unit: BaseUnit,
): Pick<Ingredient, 'name' | 'unit' | 'packSize' | 'packPrice' | 'needsPrice' | 'gramsPerCup'> => ({
  name,
  unit,
  packSize: assumedPackSize(unit),
  packPrice: '0',
  needsPrice: true,
  gramsPerCup: findCommonIngredient(name)?.gramsPerCup ?? null,
});
