import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAct } from '../../../hooks/useAct';
import { titleOf } from '../../../shared/orders/details';
import type { Order } from '../../../shared/records/order';
import { restoreOrder } from '../../../store/actions/orders';

export function DeletedOrder({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const act = useAct();
  return (
    <InnerScreen title="Order">
      <EmptyState
        icon={Trash2}
        title="This order was deleted"
        hint={`You can bring “${titleOf(order)}” back just as it was.`}
        action={{
          label: 'Restore order',
          onPress: () => act(restoreOrder(order.id), { done: 'Order restored' }),
        }}
        secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </InnerScreen>
  );
}
