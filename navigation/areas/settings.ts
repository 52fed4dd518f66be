import { PaymentScreen } from '../../screens/settings/bakery/PaymentScreen';
import { PricingScreen } from '../../screens/settings/bakery/PricingScreen';
import { ProfileScreen } from '../../screens/settings/bakery/ProfileScreen';
import { TermsScreen } from '../../screens/settings/bakery/TermsScreen';
import { BookingSettingsScreen } from '../../screens/settings/booking/BookingSettingsScreen';
import { DeleteScreen } from '../../screens/settings/data/DeleteScreen';
import { ExportScreen } from '../../screens/settings/data/ExportScreen';
import { MessagesScreen } from '../../screens/settings/messages/MessagesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../../screens/settings/sync/SyncStatusScreen';
import { UpgradeScreen } from '../../screens/settings/upgrade/UpgradeScreen';
import type { Area } from '../area';

export const settingsArea: Area = {
  Settings: SettingsScreen,
  ProfileSettings: ProfileScreen,
  PricingSettings: PricingScreen,
  PaymentSettings: PaymentScreen,
  TermsSettings: TermsScreen,
  MessageSettings: MessagesScreen,
  BookingSettings: BookingSettingsScreen,
  SyncStatus: SyncStatusScreen,
  Upgrade: UpgradeScreen,
  ExportData: ExportScreen,
  DeleteData: DeleteScreen,
};
