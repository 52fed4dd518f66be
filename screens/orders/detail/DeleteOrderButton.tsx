import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { describeOrderDeletion } from '../../../shared/orders/deletion';
import type { Order } from '../../../shared/records/order';
import { deleteOrder } from '../../../store/actions/orders';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectOrderUses } from '../../../store/selectors/orderDetail';
import { selectOrderRevenue } from '../../../store/selectors/revenue';

export function DeleteOrderButton({ order }: { order: Order }): ReactElement {
  const deleteRecord = useDeleteRecord();

  const askToDelete = (): void =>
    deleteRecord({
      name: 'this order',
      noun: 'order',
      describe: state =>
        describeOrderDeletion(
          {
            status: order.status,
            uses: selectOrderUses(state, order.id),
            revenue: selectOrderRevenue(state, order.id),
          },
          selectMoneyStyle(state),
        ),
      action: deleteOrder(order.id),
      done: 'Order deleted',
    });

  return (
    <TextButton
      label="Delete order"
      icon={Trash2}
      colour="danger"
      onPress={askToDelete}
      className="mt-2 self-center"
    />
  );
}
