import { useAppSelector } from '../../hooks/useStore';
import { titleOf } from '../../shared/orders/details';
import { selectOrder } from '../../store/selectors/orders';

/** Time stays on record after its order is deleted, and may reach a phone before it. */
export function useOrderTitle(orderId: string): string {
  const order = useAppSelector(state => selectOrder(state, orderId));
  if (!order) return 'Not synced yet';
  return order.deletedAt ? `${titleOf(order)} (deleted)` : titleOf(order);
}
