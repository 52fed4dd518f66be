import type { Baker } from '../../test/journeys/support/Baker';
import type { Phone } from '../../test/journeys/support/Phone';
import { sampleInvoices, sampleQuote } from './samples';

/** Goes from the Dashboard of a fresh demo bakery to what the picture shows. */
type Scene = (phone: Phone, baker: Baker) => Promise<void>;

const tapping =
  (...controls: (string | RegExp)[]): Scene =>
  async phone => {
    for (const control of controls) await phone.control(control).first().click();
  };

/** Each is saved as docs/screenshots/<name>.png. */
export const SCENES: Record<string, Scene> = {
  home: tapping('Home'),
  orders: tapping('Orders'),
  calendar: tapping('Orders', 'Calendar'),
  customer: tapping('Business', 'Customers', 'Aisha Noor'),
  order: tapping('Orders', /Lemon & elderflower/),
  'price-sheet': tapping('Orders', /Lemon & elderflower/, 'Edit', 'Price this cake'),
  quote: sampleQuote,
  invoice: sampleInvoices,
  documents: tapping('Business', /Quotes & invoices/),
  pantry: tapping('Pantry'),
  'shopping-list': tapping('Pantry', /^Shopping list/),
  recipes: tapping('Recipes'),
  recipe: tapping('Recipes', /^Chocolate fudge/),
  insights: tapping('Business', 'Insights', 'Year', 'Previous year'),
  business: tapping('Business'),
  timer: tapping('Business', 'Timer'),
  reminders: tapping('Business', 'Reminders'),
  'booking-settings': tapping('Business', 'Booking form'),
  'booking-form': async (phone, baker) => void (await phone.page.goto(baker.account.bookingUrl)),
  settings: tapping('Business', 'Settings'),
};
