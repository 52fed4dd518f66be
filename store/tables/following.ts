import type { RecordOf, TableName } from '../../shared/records/tables';
import { differenceOf, EMPTY_TABLES, type TableDifference, type Tables } from './table';

export interface WithTables {
  tables: Tables;
}

export type View<Result> = (state: WithTables) => Result;

/**
 * A selector that carries its result forward, so that a save costs only what it changed. `advance`
 * gets the tables as it last saw them, empty at first, and must not alter the result it is given.
 */
export function followingTables<Result>(
  empty: Result,
  advance: (result: Result, before: Tables, after: Tables) => Result,
): View<Result> {
  let seen = EMPTY_TABLES;
  let result = empty;
  return ({ tables }) => {
    if (tables !== seen) {
      result = advance(result, seen, tables);
      seen = tables;
    }
    return result;
  };
}

/** Follows one table. `advance` gets only the records that changed, deleted ones included. */
export const following = <Name extends TableName, Result>(
  name: Name,
  empty: Result,
  advance: (result: Result, difference: TableDifference<RecordOf<Name>>) => Result,
): View<Result> =>
  followingTables(empty, (result, before, after) =>
    before[name] === after[name]
      ? result
      : advance(result, differenceOf(before[name], after[name])),
  );
