import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Lagging } from '../../components/layout/Lagging';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { useNewOrder } from '../../hooks/useNewOrder';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import type { ScreenProps } from '../../navigation/params';
import { periodAround } from '../../shared/insights/periods';
import { selectToday } from '../../store/selectors/phone';
import { selectSales } from '../../store/selectors/revenue';
import { ActiveOrders } from './ActiveOrders';
import { PeriodPicker } from './PeriodPicker';
import { PeriodReport } from './PeriodReport';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const syncNow = useSyncNow();
  const newOrder = useNewOrder();
  const today = useAppSelector(selectToday);
  const hasSales = useAppSelector(state => selectSales(state).length > 0);
  const [period, setPeriod] = useState(() => periodAround(today, 'month'));

  return (
    <InnerScreen
      title="Insights"
      pinned={hasSales && <PeriodPicker period={period} onChange={setPeriod} />}
      onRefresh={syncNow}
    >
      {hasSales ? (
        <PeriodReport period={period} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title="No sales yet"
          hint="Deliver an order to see your revenue and profit."
          action={{ label: 'New order', onPress: newOrder }}
        />
      )}
      <Lagging>
        <ActiveOrders
          onSeeAll={() => navigation.navigate('InsightsList', { list: 'active', period })}
        />
      </Lagging>
    </InnerScreen>
  );
}
