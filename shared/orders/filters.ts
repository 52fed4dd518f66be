import type { Order } from '../records/order';
import { isActive, isEnquiry } from './status';
import type { Urgency } from './urgency';

export type OrderFilter = 'all' | 'enquiry' | 'active' | 'overdue' | 'complete';
export type Narrowing = 'today' | 'tomorrow' | 'new' | 'owing';

/** A Dashboard figure counts one of these and opens the same one, so the two always agree. */
export interface OrderView {
  filter: OrderFilter;
  narrowTo?: Narrowing;
}

interface OrderFacts {
  urgencyOf(order: Order): Urgency | null;
  isOwing(order: Order): boolean;
}

const HOLDS: Record<OrderFilter | Narrowing, (order: Order, facts: OrderFacts) => boolean> = {
  all: () => true,
  enquiry: isEnquiry,
  active: ({ status }) => isActive(status),
  overdue: (order, facts) => facts.urgencyOf(order) === 'overdue',
  complete: ({ status }) => status === 'delivered',
  today: (order, facts) => facts.urgencyOf(order) === 'today',
  tomorrow: (order, facts) => facts.urgencyOf(order) === 'tomorrow',
  new: ({ status }) => status === 'enquiry',
  owing: (order, facts) => facts.isOwing(order),
};

export function ordersIn(
  orders: readonly Order[],
  { filter, narrowTo }: OrderView,
  facts: OrderFacts,
): Order[] {
  const filtered = orders.filter(order => HOLDS[filter](order, facts));
  return narrowTo ? filtered.filter(order => HOLDS[narrowTo](order, facts)) : filtered;
}
