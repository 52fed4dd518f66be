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

interface PricingTerms {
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
  gaps: CostGap[];
}

export type Hours = Pick<PricingTerms, 'trackedMinutes' | 'estHours'>;

interface Labour {
  minutes: Decimal;
  cost: Decimal;
  /** There are hours to pay for but no hourly rate, so the cost is incomplete. */
  lacksRate: boolean;
}

/** The time tracked, or the estimate while nothing is. */
export const labourMinutesOf = ({ trackedMinutes, estHours }: Hours): Decimal =>
  trackedMinutes > 0 ? dec(trackedMinutes) : dec(estHours).times(60);

export const labourCost = (minutes: Decimal, hourlyRate: Numeric): Decimal =>
  minutes.times(hourlyRate).div(60);

export function costLabour(hours: Hours, hourlyRate: Numeric): Labour {
  const minutes = labourMinutesOf(hours);
  const cost = labourCost(minutes, hourlyRate);
  return { minutes, cost, lacksRate: cost.isZero() && !minutes.isZero() };
}

export const marginOf = (profit: Decimal, price: Numeric): Decimal | null =>
  dec(price).isZero() ? null : profit.times(100).div(price);

export const priceAtMargin = (cost: Decimal, marginPct: Numeric): Decimal =>
  cost.times(100).div(dec(100).minus(marginPct));

export function priceOrder(materials: Materials, terms: PricingTerms): Pricing {
  const { hourlyRate, targetMarginPct } = terms;
  const materialCost = materials.ingredients.plus(materials.supplies).plus(materials.extra);
  const labour = costLabour(terms, hourlyRate);
  const estimate = costLabour({ ...terms, trackedMinutes: 0 }, hourlyRate);
  const cost = materialCost.plus(labour.cost);

  return {
    materials,
    terms,
    labourMinutes: labour.minutes,
    labour: labour.cost,
    cost,
    suggestedPrice: priceAtMargin(cost, targetMarginPct),
    suggestedOnEstimate: labour.minutes.lt(estimate.minutes)
      ? priceAtMargin(materialCost.plus(estimate.cost), targetMarginPct)
      : null,
    gaps: labour.lacksRate ? [...materials.gaps, { kind: 'noHourlyRate' }] : materials.gaps,
  };
}

export type PricedFields = Pick<Order, 'extraCost' | 'estHours' | 'targetMarginPct' | 'price'>;

/** What an order's price depends on besides the order itself. */
export interface PricingBasis {
  book: PriceBook;
  business: Pick<Business, 'currency' | 'hourlyRate' | 'defaultMarginPct'>;
  delivery: Delivery | undefined;
  trackedMinutes: number;
}

/** At today's prices until it is delivered, and at the frozen ones after. */
export function priceOnBasis(
  order: PricedFields,
  lines: OrderLines,
  { book, business, delivery, trackedMinutes }: PricingBasis,
): Pricing {
  const materials = delivery
    ? frozenMaterials(delivery, business.currency)
    : costMaterials(lines, order.extraCost, book);
  return priceOrder(materials, {
    trackedMinutes,
    estHours: order.estHours,
    hourlyRate: delivery?.hourlyRate ?? business.hourlyRate,
    targetMarginPct: order.targetMarginPct ?? business.defaultMarginPct,
    price: order.price,
  });
}
