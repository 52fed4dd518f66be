import { countedDelivery } from '../../shared/orders/status';
import { withEvents, type Ledger, type Ledgers } from '../../shared/pantry/ledger';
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
import { differenceOf, EMPTY_TABLES, findIn, type Table, type Tables } from '../tables/table';
import type { Groups } from '../tables/views';
import { selectDeliveriesByOrder } from './relations';

interface Sources {
  tables: Tables;
  deliveries: Groups<Delivery>;
}

const NONE: readonly never[] = [];

const newIn = <Row>(table: Table<Row>, other: Table<Row>): Row[] =>
  differenceOf(other, table).arrived;

const newOpenings = (items: Table<Ingredient | Supply>, others: typeof items): StockEvent[] =>
  newIn(items, others)
    .filter(item => findIn(others, item.id)?.stockQty !== item.stockQty)
    .map(openingEvent);

/** Changing one of an order's deliveries can change which of them counts. */
function newDeliveries(sources: Sources, other: Sources): StockEvent[] {
  const { gone, arrived } = differenceOf(other.tables.deliveries, sources.tables.deliveries);
  const events: StockEvent[] = [];
  new Set(gone.concat(arrived).map(delivery => delivery.orderId)).forEach(orderId => {
    const counted = countedDelivery(sources.deliveries.of(orderId));
    if (counted) events.push(deliveryEvent(counted));
  });
  return events;
}

const eventsOnlyIn = (sources: Sources, other: Sources): StockEvent[] =>
  newDeliveries(sources, other).concat(
    newOpenings(sources.tables.ingredients, other.tables.ingredients),
    newOpenings(sources.tables.supplies, other.tables.supplies),
    newIn(sources.tables.shoppingTicks, other.tables.shoppingTicks)
      .filter(tick => !tick.deletedAt)
      .map(tickEvent),
    newIn(sources.tables.stockAdjustments, other.tables.stockAdjustments)
      .filter(adjustment => !adjustment.deletedAt)
      .map(adjustmentEvent),
  );

/** Like `following`, but over the five tables that move stock. */
function followLedgers(): (state: RootState) => Ledgers {
  let seen: Sources = { tables: EMPTY_TABLES, deliveries: { of: () => NONE } };
  let ledgers: Ledgers = new Map();
  return state => {
    if (state.tables !== seen.tables) {
      const now = { tables: state.tables, deliveries: selectDeliveriesByOrder(state) };
      ledgers = withEvents(ledgers, eventsOnlyIn(seen, now), eventsOnlyIn(now, seen));
      seen = now;
    }
    return ledgers;
  };
}

export const selectLedgers = followLedgers();

export const ledgerOf = (ledgers: Ledgers, itemId: string): Ledger => ledgers.get(itemId) ?? NONE;

export const selectLedger = (state: RootState, itemId: string): Ledger =>
  ledgerOf(selectLedgers(state), itemId);
