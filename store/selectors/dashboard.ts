import { createSelector } from '@reduxjs/toolkit';
import type { OrderView } from '../../shared/orders/filters';
import { upNext } from '../../shared/orders/upNext';
import type { TableName } from '../../shared/records/tables';
import type { RootState } from '../state';
import { selectLive } from '../tables/views';
import { selectOrdersIn } from './orderLists';
import { selectActiveOrders } from './orders';

/** The orders behind each figure on the Dashboard. */
export const FIGURES = {
  overdue: { filter: 'overdue' },
  today: { filter: 'active', narrowTo: 'today' },
  tomorrow: { filter: 'active', narrowTo: 'tomorrow' },
  active: { filter: 'active' },
  enquiries: { filter: 'enquiry', narrowTo: 'new' },
  unpaid: { filter: 'complete', narrowTo: 'owing' },
  toCollect: { filter: 'active', narrowTo: 'owing' },
} as const satisfies Record<string, OrderView>;

export const selectCount = (state: RootState, view: OrderView): number =>
  selectOrdersIn(state, view).length;

export const selectUpNext = createSelector(
  [selectActiveOrders, (state: RootState) => selectCount(state, FIGURES.overdue)],
  upNext,
);

export const selectHasAny = (state: RootState, table: TableName): boolean =>
  selectLive(state, table).length > 0;
