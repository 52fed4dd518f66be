import { roundMoney, toMoneyText } from '../money/money';
import { dec, sum, ZERO, type Decimal, type Numeric } from '../numbers/decimal';
import type { Delivery, OrderRecipe, OrderSupply } from '../records/order';
import type { ItemKind, Supply } from '../records/pantry';
import type { LineGap, RecipeCost } from '../recipes/cost';

/** What an order is made of, saved or still in its form. */
export interface OrderLines {
  recipes: readonly Pick<OrderRecipe, 'recipeId' | 'scale'>[];
  supplies: readonly Pick<OrderSupply, 'supplyId' | 'qty'>[];
}

/** Today's prices. Archived recipes and supplies are found too. */
export interface PriceBook {
  recipeCost(recipeId: string): RecipeCost | undefined;
  supply(supplyId: string): Supply | undefined;
}

/** Why a cost is incomplete, and what to open to fix it. */
export type CostGap =
  | { kind: LineGap; recipeId: string; ingredientId: string }
  | { kind: 'noHourlyRate' | 'lineNotSynced' | 'frozenIncomplete' };

/** An order's costs before labour. */
export interface Materials {
  ingredients: Decimal;
  supplies: Decimal;
  extra: Decimal;
  byRecipe: readonly { recipeId: string; cost: Numeric }[];
  gaps: CostGap[];
}

export interface StockNeed {
  itemId: string;
  itemKind: ItemKind;
  qty: Decimal;
}

type FrozenCosts = Pick<
  Delivery,
  'ingredientCost' | 'supplyCost' | 'extraCost' | 'recipeCosts' | 'costIncomplete'
>;

export const supplyLineCost = (
  { supplyId, qty }: OrderLines['supplies'][number],
  book: PriceBook,
): Decimal => dec(book.supply(supplyId)?.unitCost ?? 0).times(qty);

export function costMaterials(lines: OrderLines, extraCost: Numeric, book: PriceBook): Materials {
  const byRecipe = lines.recipes.map(({ recipeId, scale }) => ({
    recipeId,
    cost: book.recipeCost(recipeId)?.batch.times(scale) ?? ZERO,
  }));
  return {
    ingredients: sum(byRecipe.map(({ cost }) => cost)),
    supplies: sum(lines.supplies.map(line => supplyLineCost(line, book))),
    extra: dec(extraCost),
    byRecipe,
    gaps: gapsIn(lines, book),
  };
}

function gapsIn({ recipes, supplies }: OrderLines, book: PriceBook): CostGap[] {
  const gaps = recipes.flatMap(({ recipeId }): CostGap[] => {
    const cost = book.recipeCost(recipeId);
    if (!cost) return [{ kind: 'lineNotSynced' }];
    return cost.lines.flatMap(({ gap, line }) =>
      gap ? [{ kind: gap, recipeId, ingredientId: line.ingredientId }] : [],
    );
  });
  const hasEverySupply = supplies.every(({ supplyId }) => book.supply(supplyId));
  return hasEverySupply ? gaps : [...gaps, { kind: 'lineNotSynced' }];
}

export const roundedRecipeCosts = (
  { byRecipe }: Materials,
  currency: string,
): Delivery['recipeCosts'] =>
  byRecipe.map(({ recipeId, cost }) => ({ recipeId, cost: toMoneyText(cost, currency) }));

export const freezeMaterials = (materials: Materials, currency: string): FrozenCosts => ({
  ingredientCost: toMoneyText(materials.ingredients, currency),
  supplyCost: toMoneyText(materials.supplies, currency),
  extraCost: toMoneyText(materials.extra, currency),
  recipeCosts: roundedRecipeCosts(materials, currency),
  costIncomplete: materials.gaps.length > 0,
});

/** Always whole minor units, also after a change to a currency that has fewer decimals. */
export const frozenMaterials = (frozen: FrozenCosts, currency: string): Materials => ({
  ingredients: roundMoney(frozen.ingredientCost, currency),
  supplies: roundMoney(frozen.supplyCost, currency),
  extra: roundMoney(frozen.extraCost, currency),
  byRecipe: frozen.recipeCosts,
  gaps: frozen.costIncomplete ? [{ kind: 'frozenIncomplete' }] : [],
});

/** What the order takes from the pantry: one entry for each item, in the item's base unit. */
export function stockNeeds(lines: OrderLines, book: Pick<PriceBook, 'recipeCost'>): StockNeed[] {
  const needs = new Map<string, StockNeed>();
  const add = (itemId: string, itemKind: ItemKind, qty: Decimal): void => {
    const before = needs.get(itemId)?.qty;
    if (!qty.isZero()) needs.set(itemId, { itemId, itemKind, qty: before?.plus(qty) ?? qty });
  };
  for (const { recipeId, scale } of lines.recipes) {
    for (const { line, amount } of book.recipeCost(recipeId)?.lines ?? []) {
      if (amount) add(line.ingredientId, 'ingredient', amount.times(scale));
    }
  }
  for (const { supplyId, qty } of lines.supplies) add(supplyId, 'supply', dec(qty));
  return [...needs.values()];
}
