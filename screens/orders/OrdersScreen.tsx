import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FilterPills } from '../../components/buttons/FilterPills';
import { IconButton } from '../../components/buttons/IconButton';
import { SearchField } from '../../components/fields/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { useNewOrder } from '../../hooks/useNewOrder';
import type { TabParams } from '../../navigation/params';
import { NarrowedStrip } from './list/NarrowedStrip';
import { OrderList } from './list/OrderList';
import { useListChoices } from './list/useListChoices';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'enquiry', label: 'Enquiry' },
  { value: 'active', label: 'Active' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'complete', label: 'Complete' },
] as const;

export function OrdersScreen({ route }: BottomTabScreenProps<TabParams, 'Orders'>): ReactElement {
  const navigation = useNavigation();
  const newOrder = useNewOrder();
  const choices = useListChoices(route.params);
  const { view, setView, query, setQuery } = choices;

  return (
    <TabScreen
      title="Orders"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={CalendarDays}
            label="Calendar"
            onPress={() => navigation.navigate('Calendar')}
          />
          <IconButton icon={Plus} label="New order" variant="primary" onPress={newOrder} />
        </>
      }
      pinned={
        <>
          <SearchField label="Search customer or cake" value={query} onChange={setQuery} />
          <FilterPills
            fill
            label="Show"
            options={FILTERS}
            value={view.filter}
            onChange={filter => setView({ filter })}
          />
          <NarrowedStrip {...choices} />
        </>
      }
    >
      <OrderList {...choices} />
    </TabScreen>
  );
}
