import { atLeastZero, dec, sum, ZERO, type Decimal } from '../numbers/decimal';
import type { Instant, PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import { addDays, startOfDay } from '../time/days';
import { isLowAt, type PantryItem } from './items';

/** What one active order will take of an item. */
export interface Claim {
  order: Order;
  itemId: string;
  qty: Decimal;
}

export interface Demand extends Omit<Claim, 'itemId'> {
  /** `qty`, plus what every order due before this one takes. */
  runningTotal: Decimal;
}

export interface Shortage {
  item: PantryItem;
  qty: Decimal;
}

/** An item's stock, set against the orders still to be made. */
export interface Outlook {
  item: PantryItem;
  stock: Decimal;
  isLow: boolean;
  /** One for each active order that uses the item, soonest due first. */
  demands: readonly Demand[];
  needed: Decimal;
  /** Those of the demands that the shopping list covers. */
  upcoming: readonly Demand[];
  /** The first order that the stock does not cover. */
  firstUnmet: Demand | undefined;
  /** What the shopping list's orders lack or, if they are covered, what `firstUnmet` lacks. */
  short: Decimal;
}

/** Too little to show or to weigh: what is left over when thirds of a cup are added up. */
const NEGLIGIBLE_QTY = dec('0.005');

/** Nobody can buy part of an egg, so pieces round up. */
export function shortfall(needed: Decimal, stock: Decimal, { unit }: PantryItem): Decimal {
  const short = needed.minus(stock);
  if (short.lte(NEGLIGIBLE_QTY)) return ZERO;
  return unit === 'each' ? short.minus(NEGLIGIBLE_QTY).ceil() : short;
}

/** The whole packs that cover an amount. */
export const packsFor = (qty: Decimal, item: PantryItem): Decimal =>
  qty.minus(NEGLIGIBLE_QTY).div(item.packSize).ceil();

export const totalDemand = (demands: readonly Demand[]): Decimal =>
  demands.at(-1)?.runningTotal ?? ZERO;

function withRunningTotals(claims: readonly Claim[]): Demand[] {
  let total = ZERO;
  return claims.map(({ order, qty }) => ({ order, qty, runningTotal: (total = total.plus(qty)) }));
}

/** Orders due before this moment are shopped for: it is the end of day `days`. */
export const shoppingHorizon = (today: PlainDate, days: number): Instant =>
  startOfDay(addDays(today, days + 1));

/** `claims` come soonest due first, and one by one so that a memo can compare them. */
export function outlookOf(
  item: PantryItem,
  stock: Decimal,
  horizon: Instant,
  ...claims: Claim[]
): Outlook {
  const demands = withRunningTotals(claims);
  const needed = totalDemand(demands);
  const upcoming = demands.filter(({ order }) => order.dueAt && order.dueAt < horizon);
  const firstUnmet = needed.gt(stock)
    ? demands.find(({ runningTotal }) => !shortfall(runningTotal, stock, item).isZero())
    : undefined;
  const short = firstUnmet
    ? shortfall(
        upcoming.includes(firstUnmet) ? totalDemand(upcoming) : firstUnmet.runningTotal,
        stock,
        item,
      )
    : ZERO;
  return { item, stock, isLow: isLowAt(stock, item), demands, needed, upcoming, firstUnmet, short };
}

/** What an order needs of an item beyond what the other active orders due by then leave. */
export function shortageFor(
  { item, stock, demands }: Outlook,
  { id, dueAt }: Order,
  need: Decimal,
): Decimal {
  const ahead = demands.filter(
    ({ order }) => order.id !== id && (!dueAt || (order.dueAt && order.dueAt <= dueAt)),
  );
  return shortfall(need, atLeastZero(stock.minus(sum(ahead.map(({ qty }) => qty)))), item);
}

/** From 0 to 1. A shelf is full with two packs, all that orders need, and four times the low level. */
export function shelfFullness({ item, stock, needed }: Outlook): number {
  const full = Math.max(2 * Number(item.packSize), needed.toNumber(), 4 * Number(item.lowStockAt));
  return Math.min(stock.toNumber() / full, 1);
}

/** What no active order has a claim on. */
export const unclaimedStock = ({ stock, needed }: Outlook): Decimal =>
  atLeastZero(stock.minus(needed));
