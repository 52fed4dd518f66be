import { dec, toDecimalText } from '../../shared/numbers/decimal';
import {
  costMaterials,
  freezeMaterials,
  stockNeeds,
  type OrderLines,
} from '../../shared/orders/materials';
import type { Order, PaymentMethod } from '../../shared/records/order';
import type { SessionType } from '../../shared/records/time';
import { MINUTE_MS, shiftInstant } from '../../shared/time/days';
import { WREN_AND_WHISK } from './business';
import type { CustomerKey } from './customers';
import { idOf, type Fields, type Ledger } from './Ledger';
import type { Cake } from './menu';

/** One order's story. Its days count from today, so the past is negative. */
export interface Story extends Cake, Partial<Omit<Fields<'orders'>, keyof Cake>> {
  customer: CustomerKey;
  askedOn: number;
  due?: [day: number, time: string];
  quotedOn?: number;
  invoicedOn?: number;
  paid?: [day: number, share: number, method: PaymentMethod][];
  worked?: [day: number, time: string, type: SessionType, minutes: number][];
  /** The timer is running on this order. */
  decoratingForMinutes?: number;
}

function addLines(
  ledger: Ledger,
  orderId: string,
  { recipes = {}, supplies = {} }: Cake,
): OrderLines {
  return {
    recipes: Object.entries(recipes).map(([key, scale], position) =>
      ledger.add('orderRecipes', {
        orderId,
        recipeId: idOf('recipes', key),
        scale: String(scale),
        position,
      }),
    ),
    supplies: Object.entries(supplies).map(([key, qty], position) =>
      ledger.add('orderSupplies', { orderId, supplyId: idOf('supplies', key), qty, position }),
    ),
  };
}

function addTime(
  ledger: Ledger,
  orderId: string,
  { worked = [], decoratingForMinutes }: Story,
): void {
  for (const [day, time, type, minutes] of worked) {
    const startedAt = ledger.at(day, time);
    const endedAt = shiftInstant(startedAt, minutes * MINUTE_MS);
    ledger.add('timeSessions', { orderId, type, startedAt, endedAt, minutes });
  }
  if (decoratingForMinutes) {
    ledger.add('timeSessions', {
      orderId,
      type: 'decorate',
      startedAt: ledger.minutesAgo(decoratingForMinutes),
    });
  }
}

function addDelivery(ledger: Ledger, order: Order, lines: OrderLines, deliveredAt: string): void {
  ledger.add('deliveries', {
    ...freezeMaterials(costMaterials(lines, order.extraCost, ledger), WREN_AND_WHISK.currency),
    orderId: order.id,
    deliveredAt,
    hourlyRate: WREN_AND_WHISK.hourlyRate,
    stockUsed: stockNeeds(lines, ledger).map(need => ({ ...need, qty: toDecimalText(need.qty) })),
  });
}

export function addOrder(ledger: Ledger, story: Story): Order {
  const { customer, askedOn, due, paid = [] } = story;
  const order = ledger.add('orders', {
    ...story,
    customerId: idOf('customers', customer),
    createdAt: ledger.pastAt(askedOn, '08:12'),
    dueAt: due && ledger.at(...due),
  });
  const lines = addLines(ledger, order.id, story);
  addTime(ledger, order.id, story);
  for (const [day, share, method] of paid) {
    const amount = toDecimalText(dec(order.price ?? 0).times(share));
    ledger.add('payments', { orderId: order.id, amount, date: ledger.day(day), method });
  }
  if (due && order.status === 'delivered') addDelivery(ledger, order, lines, ledger.pastAt(...due));
  return order;
}
