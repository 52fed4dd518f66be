import type { Instant } from '../../shared/records/fields';
import type { Changes } from '../../shared/records/tables';
import { WREN_AND_WHISK } from './business';
import { addCustomers } from './customers';
import { addDocuments } from './documents';
import { Ledger } from './Ledger';
import { addOrder } from './orders';
import { addPantry } from './pantry';
import { DAYS_IN_BUSINESS, pastOrders } from './pastOrders';
import { addRecipes } from './recipes';
import { addReminders } from './reminders';
import { addStockHistory } from './stock';
import { thisWeek } from './thisWeek';

interface DemoOptions {
  businessId: string;
  now: Instant;
  logoUrl: string;
  sketchUrl: string;
}

/** Every record of Wren & Whisk, as it stands at `now`. */
export function demoBakery({ businessId, now, logoUrl, sketchUrl }: DemoOptions): Changes {
  const ledger = new Ledger(now);
  const business = ledger.add('businesses', { ...WREN_AND_WHISK, id: businessId, logoUrl });
  addPantry(ledger, ledger.at(-DAYS_IN_BUSINESS, '10:00'));
  addRecipes(ledger);
  const stories = [...pastOrders(ledger), ...thisWeek(ledger, sketchUrl)];
  const told = stories.map(story => ({ story, order: addOrder(ledger, story) }));
  addCustomers(ledger);
  addDocuments(ledger, business, told);
  addStockHistory(ledger);
  addReminders(ledger);
  return ledger.changes;
}
