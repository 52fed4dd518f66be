import { minorUnitsOf } from '../money/minorUnits';
import type { Decimal } from '../numbers/decimal';
import { COST_PARTS, type PriceFigures } from '../orders/figures';
import { marginOf } from '../orders/pricing';
import { startOfDay } from '../time/days';
import type { Earning } from './earnings';
import { slicesOf, type Period, type Slice, type Span } from './periods';
import type { Sale } from './sales';

export interface Summary {
  revenue: Decimal;
  parts: PriceFigures['parts'];
  cost: Decimal;
  profit: Decimal;
  /** Null without revenue. */
  marginPct: Decimal | null;
  minutes: number;
  /** What the baker keeps for each hour: her labour and the profit. Null without hours. */
  perHour: Decimal | null;
  /** Cancelled orders are not counted. */
  orderCount: number;
  incompleteCount: number;
}

export interface TrendBar extends Slice {
  revenue: Decimal;
}

export function salesIn(sales: readonly Sale[], span: Span): Sale[] {
  const [from, until] = [startOfDay(span.start), startOfDay(span.end)];
  return sales.filter(({ at }) => at >= from && at < until);
}

export function summarise(earnings: readonly Earning[], currency: string): Summary {
  const units = minorUnitsOf(currency);
  const costs = { ingredients: 0, supplies: 0, extra: 0, labour: 0 };
  const totals = { revenue: 0, profit: 0, minutes: 0, orderCount: 0, incompleteCount: 0 };
  earnings.forEach(earning => {
    costs.ingredients += earning.costs.ingredients;
    costs.supplies += earning.costs.supplies;
    costs.extra += earning.costs.extra;
    costs.labour += earning.costs.labour;
    totals.revenue += earning.sale.revenue;
    totals.profit += earning.profit;
    totals.minutes += earning.costs.minutes;
    if (earning.sale.order.status !== 'cancelled') totals.orderCount += 1;
    if (!earning.costs.isComplete) totals.incompleteCount += 1;
  });

  const revenue = units.toAmount(totals.revenue);
  const profit = units.toAmount(totals.profit);
  const kept = units.toAmount(totals.profit + costs.labour);
  return {
    ...totals,
    revenue,
    parts: COST_PARTS.map(part => ({
      part,
      amount: units.toAmount(costs[part]),
    })),
    cost: revenue.minus(profit),
    profit,
    marginPct: marginOf(profit, revenue),
    perHour: totals.minutes > 0 ? kept.times(60).div(totals.minutes) : null,
  };
}

/** `sales` are the period's own. */
export function trendOf(sales: readonly Sale[], period: Period, currency: string): TrendBar[] {
  const bars = slicesOf(period).map(slice => ({ slice, until: startOfDay(slice.end), total: 0 }));
  sales.forEach(({ at, revenue }) => {
    const bar = bars.find(({ until }) => at < until);
    if (bar) bar.total += revenue;
  });
  const units = minorUnitsOf(currency);
  return bars.map(({ slice, total }) => ({ ...slice, revenue: units.toAmount(total) }));
}
