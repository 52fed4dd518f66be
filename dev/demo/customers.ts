import { subYears } from 'date-fns/subYears';
import { dayOf, localDate } from '../../shared/time/days';
import { idOf, type Ledger } from './Ledger';
import { NEIGHBOURS } from './neighbours';

type Occasion = [inDays: number, years: number];

interface CustomerCard {
  name: string;
  birthday?: Occasion;
  anniversary?: Occasion;
  notes?: string;
}

const CUSTOMERS = {
  hannah: {
    name: 'Hannah Weiss',
    birthday: [12, 36],
    notes: 'Mum to Theo and Ida. Likes a photo before collection.',
  },
  tom: {
    name: 'Tom Okafor',
    anniversary: [5, 10],
    notes: 'Works shifts, so text rather than call.',
  },
  marco: { name: 'Marco Bellini', birthday: [96, 41] },
  aisha: { name: 'Aisha Noor', birthday: [2, 29], notes: 'No gelatine or alcohol.' },
  zoe: { name: 'Zoë Martin', birthday: [140, 33], anniversary: [4, 3] },
  priya: {
    name: 'Priya Raman',
    birthday: [23, 38],
    notes: 'Loves anything with citrus. Found us at the farmers’ market.',
  },
  eleanor: { name: 'Eleanor Whitcombe', birthday: [201, 31] },
  daniel: { name: 'Daniel Osei', anniversary: [58, 6] },
  siobhan: { name: 'Siobhán Kelly', birthday: [19, 45] },
  lucja: { name: 'Łucja Nowak', birthday: [77, 27] },
  james: { name: 'James Hartley', birthday: [260, 52] },
  mei: { name: 'Mei Lin Chen', birthday: [33, 34], notes: 'Prefers things a little less sweet.' },
  oliver: { name: 'Oliver Bancroft' },
  grace: { name: 'Grace Adeyemi', birthday: [118, 60], anniversary: [170, 35] },
  freya: { name: 'Freya Lindqvist', birthday: [305, 26] },
  rhys: { name: 'Rhys Morgan' },
  margaret: {
    name: 'Margaret Ashby',
    anniversary: [26, 50],
    notes: 'Pays in cash. Ring the side bell.',
  },
  yusuf: { name: 'Yusuf Demir', birthday: [222, 39] },
  charlotte: { name: 'Charlotte Penn', birthday: [64, 42] },
  ben: { name: 'Ben Castellano' },
  imogen: { name: 'Imogen Reid' },
  cafe: {
    name: 'The Lock Keeper’s Café',
    notes: 'Ask for Sam. Deliver to the back door before nine.',
  },
  studio: { name: 'Pulteney Design Studio', notes: 'Invoices go to Nadia in accounts.' },
  // Each had one wedding cake.
  alice: { name: 'Alice Fairweather' },
  nisha: { name: 'Nisha Patel' },
  harriet: { name: 'Harriet Cole' },
} satisfies Record<string, CustomerCard>;

export type CustomerKey = keyof typeof CUSTOMERS | (typeof NEIGHBOURS)[number]['key'];

/** After the orders, since a customer dates from her first. */
export function addCustomers(ledger: Ledger): void {
  const dateOf = (occasion?: Occasion): string | undefined =>
    occasion && dayOf(subYears(localDate(ledger.day(occasion[0])), occasion[1]));

  const cards = Object.entries<CustomerCard>(CUSTOMERS);
  for (const { key, name } of NEIGHBOURS) cards.push([key, { name }]);

  cards.forEach(([key, card], index) => {
    const id = idOf('customers', key);
    const ordered = ledger.all('orders').filter(order => order.customerId === id);
    ledger.add('customers', {
      ...card,
      id,
      phone: `07700 900${123 + index * 9}`,
      email: `${key}@example.com`,
      birthday: dateOf(card.birthday),
      anniversary: dateOf(card.anniversary),
      createdAt: ordered.map(order => order.createdAt).sort()[0] ?? ledger.now,
    });
  });
}
