import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { useWhenWritable } from '../../hooks/useAct';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { periodAround } from '../../shared/insights/periods';
import { selectToday } from '../../store/selectors/phone';
import { selectSales } from '../../store/selectors/revenue';
import { syncNow } from '../../store/sync/syncNow';
import { ActiveOrders } from './ActiveOrders';
import { PeriodPicker } from './PeriodPicker';
import { PeriodReport } from './PeriodReport';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const dispatch = useAppDispatch();
  const whenWritable = useWhenWritable();
  const today = useAppSelector(selectToday);
  const hasSales = useAppSelector(state => selectSales(state).length > 0);
  const [period, setPeriod] = useState(() => periodAround(today, 'month'));

  return (
    <InnerScreen
      title="Insights"
      pinned={hasSales && <PeriodPicker period={period} onChange={setPeriod} />}
      onRefresh={() => dispatch(syncNow())}
    >
      {hasSales ? (
        <PeriodReport period={period} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title="No sales yet"
          hint="Deliver an order to see your revenue and profit."
          action={{
            label: 'New order',
            onPress: () => whenWritable(() => navigation.navigate('OrderEditor')),
          }}
        />
      )}
      <ActiveOrders
        onSeeAll={() => navigation.navigate('InsightsList', { list: 'active', period })}
      />
    </InnerScreen>
  );
}
