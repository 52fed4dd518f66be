import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/graphics/Avatar';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { ListRow } from '../../../components/lists/ListRow';
import { Card } from '../../../components/surfaces/Card';
import { useAppSelector } from '../../../hooks/useStore';
import { describeNthOrder, nameOnOrder } from '../../../shared/orders/details';
import type { Order } from '../../../shared/records/order';
import { selectCustomer } from '../../../store/selectors/customers';
import { selectCustomerOrders } from '../../../store/selectors/orders';
import { ContactButtons } from '../../customers/ContactButtons';

export function CustomerCard({ order }: { order: Order }): ReactElement {
  const { customerId } = order;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const customer = useAppSelector(state => selectCustomer(state, customerId));
  const history = useAppSelector(state => selectCustomerOrders(state, customerId));
  return (
    <Card padding="rows">
      <ListRow
        leading={!isNarrow && <Avatar name={customer?.name ?? ''} />}
        title={nameOnOrder(customer)}
        subtitle={
          order.source === 'booking_form' && order.status === 'enquiry'
            ? 'Booking form'
            : describeNthOrder(order, history)
        }
        trailing={customer && <ContactButtons customer={customer} />}
        onPress={() => navigation.navigate('Customer', { customerId })}
      />
    </Card>
  );
}
