import { roundMoney } from '../money/money';
import { roundTogether } from '../money/roundTogether';
import type { Decimal, Numeric } from '../numbers/decimal';
import type { Materials } from './materials';
import { marginOf, type Pricing } from './pricing';

export const COST_PARTS = ['ingredients', 'supplies', 'extra', 'labour'] as const;
export type CostPart = (typeof COST_PARTS)[number];

interface ProfitFigures {
  cost: Decimal;
  /** Null without a price. */
  profit: Decimal | null;
  /** Null without a price, and on a price of zero. */
  marginPct: Decimal | null;
  isLoss: boolean;
}

export interface PriceFigures extends ProfitFigures {
  parts: { part: CostPart; amount: Decimal }[];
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

/** Rounds before it subtracts, so that the cost and the profit as shown add up to the price. */
export function profitFigures(
  price: Numeric | null,
  exactCost: Decimal,
  currency: string,
): ProfitFigures {
  const cost = roundMoney(exactCost, currency);
  if (price === null) return { cost, profit: null, marginPct: null, isLoss: false };
  const charged = roundMoney(price, currency);
  const profit = charged.minus(cost);
  return { cost, profit, marginPct: marginOf(profit, charged), isLoss: profit.lt(0) };
}

/** A pricing as it is shown. */
export const priceFigures = (
  { materials, labour, cost, terms }: Pricing,
  currency: string,
): PriceFigures => ({
  ...profitFigures(terms.price, cost, currency),
  parts: roundedParts(materials, labour, currency),
});
