import type { Baker } from '../../test/journeys/support/Baker';
import type { Phone } from '../../test/journeys/support/Phone';
import { follow, type Step } from '../../test/journeys/tour/stop';
import { sampleInvoices, sampleQuote } from './samples';

/** Goes from the Dashboard of a fresh demo bakery to what the picture shows. */
export type Scene = (phone: Phone, baker: Baker) => Promise<void>;

const tapping =
  (...steps: Step[]): Scene =>
  phone =>
    follow(phone, steps);

/** Each is saved as docs/screenshots/<name>.png. A name ending in "dark" is taken in dark mode. */
export const SCENES = {
  home: tapping('Home'),
  orders: tapping('Orders'),
  calendar: tapping('Orders', 'Calendar'),
  order: tapping('Orders', /Lemon & elderflower/),
  'price-sheet': tapping('Orders', /Lemon & elderflower/, /^Price/),
  quote: sampleQuote,
  invoice: sampleInvoices,
  pantry: tapping('Pantry'),
  'shopping-list': tapping('Pantry', /^Shopping list/),
  recipes: tapping('Recipes'),
  recipe: tapping('Recipes', /^Chocolate fudge/),
  customer: tapping('Orders', /Chocolate drip cake/, /^Aisha Noor/),
  insights: tapping('Business', 'Insights', 'Year', 'Previous year'),
  timer: tapping('Business', 'Timer'),
  'booking-form': async (phone, baker) => void (await phone.page.goto(baker.account.bookingUrl)),
  'home-dark': tapping('Home'),
} satisfies Record<string, Scene>;

/** Left to right in docs/screenshots/overview.png. */
export const OVERVIEW: (keyof typeof SCENES)[] = [
  'home',
  'orders',
  'price-sheet',
  'quote',
  'pantry',
];
