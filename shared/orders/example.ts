import { Decimal } from 'decimal.js';
import { dec } from '../numbers/decimal';
import type { Business } from '../records/business';
import { priceAtMargin } from './pricing';

const HOURS = 3;

type ExamplePrice = Record<'ingredients' | 'labour' | 'profit' | 'price', Decimal> & {
  hours: number;
};

/** An invented cake. An hour's pay is a believable cost of ingredients in any currency. */
export function examplePrice({
  hourlyRate,
  defaultMarginPct,
}: Pick<Business, 'hourlyRate' | 'defaultMarginPct'>): ExamplePrice {
  const ingredients = dec(hourlyRate).ceil();
  const labour = dec(hourlyRate).times(HOURS);
  const cost = ingredients.plus(labour);
  const price = priceAtMargin(cost, defaultMarginPct);
  return { hours: HOURS, ingredients, labour, profit: price.minus(cost), price };
}
