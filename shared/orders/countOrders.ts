import type { Order } from '../records/order';
import { countsInWords } from '../text';
import { isEnquiry } from './status';

/** "2 orders, 1 enquiry", leaving out cancelled ones. Null if that leaves none. */
export function countOrders(orders: readonly Order[]): string | null {
  const enquiries = orders.filter(isEnquiry).length;
  const agreed = orders.filter(({ status }) => status !== 'cancelled').length - enquiries;
  return countsInWords({ order: agreed, enquiry: enquiries }).join(', ') || null;
}
