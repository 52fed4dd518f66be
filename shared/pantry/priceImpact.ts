import { dec, type Decimal } from '../numbers/decimal';
import { profitFigures } from '../orders/figures';
import type { Pricing } from '../orders/pricing';
import type { Order } from '../records/order';
import type { Recipe } from '../records/recipe';

/** Where an item is used, with how much of it each takes. */
export interface ItemUses {
  recipes: readonly { recipe: Recipe; qty: Decimal; batchCost: Decimal }[];
  openOrders: readonly { order: Order; qty: Decimal; pricing: Pricing }[];
}

export interface RepricedOrder {
  order: Order;
  extraCost: Decimal;
  /** Null for an order without a price. */
  marginBefore: Decimal | null;
  marginAfter: Decimal | null;
  targetPct: Decimal;
  isUnderTarget: boolean;
}

interface PriceImpact {
  recipes: { recipe: Recipe; before: Decimal; after: Decimal }[];
  /** Those under their target margin come first. */
  orders: RepricedOrder[];
}

/** What moves when one gram, millilitre or piece of an item costs `rise` more. */
export function priceImpactOf(uses: ItemUses, rise: Decimal, currency: string): PriceImpact {
  const recipes = uses.recipes
    .filter(({ qty }) => !qty.isZero())
    .map(({ recipe, qty, batchCost }) => ({
      recipe,
      before: batchCost,
      after: batchCost.plus(qty.times(rise)),
    }));
  const orders = uses.openOrders.map(({ order, qty, pricing }): RepricedOrder => {
    const extraCost = qty.times(rise);
    const marginAt = (cost: Decimal): Decimal | null =>
      profitFigures(order.price, cost, currency).marginPct;
    const marginAfter = marginAt(pricing.cost.plus(extraCost));
    const targetPct = dec(pricing.terms.targetMarginPct);
    // As it is shown, so that 29.98% is never called "30%, under 30%".
    const isUnderTarget = marginAfter?.toDecimalPlaces(1).lt(targetPct) ?? false;
    return {
      order,
      extraCost,
      marginBefore: marginAt(pricing.cost),
      marginAfter,
      targetPct,
      isUnderTarget,
    };
  });
  return {
    recipes,
    orders: [
      ...orders.filter(moved => moved.isUnderTarget),
      ...orders.filter(moved => !moved.isUnderTarget),
    ],
  };
}
