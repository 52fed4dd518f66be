import { roundMoney } from '../money/money';
import { roundTogether } from '../money/roundTogether';
import type { Decimal } from '../numbers/decimal';
import type { Materials } from './materials';
import { marginOf, type Pricing } from './pricing';

export const COST_PARTS = ['ingredients', 'supplies', 'extra', 'labour'] as const;
export type CostPart = (typeof COST_PARTS)[number];

export interface PriceFigures {
  parts: { part: CostPart; amount: Decimal }[];
  cost: Decimal;
  profit: Decimal | null;
  marginPct: Decimal | null;
  isLoss: boolean;
}

/** The parts of a cost, rounded so that they add up to the rounded whole. */
export function roundedParts(
  materials: Materials,
  labour: Decimal,
  currency: string,
): PriceFigures['parts'] {
  const exact = { ...materials, labour };
  return roundTogether(
    COST_PARTS.map(part => ({ part, amount: exact[part] })),
    currency,
  );
}

/** A pricing as it is shown: the parts add up to the cost, and cost and profit to the price. */
export function priceFigures(pricing: Pricing, currency: string): PriceFigures {
  const { materials, labour, terms } = pricing;
  const cost = roundMoney(pricing.cost, currency);
  const price = terms.price === null ? null : roundMoney(terms.price, currency);
  const profit = price && price.minus(cost);
  return {
    parts: roundedParts(materials, labour, currency),
    cost,
    profit,
    marginPct: price && profit && marginOf(profit, price),
    isLoss: profit?.lt(0) ?? false,
  };
}
