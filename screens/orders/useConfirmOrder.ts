import { useAct } from '../../hooks/useAct';
import { useAskForNotifications } from '../../hooks/useAskForNotifications';
import { useAppStore } from '../../hooks/useStore';
import { describeShortages } from '../../shared/pantry/warnings';
import type { Instant } from '../../shared/records/fields';
import { confirmOrder, undoMove } from '../../store/actions/orders';
import { selectLocale } from '../../store/selectors/phone';
import { selectOrderShortages } from '../../store/selectors/stock';

/** Confirms the order and names what the pantry lacks for it. Says whether it was confirmed. */
export function useConfirmOrder(orderId: string): (dueAt?: Instant) => boolean {
  const act = useAct();
  const store = useAppStore();
  const askForNotifications = useAskForNotifications();

  return dueAt => {
    const state = store.getState();
    const lacks = describeShortages(selectOrderShortages(state, orderId), selectLocale(state));
    const done = lacks ? `Order confirmed. ${lacks}` : 'Order confirmed';
    const saved = act(confirmOrder(orderId, dueAt), { done, undo: undoMove(orderId) });
    if (saved) askForNotifications();
    return saved !== null;
  };
}
