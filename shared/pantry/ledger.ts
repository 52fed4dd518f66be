import { LIMITS } from '../limits';
import { dec, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import { rememberPerObject } from '../remember';
import { compareEvents, type StockEvent, type StockReason } from './stockEvents';

/**
 * A quantity in fixed point: 1.5 is 150,000,000. It is as exact as a Decimal, and quick enough to
 * add up ten years of deliveries when the app opens.
 */
type FixedQty = bigint;

/** One item's events, oldest first, and its quantity in each. Two lists save an object per event. */
interface Postings {
  events: StockEvent[];
  qtys: FixedQty[];
}

export interface Ledger extends Readonly<Postings> {
  /** The stock that each event left. The last is today's. */
  readonly levels: readonly FixedQty[];
}

export type Ledgers = ReadonlyMap<string, Ledger>;

export interface HistoryEntry {
  event: StockEvent;
  qty: FixedQty;
  left: FixedQty;
}

const EMPTY_LEDGER: Ledger = { events: [], qtys: [], levels: [] };
const FIXED_SCALE = 10 ** LIMITS.decimalPlaces;
/** Below this an amount has at most 15 digits, all of which a double keeps. */
const MOST_READ_AS_DOUBLE = 1e7;
/** The same recipes give the same amounts again and again, so each is read once. */
const MOST_AMOUNTS_KEPT = 4000;

function toFixedQty(qty: DecimalText): FixedQty {
  const amount = Number(qty);
  if (amount < MOST_READ_AS_DOUBLE) return BigInt(Math.round(amount * FIXED_SCALE));
  return BigInt(dec(qty).times(FIXED_SCALE).toFixed());
}

export const fromFixedQty = (fixedQty: FixedQty): Decimal =>
  dec(`${fixedQty}e-${LIMITS.decimalPlaces}`);

/** The one rule for stock: a count sets it, purchases add, and nothing takes it below zero. */
function moveStock(stock: FixedQty, reason: StockReason, qty: FixedQty): FixedQty {
  if (reason === 'delivered' || reason === 'waste') return stock > qty ? stock - qty : 0n;
  return reason === 'count' || reason === 'opening' ? qty : stock + qty;
}

export const ledgerOf = (ledgers: Ledgers, itemId: string): Ledger =>
  ledgers.get(itemId) ?? EMPTY_LEDGER;

export const stockLeft = rememberPerObject(({ levels }: Ledger): Decimal =>
  fromFixedQty(levels.at(-1) ?? 0n),
);

/** Newest first. Read its amounts with `fromFixedQty`, as their rows come into view. */
export const historyOf = ({ events, qtys, levels }: Ledger): HistoryEntry[] =>
  events
    .map((event, place) => ({ event, qty: qtys[place] ?? 0n, left: levels[place] ?? 0n }))
    .reverse();

function postingsByItem(events: readonly StockEvent[]): Map<string, Postings> {
  const byItem = new Map<string, Postings>();
  const known = new Map<DecimalText, FixedQty>();
  [...events].sort(compareEvents).forEach(event =>
    event.amounts.forEach(({ itemId, qty }) => {
      let postings = byItem.get(itemId);
      if (!postings) byItem.set(itemId, (postings = { events: [], qtys: [] }));
      let fixedQty = known.get(qty);
      if (fixedQty === undefined) {
        fixedQty = toFixedQty(qty);
        if (known.size < MOST_AMOUNTS_KEPT) known.set(qty, fixedQty);
      }
      postings.events.push(event);
      postings.qtys.push(fixedQty);
    }),
  );
  return byItem;
}

function merged(kept: Postings, gone: Postings, added: Postings): Postings {
  if (kept.events.length === 0) return added;
  const goneIds = new Set(gone.events.map(event => event.id));
  const pairsOf = ({ events, qtys }: Postings): Omit<HistoryEntry, 'left'>[] =>
    events.map((event, place) => ({ event, qty: qtys[place] ?? 0n }));
  const pairs = pairsOf(kept)
    .filter(({ event }) => !goneIds.has(event.id))
    .concat(pairsOf(added))
    .sort((a, b) => compareEvents(a.event, b.event));
  return { events: pairs.map(({ event }) => event), qtys: pairs.map(({ qty }) => qty) };
}

/** Whatever came before the earliest change stands as it is. */
function reworked(ledger: Ledger, gone: Postings, added: Postings): Ledger {
  const firstChanges = gone.events.slice(0, 1).concat(added.events.slice(0, 1));
  const settled =
    1 +
    ledger.events.findLastIndex(event =>
      firstChanges.every(changed => compareEvents(event, changed) < 0),
    );
  const reopened = { events: ledger.events.slice(settled), qtys: ledger.qtys.slice(settled) };
  const { events, qtys } = merged(reopened, gone, added);

  let stock = ledger.levels[settled - 1] ?? 0n;
  const levels = events.map(
    ({ reason }, place) => (stock = moveStock(stock, reason, qtys[place] ?? 0n)),
  );
  if (settled === 0) return { events, qtys, levels };
  return {
    events: ledger.events.slice(0, settled).concat(events),
    qtys: ledger.qtys.slice(0, settled).concat(qtys),
    levels: ledger.levels.slice(0, settled).concat(levels),
  };
}

/** Reworks only the items that these events touch. */
export function withEvents(
  ledgers: Ledgers,
  goneEvents: readonly StockEvent[],
  newEvents: readonly StockEvent[],
): Ledgers {
  const [gone, added] = [postingsByItem(goneEvents), postingsByItem(newEvents)];
  if (gone.size + added.size === 0) return ledgers;
  const next = new Map(ledgers);
  for (const id of new Set([...gone.keys(), ...added.keys()])) {
    next.set(
      id,
      reworked(ledgerOf(ledgers, id), gone.get(id) ?? EMPTY_LEDGER, added.get(id) ?? EMPTY_LEDGER),
    );
  }
  return next;
}
