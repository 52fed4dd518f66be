import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../components/graphics/Avatar';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { ListRow } from '../../components/lists/ListRow';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { countOrders } from '../../shared/orders/countOrders';
import type { Customer } from '../../shared/records/customer';
import { selectOwedBy } from '../../store/selectors/customerDetail';
import { selectCustomerOrders } from '../../store/selectors/orders';

export const CustomerRow = memo(function CustomerRow({
  customer: { id, name },
}: {
  customer: Customer;
}): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const money = useMoney();
  const orders = useAppSelector(state => selectCustomerOrders(state, id));
  const owed = useAppSelector(state => selectOwedBy(state, id));
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={countOrders(orders) ?? 'No orders yet'}
      chip={owed.gt(0) ? { label: `Owes ${money(owed)}`, tone: 'warning' } : null}
      stacked={isNarrow}
      onPress={() => navigation.navigate('Customer', { customerId: id })}
    />
  );
});
