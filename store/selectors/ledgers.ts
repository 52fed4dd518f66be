import { countedDelivery } from '../../shared/orders/status';
import { ledgerOf, withEvents, type Ledger, type Ledgers } from '../../shared/pantry/ledger';
import {
  adjustmentEvent,
  deliveryEvent,
  openingEvent,
  tickEvent,
  type StockEvent,
} from '../../shared/pantry/stockEvents';
import type { Delivery } from '../../shared/records/order';
import type { Ingredient, Supply } from '../../shared/records/pantry';
import type { RootState } from '../state';
import { followingTables } from '../tables/following';
import {
  differenceOf,
  findIn,
  type Stored,
  type Table,
  type TableDifference,
  type Tables,
} from '../tables/table';
import type { Groups } from '../tables/groups';
import { selectDeliveriesByOrder } from './relations';

interface Sources {
  tables: Tables;
  deliveries: Groups<Delivery>;
}

/** The ledgers, and the deliveries from which they were worked out. */
interface Posted {
  ledgers: Ledgers;
  deliveries: Groups<Delivery>;
}

type Difference = TableDifference<StockEvent>;

/** Most edits of an item leave the stock that it was created with alone. */
function changedOpenings(before: Table<Ingredient | Supply>, after: typeof before): Difference {
  const { gone, arrived } = differenceOf(before, after);
  const notIn = (other: typeof before, items: typeof gone): StockEvent[] =>
    items.filter(item => findIn(other, item.id)?.stockQty !== item.stockQty).map(openingEvent);
  return { gone: notIn(after, gone), arrived: notIn(before, arrived) };
}

function changedRecords<Row extends Stored>(
  before: Table<Row>,
  after: Table<Row>,
  eventOf: (record: Row) => StockEvent,
): Difference {
  const { gone, arrived } = differenceOf(before, after);
  const eventsOf = (records: Row[]): StockEvent[] =>
    records.filter(record => !record.deletedAt).map(eventOf);
  return { gone: eventsOf(gone), arrived: eventsOf(arrived) };
}

/** Changing one of an order's deliveries can change which of them counts. */
function changedDeliveries(before: Sources, after: Sources): Difference {
  const { gone, arrived } = differenceOf(before.tables.deliveries, after.tables.deliveries);
  const events: Difference = { gone: [], arrived: [] };
  new Set(gone.concat(arrived).map(delivery => delivery.orderId)).forEach(orderId => {
    const counted = countedDelivery(before.deliveries.of(orderId));
    const counts = countedDelivery(after.deliveries.of(orderId));
    if (counted) events.gone.push(deliveryEvent(counted));
    if (counts) events.arrived.push(deliveryEvent(counts));
  });
  return events;
}

function changedEvents(before: Sources, after: Sources): Difference {
  const [was, now] = [before.tables, after.tables];
  return [
    changedOpenings(was.ingredients, now.ingredients),
    changedOpenings(was.supplies, now.supplies),
    changedRecords(was.shoppingTicks, now.shoppingTicks, tickEvent),
    changedRecords(was.stockAdjustments, now.stockAdjustments, adjustmentEvent),
    changedDeliveries(before, after),
  ].reduce((all, { gone, arrived }) => ({
    gone: all.gone.concat(gone),
    arrived: all.arrived.concat(arrived),
  }));
}

const NOTHING_POSTED: Posted = { ledgers: new Map(), deliveries: { of: () => [] } };

const selectPosted = followingTables(NOTHING_POSTED, (posted, before, after) => {
  const deliveries = selectDeliveriesByOrder({ tables: after });
  const { gone, arrived } = changedEvents(
    { tables: before, deliveries: posted.deliveries },
    { tables: after, deliveries },
  );
  return { ledgers: withEvents(posted.ledgers, gone, arrived), deliveries };
});

export const selectLedgers = (state: RootState): Ledgers => selectPosted(state).ledgers;

export const selectLedger = (state: RootState, itemId: string): Ledger =>
  ledgerOf(selectLedgers(state), itemId);
