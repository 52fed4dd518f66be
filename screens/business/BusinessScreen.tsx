import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { TabScreen } from '../../components/layout/TabScreen';
import { MenuRow } from '../../components/lists/MenuRow';
import { Rows } from '../../components/lists/Rows';
import { ProfileCard } from './ProfileCard';
import { TrialNotice } from './TrialNotice';

const MENU = [
  { route: 'Customers', icon: Users, title: 'Customers', subtitle: 'Contacts, dates and orders' },
  {
    route: 'Documents',
    icon: FileText,
    title: 'Quotes & invoices',
    subtitle: 'Sent, due and paid',
  },
  { route: 'Reminders', icon: Bell, title: 'Reminders', subtitle: 'Prep, bakes and birthdays' },
  { route: 'Timer', icon: Timer, title: 'Timer', subtitle: 'How long each cake takes' },
  { route: 'Insights', icon: ChartColumn, title: 'Insights', subtitle: 'Revenue and profit' },
  { route: 'BookingSettings', icon: Globe, title: 'Booking form', subtitle: 'Your enquiry link' },
  { route: 'Settings', icon: Settings, title: 'Settings', subtitle: 'Pricing, terms and account' },
] as const;

export function BusinessScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabScreen title="Business">
      <ProfileCard />
      <TrialNotice />
      <Rows card>
        {MENU.map(({ route, ...row }) => (
          <MenuRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </Rows>
    </TabScreen>
  );
}
