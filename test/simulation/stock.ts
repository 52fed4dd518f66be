import type { Changes } from '../../shared/records/tables';

export const live = <Row extends { deletedAt: string | null }>(records: Row[] = []) =>
  records.filter(record => !record.deletedAt);

/** An item's stock, worked out with none of the app's code. Each delivered order deducts once. */
export function expectedStock(
  item: { id: string; stockQty: string | number },
  usedPerOrder: number,
  { shoppingTicks, stockAdjustments, deliveries }: Changes,
) {
  const events = [
    ...live(shoppingTicks).map(tick => ({ ...tick, at: tick.tickedAt, reason: 'bought' as const })),
    ...live(stockAdjustments).map(adjustment => ({ ...adjustment, at: adjustment.adjustedAt })),
    ...live(deliveries).map(delivery => ({ ...delivery, at: delivery.deliveredAt })),
  ].sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));

  const delivered = new Set<string>();
  let stock = Number(item.stockQty);
  for (const event of events) {
    if ('orderId' in event) {
      if (!delivered.has(event.orderId)) stock -= usedPerOrder;
      delivered.add(event.orderId);
    } else if (event.itemId === item.id) {
      if (event.reason === 'count') stock = 0;
      stock += Number(event.qty) * (event.reason === 'waste' ? -1 : 1);
    }
    stock = Math.max(0, stock);
  }
  return stock;
}
