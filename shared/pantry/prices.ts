import { formatMoney, type MoneyStyle } from '../money/money';
import { dec, type Decimal } from '../numbers/decimal';
import { marginOf, type Pricing } from '../orders/pricing';
import type { Order } from '../records/order';
import type { Unit } from '../records/pantry';
import type { Recipe } from '../records/recipe';
import { formatAmount, formatStock, shelfUnitsOf, UNIT_NAMES } from './amounts';
import { unitPriceOf, type PantryItem } from './items';
import { fromBaseUnit, toBaseUnit } from './units';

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

const PER_UNIT: Partial<Record<Unit, string>> = { each: 'each', l: 'per litre' };

/** As printed on the pack: "1.5 kg", "16 oz", "12". */
export const formatPack = (item: PantryItem, locale: string): string =>
  item.packUnit
    ? formatAmount(fromBaseUnit(item.packSize, item.packUnit), item.packUnit, locale)
    : formatStock(item.packSize, item, locale);

export const isSoldSingly = (item: PantryItem): boolean =>
  item.unit === 'each' && dec(item.packSize).eq(1);

/** "£2.15 per 250 g" or "£1.20 each". */
export function formatPackPrice(item: PantryItem, style: MoneyStyle): string {
  const price = formatMoney(item.packPrice, style);
  return isSoldSingly(item) ? `${price} each` : `${price} per ${formatPack(item, style.locale)}`;
}

/** With the price to compare shops by, if that is another: "£2.15 per 250 g · £8.60 per kg". */
export function formatPrices(item: PantryItem, style: MoneyStyle): string {
  const [, unit] = shelfUnitsOf(item);
  const size = toBaseUnit(1, unit);
  const price = `${formatMoney(size.times(unitPriceOf(item)), style)} ${PER_UNIT[unit] ?? `per ${UNIT_NAMES[unit]}`}`;
  return size.eq(item.packSize) ? price : `${formatPackPrice(item, style)} · ${price}`;
}

/** What moves when one gram, millilitre or piece of an item costs `rise` more. */
export function priceImpactOf(uses: ItemUses, rise: Decimal): PriceImpact {
  const recipes = uses.recipes
    .filter(({ qty }) => !qty.isZero())
    .map(({ recipe, qty, batchCost }) => ({
      recipe,
      before: batchCost,
      after: batchCost.plus(qty.times(rise)),
    }));
  const orders = uses.openOrders.map(({ order, qty, pricing }): RepricedOrder => {
    const extraCost = qty.times(rise);
    const marginAfter =
      pricing.profit && marginOf(pricing.profit.minus(extraCost), order.price ?? 0);
    const targetPct = dec(pricing.terms.targetMarginPct);
    // As it is shown, so that 29.98% is never called "30%, under 30%".
    const isUnderTarget = marginAfter?.toDecimalPlaces(1).lt(targetPct) ?? false;
    return {
      order,
      extraCost,
      marginBefore: pricing.marginPct,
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
