import type { RecordOf, TableName } from '../../shared/records/tables';
import { rememberPerObject } from '../../shared/remember';
import { compareText } from '../../shared/text';
import {
  differenceOf,
  EMPTY_TABLE,
  findIn,
  type Chunk,
  type Stored,
  type Table,
  type TableDifference,
  type Tables,
} from './table';

interface WithTables {
  tables: Tables;
}

export type View<Result> = (state: WithTables) => Result;

export interface Groups<Row> {
  /** The same array for as long as nothing in it changes. */
  of(key: string): readonly Row[];
}

type Compare<Row> = (a: Row, b: Row) => number;

const NONE: readonly never[] = [];

/** Past this many changes, sorting afresh beats placing them one by one. */
const MOST_TO_PLACE = 200;

/** Finds a deleted record too: it stays in history and costs. */
export const selectRecord = <Name extends TableName>(
  state: WithTables,
  table: Name,
  id: string,
): RecordOf<Name> | undefined => findIn(state.tables[table], id);

const liveInChunk = rememberPerObject((chunk: Chunk<Stored>) =>
  Array.from(chunk.values()).filter(record => !record.deletedAt),
);
const liveInTable = rememberPerObject((table: Table<Stored>) =>
  ([] as Stored[]).concat(...table.map(liveInChunk)),
);

/** The records that are not deleted, in no order. */
export const selectLive = <Name extends TableName>(
  state: WithTables,
  table: Name,
): readonly RecordOf<Name>[] => liveInTable(state.tables[table]) as RecordOf<Name>[];

/**
 * A selector over a whole table that, after its first run, works only on the records that changed.
 * `advance` gets deleted records too, and must not alter the result that it is given.
 */
export function following<Name extends TableName, Result>(
  name: Name,
  empty: Result,
  advance: (result: Result, difference: TableDifference<RecordOf<Name>>) => Result,
): View<Result> {
  let seen: Table<RecordOf<Name>> = EMPTY_TABLE;
  let result = empty;
  return ({ tables }) => {
    const table = tables[name];
    if (table !== seen) {
      result = advance(result, differenceOf(seen, table));
      seen = table;
    }
    return result;
  };
}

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

/** A table's live records by a key, such as their parent's id. A null key leaves one out. */
export function groupedBy<Name extends TableName>(
  name: Name,
  keyOf: (record: RecordOf<Name>) => string | null,
  options: { order?: Compare<RecordOf<Name>>; withDeleted?: boolean } = {},
): View<Groups<RecordOf<Name>>> {
  type Row = RecordOf<Name>;
  const compare = thenById(options.order);
  const groupsIn = (all: Map<string, Row[]>): Groups<Row> & { all: Map<string, Row[]> } => ({
    all,
    of: key => all.get(key) ?? NONE,
  });
  const listedKey = (record: Row): string | null =>
    record.deletedAt && !options.withDeleted ? null : keyOf(record);

  return following(name, groupsIn(new Map()), (before, { gone, arrived }) => {
    const changed = new Map<string, Row[]>();
    const copyOfGroup = (record: Row): Row[] | undefined => {
      const key = listedKey(record);
      if (key === null) return undefined;
      let group = changed.get(key);
      if (!group) changed.set(key, (group = before.all.get(key)?.slice() ?? []));
      return group;
    };
    gone.forEach(record => {
      const group = copyOfGroup(record);
      group?.splice(group.indexOf(record), 1);
    });
    arrived.forEach(record => copyOfGroup(record)?.push(record));
    if (changed.size === 0) return before;

    const all = new Map(before.all);
    changed.forEach((group, key) => all.set(key, group.length > 1 ? group.sort(compare) : group));
    return groupsIn(all);
  });
}
