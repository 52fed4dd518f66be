import type { ReactElement } from 'react';
import { ActionMenu } from '../../../components/overlays/ActionMenu';
import { STATUS_NAMES } from '../../../shared/orders/status';
import type { Order } from '../../../shared/records/order';
import { ORDER_TASKS } from '../orderTasks';
import type { OrderMoves } from './useOrderMoves';

interface StatusMenuProps {
  order: Order;
  moves: OrderMoves;
  onClose: () => void;
}

export function StatusMenu({ order: { status }, moves, onClose }: StatusMenuProps): ReactElement {
  const now = `Now: ${STATUS_NAMES[status]}`;
  return (
    <ActionMenu
      title={ORDER_TASKS.status.label}
      subtitle={status === 'enquiry' ? `${now}. Sending a quote moves it on.` : now}
      actions={[moves.forward, moves.back, moves.cancel]}
      onClose={onClose}
    />
  );
}
