import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OccasionKind } from '../shared/customers/occasions';
import type { OrderView } from '../shared/orders/filters';
import type { Period } from '../shared/insights/periods';
import type { OrderList } from '../shared/insights/rankings';
import type { DecimalText, PlainDate } from '../shared/records/fields';
import type { ItemKind } from '../shared/records/pantry';

export type TabParams = {
  Home: undefined;
  Orders: OrderView | undefined;
  Pantry: { filter: 'ingredients' | 'supplies' | 'low' | 'needsPrice' } | undefined;
  Recipes: undefined;
  Business: undefined;
};

/** What can be started from an order. Its screen starts one that it is handed. */
export type OrderTask = 'quote' | 'timer' | 'status' | 'invoice' | 'again';

/** Params carry ids, never records. An editor without an id makes a new record. */
export type RootParams = {
  Welcome: undefined;
  EnterCode: { email: string };
  FirstSync: undefined;
  BusinessSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Order: { orderId: string; task?: OrderTask };
  OrderEditor:
    | {
        orderId?: string;
        copyOfId?: string;
        customerId?: string;
        dueOn?: PlainDate;
        picksRecipe?: boolean;
      }
    | undefined;
  Calendar: undefined;

  DocumentPreview: { documentId: string };
  Documents: undefined;

  PantryItem: { itemId: string; itemKind: ItemKind };
  PantryItemEditor: { itemId?: string; itemKind: ItemKind };
  StarterPantry: undefined;
  MissingPrices: { itemIds: string[] } | undefined;
  StockTake: undefined;
  ShoppingList: undefined;

  Recipe: { recipeId: string; scale?: DecimalText };
  RecipeEditor: { recipeId?: string; searchedFor?: string } | undefined;
  RecipeImport: undefined;

  Customers: undefined;
  Customer: { customerId: string; greet?: OccasionKind };
  CustomerEditor: { customerId?: string; searchedFor?: string } | undefined;

  Timer: undefined;
  Reminders: undefined;
  Insights: undefined;
  InsightsList: { list: OrderList | 'active' | 'recipes' | 'customers'; period: Period };

  BookingSettings: undefined;
  Settings: undefined;
  ProfileSettings: undefined;
  PricingSettings: undefined;
  PaymentSettings: undefined;
  TermsSettings: undefined;
  MessageSettings: undefined;
  SyncStatus: undefined;
  Upgrade: undefined;
  ExportData: undefined;
  DeleteData: undefined;
};

export type ScreenProps<Route extends keyof RootParams> = NativeStackScreenProps<RootParams, Route>;
