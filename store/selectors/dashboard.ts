import { createSelector } from '@reduxjs/toolkit';
import type { OrderView } from '../../shared/orders/filters';
import type { Order } from '../../shared/records/order';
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

const UP_NEXT = 3;

export const selectCount = (state: RootState, view: OrderView): number =>
  selectOrdersIn(state, view).length;

/** The soonest active orders. A pile of overdue ones never hides the next that is still on time. */
export const selectUpNext = createSelector(
  [selectActiveOrders, (state: RootState) => selectCount(state, FIGURES.overdue)],
  (active, overdueCount): Order[] => {
    const onTime = active.slice(overdueCount, overdueCount + UP_NEXT);
    const room = onTime.length > 0 ? UP_NEXT - 1 : UP_NEXT;
    return [...active.slice(0, Math.min(overdueCount, room)), ...onTime].slice(0, UP_NEXT);
  },
);

export const selectHasAny = (state: RootState, table: TableName): boolean =>
  selectLive(state, table).length > 0;
