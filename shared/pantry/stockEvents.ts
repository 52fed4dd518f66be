import type { DecimalText, Instant } from '../records/fields';
import type { Delivery } from '../records/order';
import type { Ingredient, ShoppingTick, StockAdjustment, Supply } from '../records/pantry';

export type StockReason = StockAdjustment['reason'] | 'opening' | 'ticked' | 'delivered';

/** Any record that moves stock, in one shape. */
export interface StockEvent {
  /** The id of the item, tick, adjustment or delivery that it comes from. */
  id: string;
  at: Instant;
  reason: StockReason;
  amounts: readonly { itemId: string; qty: DecimalText }[];
  orderId?: string;
  note?: string;
}

const BEFORE_ANY_TIME = '';

export const openingEvent = ({ id, stockQty }: Ingredient | Supply): StockEvent => ({
  id,
  at: BEFORE_ANY_TIME,
  reason: 'opening',
  amounts: [{ itemId: id, qty: String(stockQty) }],
});

export const tickEvent = (tick: ShoppingTick): StockEvent => ({
  id: tick.id,
  at: tick.tickedAt,
  reason: 'ticked',
  amounts: [tick],
});

export const adjustmentEvent = (adjustment: StockAdjustment): StockEvent => ({
  id: adjustment.id,
  at: adjustment.adjustedAt,
  reason: adjustment.reason,
  amounts: [adjustment],
  note: adjustment.note,
});

export const deliveryEvent = (delivery: Delivery): StockEvent => ({
  id: delivery.id,
  at: delivery.deliveredAt,
  reason: 'delivered',
  amounts: delivery.stockUsed,
  orderId: delivery.orderId,
});

/** Ids settle a tie, so that every phone puts events in the same order. */
export function compareEvents(a: StockEvent, b: StockEvent): number {
  if (a.at !== b.at) return a.at < b.at ? -1 : 1;
  return Number(a.id > b.id) - Number(a.id < b.id);
}
