import { roundMoney } from '../money/money';
import { roundTogether } from '../money/roundTogether';
import type { Decimal } from '../numbers/decimal';
import { marginOf, type Pricing } from './pricing';

export type CostPart = 'ingredients' | 'supplies' | 'extra' | 'labour';

export interface PriceFigures {
  parts: { part: CostPart; amount: Decimal }[];
  cost: Decimal;
  profit: Decimal | null;
  marginPct: Decimal | null;
  isLoss: boolean;
}

/** A pricing as it is shown: the parts add up to the cost, and cost and profit to the price. */
export function priceFigures(pricing: Pricing, currency: string): PriceFigures {
  const { materials, labour, terms } = pricing;
  const parts: PriceFigures['parts'] = [
    { part: 'ingredients', amount: materials.ingredients },
    { part: 'supplies', amount: materials.supplies },
    { part: 'extra', amount: materials.extra },
    { part: 'labour', amount: labour },
  ];
  const cost = roundMoney(pricing.cost, currency);
  const price = terms.price === null ? null : roundMoney(terms.price, currency);
  const profit = price && price.minus(cost);
  return {
    parts: roundTogether(parts, currency),
    cost,
    profit,
    marginPct: price && profit && marginOf(profit, price),
    isLoss: profit?.lt(0) ?? false,
  };
}
