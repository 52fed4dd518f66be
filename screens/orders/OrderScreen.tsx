import type { ReactElement } from 'react';
import { NotSyncedScreen } from '../../components/feedback/NotSyncedScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { selectOrderPricing } from '../../store/selectors/costs';
import { selectOrder } from '../../store/selectors/orders';
import { DeletedOrder } from './detail/DeletedOrder';
import { OrderDetail } from './detail/OrderDetail';

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>): ReactElement {
  const order = useAppSelector(state => selectOrder(state, params.orderId));
  const pricing = useAppSelector(state => selectOrderPricing(state, params.orderId));
  if (order?.deletedAt) return <DeletedOrder order={order} />;
  if (!order || !pricing) return <NotSyncedScreen title="Order" />;
  return <OrderDetail key={order.id} order={order} pricing={pricing} arrivalTask={params.task} />;
}
