import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/graphics/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Card } from '../../../components/surfaces/Card';
import { useAppSelector } from '../../../hooks/useStore';
import { nameOnOrder } from '../../../shared/orders/details';
import type { Order } from '../../../shared/records/order';
import { selectRecord } from '../../../store/tables/views';

export function CustomerCard({ order }: { order: Order }): ReactElement {
  const { customerId } = order;
  const navigation = useNavigation();
  const customer = useAppSelector(state => selectRecord(state, 'customers', customerId));
  return (
    <Card padding="rows">
      <ListRow
        leading={<Avatar name={customer?.name ?? ''} />}
        title={nameOnOrder(customer)}
        subtitle={order.source === 'booking_form' ? 'From your booking form' : undefined}
        onPress={() => navigation.navigate('Customer', { customerId })}
      />
    </Card>
  );
}
