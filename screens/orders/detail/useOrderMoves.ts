import Ban from 'lucide-react-native/icons/ban';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { MenuAction } from '../../../components/overlays/ActionMenu';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAct } from '../../../hooks/useAct';
import { canMove, lacksDateFor, statusBefore } from '../../../shared/orders/moves';
import { isEnquiry, STATUS_NAMES } from '../../../shared/orders/status';
import type { Instant } from '../../../shared/records/fields';
import type { Order, OrderStatus } from '../../../shared/records/order';
import { advanceOrder, undoMove } from '../../../store/actions/orders';
import { useConfirmOrder } from '../useConfirmOrder';
import { useCancelOrder } from './useCancelOrder';

export type OrderSheet = 'price' | 'payment' | 'status' | 'dueDate' | 'deliver' | 'timer';

/** Each is false where the order's status does not allow it. */
export interface OrderMoves {
  forward: MenuAction | false;
  back: MenuAction | false;
  cancel: MenuAction | false;
  /** Says whether the order was confirmed. */
  confirm: (dueAt?: Instant) => boolean;
  /** A deposit means yes, and an order left unconfirmed would never remind or warn. */
  offerToConfirm: () => Promise<void>;
}

export function useOrderMoves(order: Order, open: (sheet: OrderSheet) => void): OrderMoves {
  const act = useAct();
  const ask = useConfirm();
  const askToCancel = useCancelOrder(order);
  const confirm = useConfirmOrder(order.id);
  const before = statusBefore(order);
  const undo = undoMove(order.id);

  const agree = {
    icon: CalendarCheck,
    onPress: () => (lacksDateFor(order, 'confirmed') ? open('dueDate') : confirm()),
  };
  const forward: Record<OrderStatus, MenuAction | false> = {
    enquiry: { ...agree, label: 'Already agreed', hint: 'Confirms it without a quote' },
    quoted: { ...agree, label: 'Mark confirmed', hint: 'The customer said yes' },
    confirmed: {
      label: 'Mark in progress',
      hint: 'You have started on it',
      icon: ChefHat,
      onPress: () =>
        act(advanceOrder(order.id, 'in_progress'), { done: 'Marked in progress', undo }),
    },
    in_progress: {
      label: 'Mark ready',
      hint: 'Finished and waiting to go',
      icon: Cake,
      onPress: () => act(advanceOrder(order.id, 'ready'), { done: 'Marked ready', undo }),
    },
    ready: {
      label: 'Mark delivered',
      hint: 'Takes what it used from your pantry',
      icon: PackageCheck,
      onPress: () => open('deliver'),
    },
    delivered: false,
    cancelled: false,
  };

  async function offerToConfirm(): Promise<void> {
    if (!isEnquiry(order)) return;
    const isAgreed = await ask({
      title: 'Confirm this order too?',
      message:
        'Only confirmed orders get reminders, and count on your Home screen and shopping list.',
      confirmLabel: 'Confirm order',
      cancelLabel: 'Not yet',
    });
    if (isAgreed) agree.onPress();
  }

  function backTo(status: OrderStatus): MenuAction {
    const hint = `Back to ${STATUS_NAMES[status]}`;
    const label =
      order.status === 'cancelled' ? 'Reopen order' : `Undo “${STATUS_NAMES[order.status]}”`;
    return {
      label,
      hint: order.status === 'delivered' ? `${hint}, with its stock put back` : hint,
      icon: Undo2,
      onPress: () => act(undo, { done: hint, undo: true }),
    };
  }

  return {
    forward: forward[order.status],
    back: before !== null && backTo(before),
    cancel: canMove(order.status, 'cancelled') && {
      label: 'Cancel order',
      icon: Ban,
      tone: 'danger',
      onPress: askToCancel,
    },
    confirm,
    offerToConfirm,
  };
}
