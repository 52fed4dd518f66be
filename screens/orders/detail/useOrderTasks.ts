import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWhenWritable } from '../../../hooks/useAct';
import type { OrderTask, ScreenProps } from '../../../navigation/params';
import type { Order } from '../../../shared/records/order';
import type { OrderSheet } from './useOrderMoves';

/** Starts one of an order's tasks when asked, and `arrivalTask` as soon as there is one. */
export function useOrderTasks(
  order: Order,
  arrivalTask: OrderTask | undefined,
  open: (sheet: OrderSheet) => void,
): (task: OrderTask) => void {
  const navigation = useNavigation<ScreenProps<'Order'>['navigation']>();
  const whenWritable = useWhenWritable();

  const tasks: Record<OrderTask, () => void> = {
    quote: () => navigation.navigate('Documents'),
    invoice: () => navigation.navigate('Documents'),
    timer: () => navigation.navigate('Timer', { orderId: order.id }),
    status: () => open('status'),
    again: () => navigation.push('OrderEditor', { copyOfId: order.id }),
  };
  const start = (task: OrderTask): void => whenWritable(tasks[task]);

  const arrive = useEffectEvent((task: OrderTask) => {
    navigation.setParams({ task: undefined });
    start(task);
  });
  useEffect(() => {
    if (arrivalTask) arrive(arrivalTask);
  }, [arrivalTask]);

  return start;
}
