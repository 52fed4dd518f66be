import type { ComponentType } from 'react';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { CustomerScreen } from '../screens/customers/detail/CustomerScreen';
import { CustomerEditorScreen } from '../screens/customers/editor/CustomerEditorScreen';
import { DocumentPreviewScreen } from '../screens/documents/DocumentPreviewScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { InsightsListScreen } from '../screens/insights/InsightsListScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { CalendarScreen } from '../screens/orders/calendar/CalendarScreen';
import { OrderEditorScreen } from '../screens/orders/OrderEditorScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { PantryItemEditorScreen } from '../screens/pantry/editor/PantryItemEditorScreen';
import { PantryItemScreen } from '../screens/pantry/item/PantryItemScreen';
import { ShoppingListScreen } from '../screens/pantry/shopping/ShoppingListScreen';
import { MissingPricesScreen } from '../screens/pantry/starter/MissingPricesScreen';
import { StarterPantryScreen } from '../screens/pantry/starter/StarterPantryScreen';
import { StockTakeScreen } from '../screens/pantry/StockTakeScreen';
import { RecipeScreen } from '../screens/recipes/detail/RecipeScreen';
import { RecipeEditorScreen } from '../screens/recipes/editor/RecipeEditorScreen';
import { RecipeImportScreen } from '../screens/recipes/import/RecipeImportScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { PaymentScreen } from '../screens/settings/bakery/PaymentScreen';
import { PricingScreen } from '../screens/settings/bakery/PricingScreen';
import { ProfileScreen } from '../screens/settings/bakery/ProfileScreen';
import { TermsScreen } from '../screens/settings/bakery/TermsScreen';
import { BookingSettingsScreen } from '../screens/settings/booking/BookingSettingsScreen';
import { DeleteScreen } from '../screens/settings/data/DeleteScreen';
import { ExportScreen } from '../screens/settings/data/ExportScreen';
import { MessagesScreen } from '../screens/settings/messages/MessagesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/settings/sync/SyncStatusScreen';
import { UpgradeScreen } from '../screens/settings/upgrade/UpgradeScreen';
import { BusinessSetupScreen } from '../screens/setup/BusinessSetupScreen';
import { EnterCodeScreen } from '../screens/sign-in/EnterCodeScreen';
import { FirstSyncScreen } from '../screens/sign-in/FirstSyncScreen';
import { WelcomeScreen } from '../screens/sign-in/WelcomeScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import type { Stage } from '../store/selectors/account';
import type { RootParams, ScreenProps } from './params';
import { TabNavigator } from './TabNavigator';

type Screens = { [Route in keyof RootParams]?: ComponentType<ScreenProps<Route>> };

/**
 * Each stage opens on its first screen, and can reach no other stage's. Inner screens are beside the
 * tabs, not in them, so that every tab can reach them.
 */
export const SCREENS: Record<Stage, Screens> = {
  signedOut: { Welcome: WelcomeScreen, EnterCode: EnterCodeScreen },
  firstSync: { FirstSync: FirstSyncScreen },
  setup: { BusinessSetup: BusinessSetupScreen },
  open: {
    Tabs: TabNavigator,

    Order: OrderScreen,
    OrderEditor: OrderEditorScreen,
    Calendar: CalendarScreen,

    DocumentPreview: DocumentPreviewScreen,
    Documents: DocumentsScreen,

    PantryItem: PantryItemScreen,
    PantryItemEditor: PantryItemEditorScreen,
    StarterPantry: StarterPantryScreen,
    MissingPrices: MissingPricesScreen,
    StockTake: StockTakeScreen,
    ShoppingList: ShoppingListScreen,

    Recipe: RecipeScreen,
    RecipeEditor: RecipeEditorScreen,
    RecipeImport: RecipeImportScreen,

    Customers: CustomersScreen,
    Customer: CustomerScreen,
    CustomerEditor: CustomerEditorScreen,

    Timer: TimerScreen,
    Reminders: RemindersScreen,

    Insights: InsightsScreen,
    InsightsList: InsightsListScreen,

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
  },
};
