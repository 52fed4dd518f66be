import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { TabParams } from '../../navigation/params';
import type { OrderView } from '../../shared/orders/filters';

export function useShowOrders(): (view: OrderView) => void {
  const tabs = useNavigation<BottomTabNavigationProp<TabParams>>();
  // A copy, so that the list sees a second request for the same view as a new one.
  return view => tabs.navigate('Orders', { ...view });
}
