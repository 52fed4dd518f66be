import {
  TABLE_NAMES,
  type Changes,
  type RecordOf,
  type TableName,
} from '../../shared/records/tables';
import { remember, rememberPerObject } from '../../shared/remember';

/** Part of the stored format: a record's chunk is its place on the disk too. */
const CHUNKS_PER_TABLE = 32;

export interface Stored {
  id: string;
  deletedAt: string | null;
}

/** Just as it is saved, so start-up has nothing to build. A record keeps its place in the list. */
export type Chunk<Row> = readonly Row[];

/** Records are spread over chunks, so that a change copies, compares and saves only its own. */
export type Table<Row> = readonly Chunk<Row>[];

export type Tables = { readonly [Name in TableName]: Table<RecordOf<Name>> };

export interface TableDifference<Row> {
  /** Versions that were replaced or dropped. */
  gone: Row[];
  arrived: Row[];
}

const NO_RECORDS: Chunk<never> = [];

export const EMPTY_TABLE: Table<never> = Array.from({ length: CHUNKS_PER_TABLE }, () => NO_RECORDS);

const buildTables = (tableFor: (name: TableName) => Table<Stored>): Tables =>
  Object.fromEntries(TABLE_NAMES.map(name => [name, tableFor(name)])) as Tables;

/** Makes each table when it is first read. */
export function lazyTables(tableFor: (name: TableName) => Table<Stored>): Tables {
  const tableNamed = remember(tableFor);
  const tables = {};
  for (const name of TABLE_NAMES) {
    Object.defineProperty(tables, name, { enumerable: true, get: () => tableNamed(name) });
  }
  return tables as Tables;
}

export const EMPTY_TABLES = buildTables(() => EMPTY_TABLE);

const chunkOf = (id: string): number => parseInt(id.slice(-2), 16) % CHUNKS_PER_TABLE;

const indexOf = rememberPerObject((chunk: Chunk<Stored>) => {
  const byId = new Map<string, Stored>();
  chunk.forEach(record => byId.set(record.id, record));
  return byId;
});

const recordsById = <Row extends Stored>(
  chunk: Chunk<Row> = NO_RECORDS,
): ReadonlyMap<string, Row> => indexOf(chunk) as Map<string, Row>;

export const findIn = <Row extends Stored>(table: Table<Row>, id: string): Row | undefined =>
  recordsById(table[chunkOf(id)]).get(id);

function withRecords<Row extends Stored>(table: Table<Row>, records: readonly Row[]): Table<Row> {
  if (records.length === 0) return table;
  const copies: Map<string, Row>[] = [];
  for (const record of records) {
    const index = chunkOf(record.id);
    (copies[index] ??= new Map(recordsById(table[index]))).set(record.id, record);
  }
  return table.map((chunk, index) => (copies[index] ? Array.from(copies[index].values()) : chunk));
}

export const withChanges = (tables: Tables, changes: Changes, build = buildTables): Tables =>
  build(name => withRecords<Stored>(tables[name], changes[name] ?? []));

export function differenceOf<Row>(before: Table<Row>, after: Table<Row>): TableDifference<Row> {
  return { gone: onlyIn(before, after), arrived: onlyIn(after, before) };
}

function onlyIn<Row>(table: Table<Row>, other: Table<Row>): Row[] {
  const differing = table.map((chunk, index) => {
    const otherChunk = other[index] ?? NO_RECORDS;
    if (chunk === otherChunk) return NO_RECORDS;
    if (otherChunk.length === 0) return chunk;
    return chunk.filter((record, place) => record !== otherChunk[place]);
  });
  return ([] as Row[]).concat(...differing);
}
