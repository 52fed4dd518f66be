import type { Numeric } from '../numbers/decimal';
import { formatNumber } from '../numbers/formatNumber';
import type { DecimalText, Instant } from '../records/fields';
import type { Fulfilment, Order } from '../records/order';

interface Line {
  /** Null until the line has been saved. */
  lineId: string | null;
}

export type RecipeEntry = Line & { recipeId: string; scale: DecimalText };
export type SupplyEntry = Line & { supplyId: string; qty: number };

/** The fields of an order that the baker fills in herself. */
export type OrderFields = Pick<
  Order,
  | 'customerId'
  | 'title'
  | 'description'
  | 'servings'
  | 'allergies'
  | 'dueAt'
  | 'fulfilment'
  | 'deliveryAddress'
  | 'estHours'
  | 'extraCost'
  | 'targetMarginPct'
  | 'price'
  | 'extras'
  | 'notes'
>;

/** All that the order editor holds. */
export interface OrderDetails extends OrderFields {
  recipes: RecipeEntry[];
  supplies: SupplyEntry[];
}

/** An enquiry may not have a cake yet. */
export const titleOf = ({ title }: Pick<Order, 'title'>): string => title || 'Untitled order';

export const FULFILMENT_NAMES: Record<Fulfilment, string> = {
  collection: 'Collection',
  delivery: 'Delivery',
};

/** The name of a customer, recipe or supply. One that was deleted stays on its orders. */
export function nameOnOrder(
  record: { name: string; deletedAt: Instant | null } | undefined,
): string {
  if (!record) return 'Not synced yet';
  return record.deletedAt ? `${record.name} (archived)` : record.name;
}

/** "× 2.78". */
export const formatTimes = (times: Numeric, locale: string): string =>
  `× ${formatNumber(times, locale)}`;

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

/** "4th order", among the customer's `orders` by due date. Cancelled ones are not counted. */
export function describeNthOrder(order: Order, orders: readonly Order[]): string {
  const place =
    orders.filter(({ status }) => status !== 'cancelled').findIndex(({ id }) => id === order.id) +
    1;
  if (place < 2) return place === 1 ? 'First order' : '';
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ORDINAL_ENDINGS[place % 10]) || 'th'} order`;
}
