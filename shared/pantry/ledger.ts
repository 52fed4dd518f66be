import { LIMITS } from '../limits';
import { dec, ZERO, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import { remember, rememberPerObject } from '../remember';
import { compareEvents, type StockEvent, type StockReason } from './stockEvents';

/**
 * An amount as a whole number of the smallest part that a record can hold. It is as exact as a
 * Decimal, and cheap enough to add up ten years of deliveries when the app opens.
 */
type Grains = bigint;

export interface LedgerEntry {
  event: StockEvent;
  qty: DecimalText;
  /** The stock that the event left. Read it through `stockAfter`. */
  left: Grains;
}

/** One item's history, oldest first. Its last entry holds today's stock. */
export type Ledger = readonly LedgerEntry[];
export type Ledgers = ReadonlyMap<string, Ledger>;

const ZEROS = '0'.repeat(LIMITS.decimalPlaces);

function toGrains(qty: DecimalText): Grains {
  const point = qty.indexOf('.');
  if (point < 0) return BigInt(qty + ZEROS);
  return BigInt(qty.replace('.', '') + ZEROS.slice(qty.length - point - 1));
}

export const stockAfter = rememberPerObject(({ left }: LedgerEntry): Decimal =>
  dec(`${left}e-${LIMITS.decimalPlaces}`),
);

export function stockIn(ledger: Ledger): Decimal {
  const latest = ledger.at(-1);
  return latest ? stockAfter(latest) : ZERO;
}

/** The one rule for stock: a count sets it, purchases add, and nothing takes it below zero. */
function moveStock(stock: Grains, reason: StockReason, qty: Grains): Grains {
  if (reason === 'delivered' || reason === 'waste') return stock > qty ? stock - qty : 0n;
  return reason === 'count' || reason === 'opening' ? qty : stock + qty;
}

function entriesByItem(events: readonly StockEvent[]): Map<string, LedgerEntry[]> {
  const byItem = new Map<string, LedgerEntry[]>();
  for (const event of events) {
    event.amounts.forEach(({ itemId, qty }) => {
      const entry = { event, qty, left: 0n };
      const entries = byItem.get(itemId);
      if (entries) entries.push(entry);
      else byItem.set(itemId, [entry]);
    });
  }
  return byItem;
}

/** Reworks only the items that these events touch, and only from the earliest of them onwards. */
export function withEvents(
  ledgers: Ledgers,
  gone: readonly StockEvent[],
  arrived: readonly StockEvent[],
): Ledgers {
  const inOrder = [...arrived].sort(compareEvents);
  const [earliest] = [...gone, ...inOrder.slice(0, 1)].sort(compareEvents);
  if (!earliest) return ledgers;

  const goneIds = new Set(gone.map(event => event.id));
  const added = entriesByItem(inOrder);
  const grainsOf = remember(toGrains);
  const next = new Map(ledgers);

  for (const itemId of new Set([...added.keys(), ...entriesByItem(gone).keys()])) {
    const before = ledgers.get(itemId) ?? [];
    const settled = before.findLastIndex(({ event }) => compareEvents(event, earliest) < 0) + 1;
    const reopened = before
      .slice(settled)
      .filter(({ event }) => !goneIds.has(event.id))
      .map(entry => ({ ...entry }));
    const entries = reopened.concat(added.get(itemId) ?? []);
    if (reopened.length > 0) entries.sort((a, b) => compareEvents(a.event, b.event));

    let stock = before[settled - 1]?.left ?? 0n;
    entries.forEach(entry => {
      entry.left = stock = moveStock(stock, entry.event.reason, grainsOf(entry.qty));
    });
    next.set(itemId, before.slice(0, settled).concat(entries));
  }
  return next;
}
