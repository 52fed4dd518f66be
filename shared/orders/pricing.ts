import { dec, type Decimal, type Numeric } from '../numbers/decimal';
import type { Business } from '../records/business';
import type { Delivery, Order } from '../records/order';
import {
  costMaterials,
  frozenMaterials,
  type CostGap,
  type Materials,
  type OrderLines,
  type PriceBook,
} from './materials';

export interface PricingTerms {
  trackedMinutes: number;
  estHours: Numeric;
  hourlyRate: Numeric;
  targetMarginPct: Numeric;
  price: Numeric | null;
}

/** Unrounded. Round a figure when it is shown or charged. */
export interface Pricing {
  materials: Materials;
  terms: PricingTerms;
  labourMinutes: Decimal;
  labour: Decimal;
  /** Materials and labour. */
  cost: Decimal;
  suggestedPrice: Decimal;
  /** Set while some time is tracked, but less than was estimated. */
  suggestedOnEstimate: Decimal | null;
  /** Null without a price. */
  profit: Decimal | null;
  /** Null without a price, and on a price of zero. */
  marginPct: Decimal | null;
  gaps: CostGap[];
}

type Hours = Pick<PricingTerms, 'trackedMinutes' | 'estHours'>;

/** The time tracked, or the estimate while nothing is. */
export const labourMinutesOf = ({ trackedMinutes, estHours }: Hours): Decimal =>
  trackedMinutes > 0 ? dec(trackedMinutes) : dec(estHours).times(60);

export const labourCost = (minutes: Decimal, hourlyRate: Numeric): Decimal =>
  minutes.times(hourlyRate).div(60);

export const marginOf = (profit: Decimal, price: Numeric): Decimal | null =>
  dec(price).isZero() ? null : profit.times(100).div(price);

export const priceAtMargin = (cost: Decimal, marginPct: Numeric): Decimal =>
  cost.times(100).div(dec(100).minus(marginPct));

export function priceOrder(materials: Materials, terms: PricingTerms): Pricing {
  const { hourlyRate, targetMarginPct, price } = terms;
  const materialCost = materials.ingredients.plus(materials.supplies).plus(materials.extra);
  const labourMinutes = labourMinutesOf(terms);
  const estimatedMinutes = labourMinutesOf({ ...terms, trackedMinutes: 0 });
  const labour = labourCost(labourMinutes, hourlyRate);
  const cost = materialCost.plus(labour);
  const profit = price === null ? null : dec(price).minus(cost);
  const lacksRate = labourMinutes.gt(0) && dec(hourlyRate).isZero();

  return {
    materials,
    terms,
    labourMinutes,
    labour,
    cost,
    suggestedPrice: priceAtMargin(cost, targetMarginPct),
    suggestedOnEstimate: labourMinutes.lt(estimatedMinutes)
      ? priceAtMargin(materialCost.plus(labourCost(estimatedMinutes, hourlyRate)), targetMarginPct)
      : null,
    profit,
    marginPct: profit && marginOf(profit, price ?? 0),
    gaps: lacksRate ? [...materials.gaps, { kind: 'noHourlyRate' }] : materials.gaps,
  };
}

export type PricedFields = Pick<Order, 'extraCost' | 'estHours' | 'targetMarginPct' | 'price'>;

/** What an order's price depends on besides the order itself. */
export interface PricingBasis {
  book: PriceBook;
  business: Pick<Business, 'hourlyRate' | 'defaultMarginPct'>;
  delivery: Delivery | undefined;
  trackedMinutes: number;
}

/** At today's prices until it is delivered, and at the frozen ones after. */
export const priceOnBasis = (
  order: PricedFields,
  lines: OrderLines,
  { book, business, delivery, trackedMinutes }: PricingBasis,
): Pricing =>
  priceOrder(delivery ? frozenMaterials(delivery) : costMaterials(lines, order.extraCost, book), {
    trackedMinutes,
    estHours: order.estHours,
    hourlyRate: delivery?.hourlyRate ?? business.hourlyRate,
    targetMarginPct: order.targetMarginPct ?? business.defaultMarginPct,
    price: order.price,
  });
