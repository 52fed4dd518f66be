import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTile } from '../../components/graphics/DateTile';
import { FewRows } from '../../components/lists/FewRows';
import { ListRow } from '../../components/lists/ListRow';
import { useAppSelector } from '../../hooks/useStore';
import { titleOf } from '../../shared/orders/details';
import { formatStock } from '../../shared/pantry/amounts';
import type { PantryItem } from '../../shared/pantry/items';
import type { Demand } from '../../shared/pantry/outlook';
import { dayOf } from '../../shared/time/days';
import { selectCustomer } from '../../store/selectors/customers';
import { selectLocale } from '../../store/selectors/phone';

function DemandRow({
  item,
  demand: { order, qty },
}: {
  item: PantryItem;
  demand: Demand;
}): ReactElement {
  const navigation = useNavigation();
  const locale = useAppSelector(selectLocale);
  const customer = useAppSelector(state => selectCustomer(state, order.customerId));
  return (
    <ListRow
      leading={<DateTile day={order.dueAt && dayOf(order.dueAt)} />}
      title={titleOf(order)}
      subtitle={customer?.name}
      value={formatStock(qty, item, locale)}
      chevron
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}

/** The orders that need an item, and how much each takes. */
export function DemandRows({
  item,
  demands,
}: {
  item: PantryItem;
  demands: readonly Demand[];
}): ReactElement {
  return (
    <FewRows
      items={demands}
      renderItem={demand => <DemandRow key={demand.order.id} item={item} demand={demand} />}
    />
  );
}
