import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAct, useWhenWritable } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useAppStore } from '../../../hooks/useStore';
import type { Order } from '../../../shared/records/order';
import { listOf } from '../../../shared/text';
import { deleteOrder } from '../../../store/actions/orders';
import { selectOrderUses } from '../../../store/selectors/orderDetail';
import { selectOrderRevenue } from '../../../store/selectors/revenue';

export function DeleteOrderButton({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const act = useAct();
  const money = useMoney();
  const confirm = useConfirm();
  const whenWritable = useWhenWritable();

  async function askToDelete(): Promise<void> {
    const uses = selectOrderUses(store.getState(), order.id);
    const revenue = selectOrderRevenue(store.getState(), order.id);
    const consequences = [
      revenue.gt(0) && `This takes ${money(revenue)} off your revenue.`,
      uses.length > 0 && `It has ${listOf(uses)}, which will stay on record.`,
      'The order leaves your lists, reminders and Insights.',
      order.status === 'delivered' && 'What it took from the pantry is not put back.',
    ];
    const agreed = await confirm({
      title: 'Delete this order?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Delete order',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed && act(deleteOrder(order.id), { done: 'Order deleted', undo: true }))
      navigation.goBack();
  }

  return (
    <TextButton
      label="Delete order"
      icon={Trash2}
      colour="danger"
      onPress={() => whenWritable(() => void askToDelete())}
      className="mt-2 self-center"
    />
  );
}
