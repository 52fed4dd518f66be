import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useIsPastFirstFrame } from '../components/layout/AfterFirstFrame';
import { TabBar } from '../components/layout/TabBar';
import { useAppSelector } from '../hooks/useStore';
import { BusinessScreen } from '../screens/business/BusinessScreen';
import { useAskAboutShares } from '../screens/documents/useAskAboutShares';
import { DashboardScreen } from '../screens/home/DashboardScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { PantryScreen } from '../screens/pantry/PantryScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { selectLowCount } from '../store/selectors/stock';
import type { TabParams } from './params';
import { RestWhileHidden } from './RestWhileHidden';
import { SyncIndicator } from './SyncIndicator';
import { useNotifications } from './useNotifications';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Home', icon: House },
  { name: 'Orders', icon: Cake },
  { name: 'Pantry', icon: Package },
  { name: 'Recipes', icon: BookOpen },
  { name: 'Business', icon: Store },
] as const;

function ConnectedTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  usePreloadedTabs(navigation);
  // Stock takes every event since the first day, which the app's first frame must not wait for.
  const hasDrawn = useIsPastFirstFrame();
  const lowCount = useAppSelector(app => (hasDrawn ? selectLowCount(app) : 0));
  const lowBadge = useMemo(() => ({ count: lowCount, meaning: 'running low' }), [lowCount]);
  const open = useCallback(
    (name: string) => {
      const { routes, index } = navigation.getState();
      const target = routes.find(route => route.name === name)?.key;
      const press = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (target !== routes[index]?.key && !press.defaultPrevented) navigation.navigate(name);
    },
    [navigation],
  );
  const tabs = TABS.map(({ name, icon }, index) => ({
    label: name,
    icon,
    selected: index === state.index,
    badge: name === 'Pantry' ? lowBadge : undefined,
    onPress: open,
  }));
  return <TabBar tabs={tabs} above={<SyncIndicator />} />;
}

export function TabNavigator(): ReactElement {
  useAskAboutShares();
  useNotifications();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RestWhileHidden>{children}</RestWhileHidden>}
      tabBar={props => <ConnectedTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={DashboardScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Pantry" component={PantryScreen} />
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="Business" component={BusinessScreen} />
    </Tabs.Navigator>
  );
}
