import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/graphics/IconTile';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { Rows } from '../../components/lists/Rows';
import { useAppSelector } from '../../hooks/useStore';
import { selectUpNext } from '../../store/selectors/dashboard';
import { OrderRow } from '../orders/OrderRow';
import { useShowOrders } from './useShowOrders';

export function UpNext(): ReactElement {
  const showOrders = useShowOrders();
  const orders = useAppSelector(selectUpNext);
  return (
    <Section
      title="Up next"
      action={{ label: 'All orders', onPress: () => showOrders({ filter: 'all' }) }}
    >
      <Rows>
        {orders.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
        {orders.length === 0 && (
          <ListRow
            leading={<IconTile icon={Coffee} />}
            title="Nothing to bake just now"
            subtitle="Orders line up here once they are confirmed."
          />
        )}
      </Rows>
    </Section>
  );
}
