import type { RootParams, TabParams } from '../../../navigation/params';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';

type Name = string | RegExp;
/** A name is a control to tap. */
export type Step = Name | ((phone: Phone) => Promise<unknown>);
type Route = Exclude<keyof RootParams, 'Tabs'> | keyof TabParams;

/** A heading by which each route is known. A new route fails the type check until it is here. */
export const HEADINGS: Record<Route, Name> = {
  Welcome: 'Crumbcoat',
  EnterCode: 'Sign in',
  FirstSync: 'Getting your bakery ready',
  BusinessSetup: 'Business setup',
  Home: /^(Wren & Whisk|Rye & Rose)/,
  Orders: 'Orders',
  Pantry: 'Pantry',
  Recipes: 'Recipes',
  Business: 'Business',
  Order: 'Order',
  OrderEditor: /^(New|Edit) order$/,
  Calendar: 'Calendar',
  DocumentPreview: /(Q|INV)-\d+/,
  Documents: 'Quotes & invoices',
  PantryItem: /^(Ingredient|Supply)$/,
  PantryItemEditor: /^(New|Edit) (ingredient|supply)$/,
  StarterPantry: 'The basics',
  MissingPrices: 'Prices',
  StockTake: 'Stock take',
  ShoppingList: 'Shopping list',
  Recipe: 'Recipe',
  RecipeEditor: /^(New|Edit) recipe$/,
  RecipeImport: 'Import with AI',
  Customers: 'Customers',
  Customer: 'Customer',
  CustomerEditor: /^(New|Edit) customer$/,
  Timer: 'Timer',
  Reminders: 'Reminders',
  Insights: 'Insights',
  InsightsList: /^(Profit by|Top customers|Active orders)/,
  BookingSettings: 'Booking form',
  Settings: 'Settings',
  ProfileSettings: 'Profile',
  PricingSettings: 'Pricing',
  PaymentSettings: 'Payment details',
  TermsSettings: 'Terms',
  MessageSettings: 'Messages',
  SyncStatus: 'Sync status',
  Upgrade: /^(Upgrade|Subscription)$/,
  ExportData: 'Export my data',
  DeleteData: 'Delete my data',
};

export interface Stop {
  name: string;
  route?: Route;
  /** From the stop that holds this one, and back to it. */
  there: Step[];
  back: Step[];
  beyond: Stop[];
}

const tapInDialog = (name: Name) => (phone: Phone) => phone.dialog.control(name).last().click();

async function decline(phone: Phone) {
  const cancel = await phone.dialog.role('button').last().elementHandle();
  await cancel?.click();
  await cancel?.waitForElementState('hidden');
}

export const screen = (route: Route, there: Step[], ...beyond: Stop[]): Stop => ({
  name: route,
  route,
  there,
  back: ['Back'],
  beyond,
});

export const tab = (route: keyof TabParams, ...beyond: Stop[]): Stop => ({
  ...screen(route, [phone => phone.role('tab', route).last().click()], ...beyond),
  back: [],
});

export const sheet = (title: Name, there: Step[], ...beyond: Stop[]): Stop => ({
  name: typeof title === 'string' ? title : title.source,
  there: [...there, phone => expect(phone.role('dialog', title)).toBeVisible()],
  back: [tapInDialog('Close')],
  beyond,
});

export const dialog = (title: Name, there: Step[]) => leftBy([decline], sheet(title, there));

/** Another state of the same screen, such as a filter. */
export const view = (name: string, there: Step[], ...beyond: Stop[]): Stop => ({
  name,
  there,
  back: [],
  beyond,
});

export const leftBy = (back: Step[], stop: Stop): Stop => ({ ...stop, back });

export async function follow(phone: Phone, steps: Step[]) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(phone) : phone.control(step).first().click());
  }
}

export async function walk(phone: Phone, stops: Stop[], visit: (stop: Stop) => Promise<void>) {
  for (const stop of stops) {
    await follow(phone, stop.there);
    if (stop.route) await expect(phone.role('heading', HEADINGS[stop.route]).first()).toBeVisible();
    await visit(stop);
    await walk(phone, stop.beyond, visit);
    await follow(phone, stop.back);
  }
}
