import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/graphics/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { useMinorMoney } from '../../../hooks/useMinorMoney';
import { useAppSelector } from '../../../hooks/useStore';
import type { CustomerValue } from '../../../shared/insights/sales';
import { nameOnOrder } from '../../../shared/orders/details';
import { selectCustomer } from '../../../store/selectors/customers';

export function CustomerValueRow({ value }: { value: CustomerValue }): ReactElement {
  const { customerId, orderCount, revenue } = value;
  const navigation = useNavigation();
  const money = useMinorMoney();
  const customer = useAppSelector(state => selectCustomer(state, customerId));
  return (
    <ListRow
      leading={<Avatar name={customer?.name ?? ''} />}
      title={nameOnOrder(customer)}
      subtitle={`${pluralize('order', orderCount, true)}, all time`}
      value={money(revenue)}
      onPress={() => navigation.navigate('Customer', { customerId })}
    />
  );
}
