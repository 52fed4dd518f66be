import Bell from 'lucide-react-native/icons/bell';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FilterPills } from '../../components/buttons/FilterPills';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { List } from '../../components/lists/List';
import { useNewOrder } from '../../hooks/useNewOrder';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import type { ScreenProps } from '../../navigation/params';
import { keyOfCue } from '../../shared/reminders/cues';
import { selectReminderGroups, type ReminderFilter } from '../../store/selectors/reminderList';
import { PermissionBanner } from './PermissionBanner';
import { ReminderRow } from './ReminderRow';
import { useReminderSheet } from './useReminderSheet';

const FILTERS: { value: ReminderFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'cakes', label: 'Cakes' },
  { value: 'greetings', label: 'Greetings' },
];

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const syncNow = useSyncNow();
  const newOrder = useNewOrder();
  const [filter, setFilter] = useState<ReminderFilter>('all');
  const groups = useAppSelector(state => selectReminderGroups(state, filter));
  const permission = useAppSelector(state => state.notices.permission);
  const { edit, sheet } = useReminderSheet();

  const empty =
    filter === 'greetings' ? (
      <EmptyState
        icon={Gift}
        title="No dates to remember"
        hint="Give a customer a birthday or an anniversary."
        action={{ label: 'Open customers', onPress: () => navigation.navigate('Customers') }}
      />
    ) : (
      <EmptyState
        icon={Bell}
        title="Nothing coming up"
        hint="Confirming an order sets its reminders."
        action={{ label: 'New order', icon: Plus, onPress: newOrder }}
      />
    );

  return (
    <InnerScreen
      title="Reminders"
      scroll={false}
      pinned={<FilterPills label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
    >
      <List
        filter={filter}
        groups={groups}
        keyOf={keyOfCue}
        renderItem={reminder => <ReminderRow reminder={reminder} onPress={edit} />}
        header={
          permission &&
          permission !== 'granted' && <PermissionBanner isDenied={permission === 'denied'} />
        }
        empty={empty}
        onRefresh={syncNow}
      />
      {sheet}
    </InnerScreen>
  );
}
