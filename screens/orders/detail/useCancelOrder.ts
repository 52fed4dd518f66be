import { useChoose } from '../../../contexts/ConfirmContext';
import { useAct } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { totalPaid } from '../../../shared/orders/balance';
import type { Order } from '../../../shared/records/order';
import { cancelOrder } from '../../../store/actions/orders';
import { selectOrderPayments } from '../../../store/selectors/relations';

/** Asks first, and where money was paid, whether it is kept or refunded. */
export function useCancelOrder(order: Order): () => Promise<void> {
  const act = useAct();
  const choose = useChoose();
  const money = useMoney();
  const paid = totalPaid(useAppSelector(state => selectOrderPayments(state, order.id)));

  return async () => {
    const answer = await choose<'keep' | 'refund'>({
      title: 'Cancel this order?',
      cancelLabel: 'Don’t cancel',
      ...(paid.gt(0)
        ? {
            message: `${money(paid)} has been paid. Money that you keep counts as revenue. A refund is only recorded here, so send it yourself.`,
            choices: [
              { value: 'refund', label: `Cancel and refund ${money(paid)}`, danger: true },
              { value: 'keep', label: `Cancel and keep ${money(paid)}`, danger: true },
            ],
          }
        : {
            message: 'It leaves your reminders and shopping list. You can reopen it later.',
            choices: [{ value: 'keep', label: 'Cancel order', danger: true }],
          }),
    });
    if (answer) act(cancelOrder(order.id, answer), { done: 'Order cancelled', undo: true });
  };
}
