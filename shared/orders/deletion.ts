import { Decimal } from 'decimal.js';
import { formatMoney, type MoneyStyle } from '../money/money';
import type { OrderStatus } from '../records/order';
import { listOf } from '../text';

interface OrderUses {
  status: OrderStatus;
  /** In words, such as "2 payments". */
  uses: readonly string[];
  revenue: Decimal;
}

/** What hangs on an order, and what deleting it does to that. */
export const describeOrderDeletion = (
  { status, uses, revenue }: OrderUses,
  style: MoneyStyle,
): string =>
  [
    revenue.gt(0) && `This takes ${formatMoney(revenue, style)} off your revenue.`,
    uses.length > 0 && `It has ${listOf(uses)}, which will stay on record.`,
    'The order leaves your lists, reminders and Insights.',
    status === 'delivered' && 'What it took from the pantry is not put back.',
  ]
    .filter(Boolean)
    .join(' ');
