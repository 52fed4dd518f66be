import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { DateTile } from '../../components/graphics/DateTile';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { ListRow } from '../../components/lists/ListRow';
import type { ChipProps } from '../../components/surfaces/Chip';
import { useMinorMoney } from '../../hooks/useMinorMoney';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { nameOnOrder, titleOf } from '../../shared/orders/details';
import { describeBesideDay, formatDue } from '../../shared/orders/dueWording';
import type { Order } from '../../shared/records/order';
import { dayOf } from '../../shared/time/days';
import { selectCustomer } from '../../store/selectors/customers';
import { selectDebts } from '../../store/selectors/debts';
import { selectUrgency } from '../../store/selectors/orderLists';
import { selectDelivery } from '../../store/selectors/orders';
import { selectLocale, selectToday } from '../../store/selectors/phone';
import { statusChip, URGENCY_TONES, urgencyChip } from './orderChips';

interface OrderRowProps {
  /** With its true status. */
  order: Order;
  /** For a customer's own list: the whole date takes the place of their name. */
  hidesCustomer?: boolean;
  /** Says what is left to pay before delivery too. */
  showsBalance?: boolean;
}

export const OrderRow = memo(function OrderRow({
  order,
  hidesCustomer,
  showsBalance,
}: OrderRowProps): ReactElement {
  const { id, status, dueAt, price } = order;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const money = useMoney();
  const minorMoney = useMinorMoney();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const customer = useAppSelector(state => nameOnOrder(selectCustomer(state, order.customerId)));
  const urgency = useAppSelector(state => selectUrgency(state, order));
  const deliveredAt = useAppSelector(state => selectDelivery(state, id)?.deliveredAt);
  const debt = useAppSelector(state =>
    showsBalance || status === 'delivered' ? selectDebts(state).get(id) : undefined,
  );

  function chooseChip(): ChipProps {
    if (!debt) return urgency ? urgencyChip(urgency) : statusChip(status);
    const owed = minorMoney(debt);
    return status === 'delivered'
      ? { label: `Owes ${owed}`, tone: 'danger' }
      : { label: `${owed} to pay`, tone: 'info' };
  }

  const chip = chooseChip();
  const due = formatDue(dueAt, { locale, today });
  const when = describeBesideDay({ dueAt, deliveredAt }, { locale, today });
  const value = price === null ? 'No price' : money(price);

  return (
    <ListRow
      leading={
        <DateTile day={dueAt && dayOf(dueAt)} tone={urgency ? URGENCY_TONES[urgency] : 'neutral'} />
      }
      title={titleOf(order)}
      subtitle={hidesCustomer ? due : `${customer} · ${when}`}
      value={value}
      valueColour={price === null || status === 'cancelled' ? 'muted' : 'ink'}
      chip={chip}
      stacked={isNarrow}
      spokenLabel={[titleOf(order), customer, due, value, chip.label].join(', ')}
      onPress={() => navigation.navigate('Order', { orderId: id })}
    />
  );
});
