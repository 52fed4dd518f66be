import { totalCost } from '../insights/earnings';
import { currencyOf } from '../money/currency';
import { unitsLeftToPay } from '../orders/balance';
import type { CostPart } from '../orders/figures';
import { canOwe } from '../orders/owing';
import type { Instant } from '../records/fields';
import type { Order } from '../records/order';
import type { Books } from './books';

interface OrderFigures {
  money: Record<CostPart | 'cost' | 'paid', number> & Record<'balance' | 'profit', number | null>;
  minutes: number;
  costsComplete: boolean;
  deliveredAt: Instant | null;
}

/** 1250 pence is 12.5. One division of two whole numbers prints as the exact decimal. */
export const inMajorUnits = (units: number, currency: string): number =>
  units / 10 ** currencyOf(currency).minorDigits;

/** As in Insights, a cancelled order cost nothing, and any money kept on it is its profit. */
export function orderFigures(order: Order, books: Books): OrderFigures {
  const { sale, costs, profit } = books.earning(order);
  const paid = books.paid(order.id);
  const left = unitsLeftToPay(order.price, paid, books.currency);
  const major = (units: number): number => inMajorUnits(units, books.currency);
  const isPriced = order.price !== null;
  return {
    money: {
      paid: major(paid),
      balance: isPriced && canOwe(order.status) ? major(left) : null,
      ingredients: major(costs.ingredients),
      supplies: major(costs.supplies),
      extra: major(costs.extra),
      labour: major(costs.labour),
      cost: major(totalCost(costs)),
      profit: isPriced || order.status === 'cancelled' ? major(profit) : null,
    },
    minutes: costs.minutes,
    costsComplete: costs.isComplete,
    deliveredAt: sale.delivery?.deliveredAt ?? null,
  };
}

/** An order for the full copy, where amounts are text as in every record. */
export function withFigures(order: Order, books: Books): object {
  const { money, ...facts } = orderFigures(order, books);
  const amounts: Record<string, string | null> = {};
  for (const [name, amount] of Object.entries(money)) amounts[name] = amount?.toString() ?? null;
  return { ...order, figures: { ...amounts, ...facts } };
}
