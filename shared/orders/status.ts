import type { Delivery, Order, OrderStatus } from '../records/order';

export const STATUS_NAMES: Record<OrderStatus, string> = {
  enquiry: 'Enquiry',
  quoted: 'Awaiting reply',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const isActive = (status: OrderStatus): boolean =>
  status === 'confirmed' || status === 'in_progress' || status === 'ready';

/** Neither delivered nor cancelled. */
export const isOpen = (status: OrderStatus): boolean =>
  status !== 'delivered' && status !== 'cancelled';

/** Two phones may each deliver an order. Only the earliest live delivery counts. */
export function countedDelivery(deliveries: readonly Delivery[]): Delivery | undefined {
  let earliest: Delivery | undefined;
  for (const delivery of deliveries) {
    if (delivery.deletedAt) continue;
    if (!earliest || delivery.deliveredAt + delivery.id < earliest.deliveredAt + earliest.id) {
      earliest = delivery;
    }
  }
  return earliest;
}

/** The order's deliveries, undone ones included, outrank whatever a stale edit saved. */
export function statusOf(order: Order, deliveries: readonly Delivery[]): OrderStatus {
  if (countedDelivery(deliveries)) return 'delivered';
  return order.status === 'delivered' && deliveries.length > 0 ? 'ready' : order.status;
}

/** Not yet agreed, whether or not a quote has gone. */
export const isEnquiry = ({ status }: Order): boolean =>
  status === 'enquiry' || status === 'quoted';
