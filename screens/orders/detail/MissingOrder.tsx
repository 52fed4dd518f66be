import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAct } from '../../../hooks/useAct';
import { titleOf } from '../../../shared/orders/details';
import type { Order } from '../../../shared/records/order';
import { restoreOrder } from '../../../store/actions/orders';

/** An order that was deleted, here or on another device, or that has not arrived yet. */
export function MissingOrder({ order }: { order: Order | undefined }): ReactElement {
  const navigation = useNavigation();
  const act = useAct();
  return (
    <InnerScreen title="Order">
      <EmptyState
        icon={order ? Trash2 : CloudOff}
        title={order ? 'This order was deleted' : 'Not on this phone yet'}
        hint={
          order
            ? `You can bring “${titleOf(order)}” back just as it was.`
            : 'This order will appear after the next sync.'
        }
        action={
          order && {
            label: 'Restore order',
            onPress: () => act(restoreOrder(order.id), { done: 'Order restored' }),
          }
        }
        secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </InnerScreen>
  );
}
