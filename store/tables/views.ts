import type { RecordOf, TableName } from '../../shared/records/tables';
import { rememberPerObject } from '../../shared/remember';
import { compareText } from '../../shared/text';
import { following, type View, type WithTables } from './following';
import { findIn, type Chunk, type Stored, type Table } from './table';

export type Compare<Row> = (a: Row, b: Row) => number;

const NONE: readonly never[] = [];

/** Past this many changes, sorting afresh beats placing them one by one. */
const MOST_TO_PLACE = 200;

/** Finds a deleted record too: it stays in history and costs. */
export const selectRecord = <Name extends TableName>(
  state: WithTables,
  table: Name,
  id: string,
): RecordOf<Name> | undefined => findIn(state.tables[table], id);

/** Lists each chunk once, so that after a save only the chunk that changed is read again. */
function listing(
  listChunk: (chunk: Chunk<Stored>) => Chunk<Stored>,
): (table: Table<Stored>) => Stored[] {
  const remembered = rememberPerObject(listChunk);
  return rememberPerObject(table => ([] as Stored[]).concat(...table.map(remembered)));
}

const allInTable = listing(chunk => chunk);
const liveInTable = listing(chunk => chunk.filter(record => !record.deletedAt));

/** Every record, the deleted ones too, in no order. */
export const selectAll = <Name extends TableName>(
  state: WithTables,
  table: Name,
): readonly RecordOf<Name>[] => allInTable(state.tables[table]) as RecordOf<Name>[];

/** The records that are not deleted, in no order. */
export const selectLive = <Name extends TableName>(
  state: WithTables,
  table: Name,
): readonly RecordOf<Name>[] => liveInTable(state.tables[table]) as RecordOf<Name>[];

export const thenById =
  <Row extends Stored>(compare?: Compare<Row>): Compare<Row> =>
  (a, b) =>
    compare?.(a, b) || compareText(a.id, b.id);

/** A table's live records in order. */
export function sortedBy<Name extends TableName>(
  name: Name,
  order: Compare<RecordOf<Name>>,
): View<readonly RecordOf<Name>[]> {
  const compare = thenById(order);
  return following<Name, readonly RecordOf<Name>[]>(name, NONE, (sorted, { gone, arrived }) => {
    const added = arrived.filter(record => !record.deletedAt);
    if (gone.length + added.length > MOST_TO_PLACE) {
      const dropped = new Set(gone);
      return [...sorted.filter(record => !dropped.has(record)), ...added].sort(compare);
    }
    const next = sorted.slice();
    for (const record of gone) {
      if (!record.deletedAt) next.splice(placeFor(record, next, compare), 1);
    }
    for (const record of added) next.splice(placeFor(record, next, compare), 0, record);
    return next;
  });
}

function placeFor<Row>(record: Row, sorted: readonly Row[], compare: Compare<Row>): number {
  return firstIndexWhere(sorted, other => compare(other, record) >= 0);
}

/** A binary search: where `isPast` first holds, given that it holds from there to the end. */
export function firstIndexWhere<Row>(
  sorted: readonly Row[],
  isPast: (row: Row) => boolean,
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(sorted[middle] as Row)) high = middle;
    else low = middle + 1;
  }
  return low;
}
