import { currencyOf } from '../money/currency';
import type { OrderLines, PriceBook } from '../orders/materials';
import { labourMinutesOf } from '../orders/pricing';
import type { DecimalText } from '../records/fields';
import type { Delivery, Order } from '../records/order';
import { remember } from '../remember';
import type { Sale } from './sales';

/** What one order made. Money is in whole minor units, so that totals are exact. */
export interface Earning {
  sale: Sale;
  ingredients: number;
  supplies: number;
  extra: number;
  labour: number;
  profit: number;
  minutes: number;
  byRecipe: Materials['byRecipe'];
  isComplete: boolean;
}

interface Costing {
  currency: string;
  hourlyRate: DecimalText;
  book: PriceBook;
  linesOf: (orderId: string) => OrderLines;
  trackedMinutes: ReadonlyMap<string, number>;
}

/** Amounts are in specks. */
interface Materials {
  ingredients: number;
  supplies: number;
  extra: number;
  /** Only the proportions of these costs matter. */
  byRecipe: readonly { recipeId: string; cost: DecimalText | number }[];
  isComplete: boolean;
}

/** A speck is a millionth of a minor unit: small enough that a stored price is a whole number. */
const SPECKS_PER_MINOR = 1e6;
const A_HAIR_MORE = 1 + 8 * Number.EPSILON;
const NOTHING_MADE = { ingredients: 0, supplies: 0, extra: 0, labour: 0, minutes: 0, byRecipe: [] };

/** Half up. Thirds that add up to exactly a half can come out a hair under it. */
const toMinor = (specks: number): number => Math.round((specks * A_HAIR_MORE) / SPECKS_PER_MINOR);

/**
 * Gives the same cost and profit as `priceFigures`, whose decimals take too long over thousands of
 * orders. Nothing was made for a cancelled order, so the money kept on it is all profit.
 */
export function earningsAt(costing: Costing): (sale: Sale) => Earning {
  const { book, linesOf, trackedMinutes } = costing;
  const perMajor = 10 ** currencyOf(costing.currency).minorDigits * SPECKS_PER_MINOR;
  const specks = (amount: DecimalText): number => Math.round(Number(amount) * perMajor);
  const estimatedMinutes = remember((estHours: DecimalText) =>
    labourMinutesOf({ trackedMinutes: 0, estHours }).toNumber(),
  );
  const batchOf = remember((recipeId: string) => {
    const cost = book.recipeCost(recipeId);
    return { specks: cost?.batch.times(perMajor).toNumber() ?? 0, isComplete: cost?.isComplete };
  });

  const frozen = (delivery: Delivery): Materials => ({
    ingredients: specks(delivery.ingredientCost),
    supplies: specks(delivery.supplyCost),
    extra: specks(delivery.extraCost),
    byRecipe: delivery.recipeCosts,
    isComplete: !delivery.costIncomplete,
  });

  function atTodaysPrices(order: Order): Materials {
    const lines = linesOf(order.id);
    let ingredients = 0;
    let supplies = 0;
    let isComplete = true;
    const byRecipe = lines.recipes.map(({ recipeId, scale }) => {
      const batch = batchOf(recipeId);
      const cost = batch.specks * Number(scale);
      ingredients += cost;
      if (!batch.isComplete) isComplete = false;
      return { recipeId, cost };
    });
    lines.supplies.forEach(({ supplyId, qty }) => {
      const supply = book.supply(supplyId);
      if (supply) supplies += specks(supply.unitCost) * qty;
      else isComplete = false;
    });
    return { ingredients, supplies, extra: specks(order.extraCost), byRecipe, isComplete };
  }

  return sale => {
    const { order, delivery, revenue } = sale;
    if (order.status === 'cancelled') {
      return { sale, ...NOTHING_MADE, profit: revenue, isComplete: true };
    }
    const materials = delivery ? frozen(delivery) : atTodaysPrices(order);
    const minutes = trackedMinutes.get(order.id) || estimatedMinutes(order.estHours);
    const rate = specks(delivery?.hourlyRate ?? costing.hourlyRate);

    // Rounding the running total makes the parts add up to the rounded cost.
    const bought = materials.ingredients + materials.supplies;
    const ingredients = toMinor(materials.ingredients);
    const withSupplies = toMinor(bought);
    const withExtra = toMinor(bought + materials.extra);
    const cost = toMinor(bought + materials.extra + (minutes * rate) / 60);
    return {
      sale,
      ingredients,
      supplies: withSupplies - ingredients,
      extra: withExtra - withSupplies,
      labour: cost - withExtra,
      minutes,
      byRecipe: materials.byRecipe,
      profit: revenue - cost,
      isComplete: materials.isComplete && (minutes === 0 || rate > 0),
    };
  };
}
