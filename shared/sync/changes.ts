import { TABLE_NAMES, type AnyRecord, type Changes, type TableName } from '../records/tables';

/** One record, with the table that it belongs to. */
export interface Change {
  table: TableName;
  record: AnyRecord;
}

export const recordKey = (table: string, id: string): string => `${table}/${id}`;

export const keyOf = ({ table, record }: Change): string => recordKey(table, record.id);

export const listChanges = (changes: Changes): Change[] =>
  TABLE_NAMES.flatMap(table => (changes[table] ?? []).map(record => ({ table, record })));

export function groupChanges(list: Iterable<Change>): Changes {
  const changes: Partial<Record<TableName, AnyRecord[]>> = {};
  for (const { table, record } of list) (changes[table] ??= []).push(record);
  return changes as Changes;
}
