import pluralize from 'pluralize';
import type { Order } from '../records/order';
import { isEnquiry } from './filters';

/** How busy a day or a month is: "2 orders, 1 enquiry". */
export function describeLoad(orders: readonly Order[]): string {
  const enquiry = orders.filter(isEnquiry).length;
  const parts = Object.entries({ order: orders.length - enquiry, enquiry }).flatMap(
    ([noun, count]) => (count > 0 ? pluralize(noun, count, true) : []),
  );
  return parts.join(', ') || 'Nothing due';
}
