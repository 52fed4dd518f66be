import type { UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_TABLES, withChanges, type Tables } from '../tables/table';
import { bakeryClosed, bakeryOpened, changesQueued, changesReceived } from './events';

/** A plain reducer: Immer would walk and freeze every record of a ten-year bakery at start-up. */
export function tablesReducer(tables: Tables = EMPTY_TABLES, action: UnknownAction): Tables {
  if (changesQueued.match(action)) return withChanges(tables, action.payload.changes);
  if (changesReceived.match(action)) return withChanges(tables, action.payload);
  if (bakeryOpened.match(action)) return action.payload.tables;
  return bakeryClosed.match(action) ? EMPTY_TABLES : tables;
}
