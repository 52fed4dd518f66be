import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { GroupCaption } from '../../components/lists/GroupCaption';
import { MenuRow } from '../../components/lists/MenuRow';
import { Rows } from '../../components/lists/Rows';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../hooks/useStore';
import {
  messagesSummary,
  paymentSummary,
  pricingSummary,
  profileSummary,
  termsSummary,
} from '../../shared/account/summaries';
import { selectAccount, selectBusiness } from '../../store/selectors/account';
import { selectLocale } from '../../store/selectors/phone';
import { selectSyncStanding } from '../../store/selectors/sync';
import { STANDINGS } from './sync/standings';
import { PlanCard } from './upgrade/PlanCard';

const PAGES = [
  { route: 'ProfileSettings', icon: Store, title: 'Profile', summary: profileSummary },
  { route: 'PricingSettings', icon: Calculator, title: 'Pricing', summary: pricingSummary },
  { route: 'PaymentSettings', icon: Landmark, title: 'Payment details', summary: paymentSummary },
  { route: 'TermsSettings', icon: ScrollText, title: 'Terms', summary: termsSummary },
  { route: 'MessageSettings', icon: MessageCircle, title: 'Messages', summary: messagesSummary },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { signOut, isSigningOut } = useSignOut();
  const business = useAppSelector(selectBusiness);
  const account = useAppSelector(selectAccount);
  const locale = useAppSelector(selectLocale);
  const sync = STANDINGS[useAppSelector(selectSyncStanding)];

  return (
    <InnerScreen title="Settings">
      <PlanCard onPress={() => navigation.navigate('Upgrade')} />

      <GroupCaption title="Your bakery" />
      <Rows card>
        {PAGES.map(({ route, summary, ...row }) => (
          <MenuRow
            key={route}
            {...row}
            subtitle={summary(business, locale)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Rows>

      <GroupCaption title="Your data" />
      <Rows card>
        <MenuRow
          icon={sync.icon}
          tone={sync.tone}
          title="Sync status"
          subtitle={sync.title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <MenuRow
          icon={Download}
          title="Export my data"
          subtitle="Spreadsheets, or a full copy"
          onPress={() => navigation.navigate('ExportData')}
        />
      </Rows>

      <GroupCaption title="Your account" />
      <Rows card>
        <MenuRow
          icon={LogOut}
          tone="neutral"
          title={isSigningOut ? 'Signing out…' : 'Sign out'}
          subtitle={account?.email}
          chevron={false}
          onPress={isSigningOut ? undefined : signOut}
        />
        <MenuRow
          icon={Trash2}
          tone="danger"
          title="Delete my data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Rows>
    </InnerScreen>
  );
}
