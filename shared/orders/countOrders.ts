import pluralize from 'pluralize';
import type { Order } from '../records/order';
import { isEnquiry } from './filters';

/** "2 orders, 1 enquiry", leaving out cancelled ones. Null if that leaves none. */
export function countOrders(orders: readonly Order[]): string | null {
  const enquiries = orders.filter(isEnquiry).length;
  const agreed = orders.filter(({ status }) => status !== 'cancelled').length - enquiries;
  const parts = [
    agreed > 0 && pluralize('order', agreed, true),
    enquiries > 0 && pluralize('enquiry', enquiries, true),
  ];
  return parts.filter(Boolean).join(', ') || null;
}
