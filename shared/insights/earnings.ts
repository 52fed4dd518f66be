import { minorUnitsOf } from '../money/minorUnits';
import { roundedParts, type CostPart } from '../orders/figures';
import {
  costMaterials,
  roundedRecipeCosts,
  type OrderLines,
  type PriceBook,
} from '../orders/materials';
import { costLabour, type Hours } from '../orders/pricing';
import type { DecimalText } from '../records/fields';
import type { Delivery, Order } from '../records/order';
import { remember } from '../remember';
import type { Sale } from './sales';

/** Money is in whole minor units, so that thousands of orders add up exactly and quickly. */
interface OrderCosts extends Record<CostPart, number> {
  minutes: number;
  recipeCosts: Delivery['recipeCosts'];
  isComplete: boolean;
}

/** What one order made: the figures of its own screen. */
export interface Earning {
  sale: Sale;
  costs: OrderCosts;
  profit: number;
}

export interface CostSources {
  currency: string;
  hourlyRate: DecimalText;
  book: PriceBook;
  linesOf: (orderId: string) => OrderLines;
  minutesTrackedOn: (orderId: string) => number;
}

const NO_COSTS: OrderCosts = {
  ingredients: 0,
  supplies: 0,
  extra: 0,
  labour: 0,
  minutes: 0,
  recipeCosts: [],
  isComplete: true,
};

/** Costing labour is the slow step, and many orders share a rate and a length of time. */
const knownLabour = remember((currency: string) =>
  remember((hourlyRate: DecimalText) => {
    function inMinorUnits(hours: Hours): { minutes: number; cost: number; lacksRate: boolean } {
      const { minutes, cost, lacksRate } = costLabour(hours, hourlyRate);
      return {
        minutes: minutes.toNumber(),
        cost: minorUnitsOf(currency).fromAmount(cost),
        lacksRate,
      };
    }
    return {
      tracked: remember((trackedMinutes: number) => inMinorUnits({ trackedMinutes, estHours: 0 })),
      estimated: remember((estHours: DecimalText) => inMinorUnits({ trackedMinutes: 0, estHours })),
    };
  }),
);

/** Frozen materials are whole minor units already, which leaves only the labour to round. */
function frozenCosts(order: Order, delivery: Delivery, sources: CostSources): OrderCosts {
  const { count } = minorUnitsOf(sources.currency);
  const known = knownLabour(sources.currency)(delivery.hourlyRate);
  const tracked = sources.minutesTrackedOn(order.id);
  const labour = tracked > 0 ? known.tracked(tracked) : known.estimated(order.estHours);
  return {
    ingredients: count(delivery.ingredientCost),
    supplies: count(delivery.supplyCost),
    extra: count(delivery.extraCost),
    labour: labour.cost,
    minutes: labour.minutes,
    recipeCosts: delivery.recipeCosts,
    isComplete: !delivery.costIncomplete && !labour.lacksRate,
  };
}

function todaysCosts({ id, extraCost, estHours }: Order, sources: CostSources): OrderCosts {
  const { currency, hourlyRate, book, linesOf, minutesTrackedOn } = sources;
  const materials = costMaterials(linesOf(id), extraCost, book);
  const labour = costLabour({ trackedMinutes: minutesTrackedOn(id), estHours }, hourlyRate);
  const costs: OrderCosts = {
    ...NO_COSTS,
    minutes: labour.minutes.toNumber(),
    recipeCosts: roundedRecipeCosts(materials, currency),
    isComplete: materials.gaps.length === 0 && !labour.lacksRate,
  };
  for (const { part, amount } of roundedParts(materials, labour.cost, currency)) {
    costs[part] = minorUnitsOf(currency).fromAmount(amount);
  }
  return costs;
}

/** Nothing was made for a cancelled order, so the money kept on it is all profit. */
function costsOf({ order, delivery }: Sale, sources: CostSources): OrderCosts {
  if (order.status === 'cancelled') return NO_COSTS;
  return delivery ? frozenCosts(order, delivery, sources) : todaysCosts(order, sources);
}

export const totalCost = ({ ingredients, supplies, extra, labour }: OrderCosts): number =>
  ingredients + supplies + extra + labour;

export function earningOf(sale: Sale, sources: CostSources): Earning {
  const costs = costsOf(sale, sources);
  return { sale, costs, profit: sale.revenue - totalCost(costs) };
}
