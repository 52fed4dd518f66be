import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import type { OrderTask } from '../../../navigation/params';
import { isOpen } from '../../../shared/orders/status';
import type { Order, OrderStatus } from '../../../shared/records/order';
import { ORDER_TASKS } from '../orderTasks';
import type { OrderMoves } from './useOrderMoves';

const TASKS: readonly OrderTask[] = ['quote', 'timer', 'status', 'invoice', 'again'];

function footerTask(status: OrderStatus): OrderTask {
  if (status === 'enquiry') return 'quote';
  return isOpen(status) ? 'timer' : 'again';
}

/** Every task is in sight once: one in the footer, and these as tiles. */
export const tasksBesideFooter = (status: OrderStatus): OrderTask[] =>
  TASKS.filter(task => task !== footerTask(status));

interface OrderFooterProps {
  order: Order;
  moves: OrderMoves;
  onTask: (task: OrderTask) => void;
}

export function OrderFooter({ order: { status }, moves, onTask }: OrderFooterProps): ReactElement {
  const isNarrow = useIsNarrow();
  const { label, icon } = ORDER_TASKS[footerTask(status)];
  const task = {
    label,
    icon: isNarrow ? undefined : icon,
    onPress: () => onTask(footerTask(status)),
  };
  const next = status === 'cancelled' ? moves.back : moves.forward;
  if (!next) return <Button {...task} />;

  const move = { label: next.label, onPress: next.onPress };
  // An enquiry's next move is made by sending its quote.
  const [other, main] = status === 'enquiry' ? [move, task] : [task, move];
  return (
    <ButtonRow>
      <Button {...other} variant="outline" />
      <Button {...main} />
    </ButtonRow>
  );
}
