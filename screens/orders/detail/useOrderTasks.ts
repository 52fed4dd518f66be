import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import type { OrderTask, ScreenProps } from '../../../navigation/params';
import type { Order } from '../../../shared/records/order';
import { useOpenDocument } from '../../documents/useOpenDocument';
import type { OrderSheet } from './useOrderMoves';

/** Starts one of an order's tasks when asked, and `arrivalTask` as soon as there is one. */
export function useOrderTasks(
  order: Order,
  arrivalTask: OrderTask | undefined,
  open: (sheet: OrderSheet) => void,
): { start: (task: OrderTask) => void; sheets: ReactNode } {
  const navigation = useNavigation<ScreenProps<'Order'>['navigation']>();
  const whenWritable = useWhenWritable();
  const documents = useOpenDocument();

  const tasks: Record<OrderTask, () => void> = {
    quote: () => documents.open(order.id, 'quote'),
    invoice: () => documents.open(order.id, 'invoice'),
    timer: () => open('timer'),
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

  return { start, sheets: documents.sheet };
}
