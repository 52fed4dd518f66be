import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTile } from '../../../components/graphics/DateTile';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { ListRow } from '../../../components/lists/ListRow';
import type { ChipProps } from '../../../components/surfaces/Chip';
import { useMinorMoney } from '../../../hooks/useMinorMoney';
import { useAppSelector } from '../../../hooks/useStore';
import type { Earning } from '../../../shared/insights/earnings';
import { dec } from '../../../shared/numbers/decimal';
import { formatPercent } from '../../../shared/numbers/formatNumber';
import { nameOnOrder, titleOf } from '../../../shared/orders/details';
import { marginOf } from '../../../shared/orders/pricing';
import { dayOf } from '../../../shared/time/days';
import { selectCustomer } from '../../../store/selectors/customers';
import { selectLocale } from '../../../store/selectors/phone';

function chipFor({ sale, profit, costs }: Earning, locale: string): ChipProps | null {
  if (sale.order.status === 'cancelled') return { label: 'Cancelled, kept' };
  if (sale.order.price === null) return { label: 'No price', tone: 'danger' };
  if (!costs.isComplete) return { label: 'Cost incomplete', tone: 'warning' };
  if (profit < 0) return { label: 'Loss', tone: 'danger' };
  const margin = marginOf(dec(profit), sale.revenue);
  return margin && { label: `${formatPercent(margin, locale)} margin`, tone: 'success' };
}

export function OrderProfitRow({ earning }: { earning: Earning }): ReactElement {
  const { order, at, revenue } = earning.sale;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const money = useMinorMoney();
  const locale = useAppSelector(selectLocale);
  const customer = useAppSelector(state => nameOnOrder(selectCustomer(state, order.customerId)));
  const isLoss = earning.profit < 0;
  return (
    <ListRow
      leading={!isNarrow && <DateTile day={dayOf(at)} tone={isLoss ? 'danger' : 'neutral'} />}
      title={titleOf(order)}
      subtitle={`${customer} · ${money(revenue)}`}
      value={money(earning.profit)}
      valueColour={isLoss ? 'danger' : 'ink'}
      chip={chipFor(earning, locale)}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}
