import type { DecimalText } from '../records/fields';
import type { Order } from '../records/order';

/** Null until the line has been saved. */
interface Line {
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
