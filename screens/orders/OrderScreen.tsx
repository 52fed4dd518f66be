import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { selectOrderPricing } from '../../store/selectors/costs';
import { selectOrder } from '../../store/selectors/orders';
import { MissingOrder } from './detail/MissingOrder';
import { OrderDetail } from './detail/OrderDetail';

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>): ReactElement {
  const order = useAppSelector(state => selectOrder(state, params.orderId));
  const pricing = useAppSelector(state => selectOrderPricing(state, params.orderId));
  return order && pricing && !order.deletedAt ? (
    <OrderDetail key={order.id} order={order} pricing={pricing} arrivalTask={params.task} />
  ) : (
    <MissingOrder order={order} />
  );
}
