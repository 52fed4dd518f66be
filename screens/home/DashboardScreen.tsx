import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { AfterFirstFrame } from '../../components/layout/AfterFirstFrame';
import { TabScreen } from '../../components/layout/TabScreen';
import { useNewOrder } from '../../hooks/useNewOrder';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import { formatDay } from '../../shared/time/wording';
import { selectBusiness, selectTrialDaysLeft } from '../../store/selectors/account';
import { selectHasAny } from '../../store/selectors/dashboard';
import { selectToday } from '../../store/selectors/phone';
import { TrialNotice } from '../business/TrialNotice';
import { LowStockCard } from '../pantry/LowStockCard';
import { RunningTimerCard } from '../timer/RunningTimerCard';
import { FirstSteps } from './FirstSteps';
import { MoneyOwed } from './MoneyOwed';
import { OrderCounts } from './OrderCounts';
import { UpNext } from './UpNext';
import { UrgencyCards } from './UrgencyCards';

const TRIAL_WARNING_DAYS = 2;

export function DashboardScreen(): ReactElement {
  const syncNow = useSyncNow();
  const newOrder = useNewOrder();
  const today = useAppSelector(selectToday);
  const name = useAppSelector(state => selectBusiness(state).name);
  const hasOrders = useAppSelector(state => selectHasAny(state, 'orders'));
  const trialDaysLeft = useAppSelector(selectTrialDaysLeft);

  return (
    <TabScreen
      title={name || 'Your bakery'}
      eyebrow={formatDay(today, 'long', today)}
      actions={<IconButton icon={Plus} label="New order" variant="primary" onPress={newOrder} />}
      onRefresh={syncNow}
    >
      {trialDaysLeft <= TRIAL_WARNING_DAYS && <TrialNotice />}
      {hasOrders ? (
        <>
          <View className="gap-2">
            <UrgencyCards />
            <OrderCounts />
            <RunningTimerCard />
          </View>
          <UpNext />
        </>
      ) : (
        <FirstSteps />
      )}
      <AfterFirstFrame>
        <LowStockCard />
        <MoneyOwed />
      </AfterFirstFrame>
    </TabScreen>
  );
}
