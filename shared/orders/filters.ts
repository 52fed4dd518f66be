import type { Order } from '../records/order';
import { isActive } from './status';
import type { Urgency } from './urgency';

export type OrderFilter = 'all' | 'enquiry' | 'active' | 'overdue' | 'complete';
export type Narrowing = 'today' | 'tomorrow' | 'new' | 'owing';

/** A Dashboard figure counts one of these and opens the same one, so the two always agree. */
export interface OrderView {
  filter: OrderFilter;
  narrowTo?: Narrowing;
}

interface Standing {
  urgencyOf(order: Order): Urgency | null;
  isOwing(order: Order): boolean;
}

/** Not yet agreed, whether or not a quote has gone. */
export const isEnquiry = ({ status }: Order): boolean =>
  status === 'enquiry' || status === 'quoted';

const HOLDS: Record<OrderFilter | Narrowing, (order: Order, standing: Standing) => boolean> = {
  all: () => true,
  enquiry: isEnquiry,
  active: ({ status }) => isActive(status),
  overdue: (order, standing) => standing.urgencyOf(order) === 'overdue',
  complete: ({ status }) => status === 'delivered',
  today: (order, standing) => standing.urgencyOf(order) === 'today',
  tomorrow: (order, standing) => standing.urgencyOf(order) === 'tomorrow',
  new: ({ status }) => status === 'enquiry',
  owing: (order, standing) => standing.isOwing(order),
};

export function ordersIn(
  orders: readonly Order[],
  { filter, narrowTo }: OrderView,
  standing: Standing,
): Order[] {
  const filtered = orders.filter(order => HOLDS[filter](order, standing));
  return narrowTo ? filtered.filter(order => HOLDS[narrowTo](order, standing)) : filtered;
}
