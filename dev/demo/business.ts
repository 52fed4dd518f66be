import type { Fields } from './Ledger';
import { DEMO_EMAIL } from './login';

/** Its numbers and addresses are ones set aside for fiction, so that nothing reaches anyone. */
export const WREN_AND_WHISK = {
  name: 'Wren & Whisk',
  currency: 'GBP',
  hourlyRate: '15',
  defaultMarginPct: '30',
  address: '4 Orchard Row, Bath',
  contactEmail: DEMO_EMAIL,
  contactPhone: '07700 900412',
  phoneCountry: 'GB',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  bankDetails: 'Wren & Whisk\nSort code 00-00-00\nAccount 12345678',
  paymentLink: 'https://pay.wrenandwhisk.example',
  paypalLink: 'https://paypal.example/wrenandwhisk',
  terms:
    'Your date is held once the deposit arrives. The balance is due by the day of collection or delivery. Design changes are welcome up to five days before. Our kitchen handles nuts, eggs, dairy and gluten.',
  bookingEnabled: true,
} satisfies Fields<'businesses'>;
