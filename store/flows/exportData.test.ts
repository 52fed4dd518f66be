import Papa from 'papaparse';
import { TABLE_NAMES } from '../../shared/records/tables';
import { DAY_MS } from '../../shared/time/days';
import { openTestBakery, type TestPhone } from '../../test/support/phone';
import * as make from '../../test/support/records';
import { makeExport, type ExportKind } from './exportData';

const zoe = make.aCustomer({
  name: 'Zoë "Z" Martin',
  phone: '+44 7700 900123',
  birthday: '1904-03-14',
  anniversary: '2015-06-20',
});
const gone = make.aCustomer({ name: 'Tom', deletedAt: make.LONG_AGO });
const flour = make.anIngredient({ stockQty: '900', packPrice: '8' });
const sponge = make.aRecipe();
const ofZoe = { customerId: zoe.id, price: '60', estHours: '2' };
// A stale edit left it confirmed, but it has a delivery, made when flour cost a quarter as much.
const delivered = make.anOrder({
  ...ofZoe,
  status: 'confirmed',
  dueAt: '2026-06-30T23:30:00.000Z',
});
const active = make.anOrder({ ...ofZoe, status: 'confirmed', dueAt: '2027-03-01T12:00:00.000Z' });
const cancelled = make.anOrder({
  ...ofZoe,
  status: 'cancelled',
  dueAt: '2027-03-02T12:00:00.000Z',
});
const enquiry = make.anOrder({ customerId: gone.id, title: '=HYPERLINK("x")' });
const deleted = make.anOrder({ ...ofZoe, deletedAt: make.LONG_AGO });

/** Offline, and a month after the trial began. */
async function openPhone() {
  const { phone } = await openTestBakery({
    customers: [zoe, gone],
    ingredients: [flour],
    recipes: [sponge],
    recipeLines: [make.aRecipeLine({ recipeId: sponge.id, ingredientId: flour.id })],
    orders: [delivered, active, cancelled, enquiry, deleted],
    orderRecipes: [delivered, active].map(({ id }) =>
      make.anOrderRecipe({ orderId: id, recipeId: sponge.id }),
    ),
    deliveries: [
      make.aDelivery({
        orderId: delivered.id,
        deliveredAt: '2026-07-01T09:00:00.000Z',
        ingredientCost: '1',
        hourlyRate: '10',
        stockUsed: [{ itemId: flour.id, itemKind: 'ingredient', qty: '500' }],
      }),
    ],
    documents: [
      make.aDocument({ orderId: active.id, total: '45' }),
      make.aDocument({
        orderId: delivered.id,
        kind: 'invoice',
        number: 'INV-0001',
        status: 'sent',
      }),
    ],
    payments: [
      make.aPayment({ orderId: delivered.id, amount: '60', date: '2026-07-01', method: 'cash' }),
      make.aPayment({ orderId: cancelled.id, amount: '30.10', date: '2026-12-01' }),
      make.aPayment({ orderId: cancelled.id, amount: '-20.20', date: '2026-12-02' }),
      make.aPayment({ orderId: deleted.id, amount: '5', date: '2026-12-03' }),
      make.aPayment({ orderId: active.id, deletedAt: make.LONG_AGO }),
    ],
  });
  phone.isOnline = false;
  phone.wait(30 * DAY_MS);
  return phone;
}

const textOf = (phone: TestPhone, kind: ExportKind) =>
  new TextDecoder().decode(phone.store.dispatch(makeExport(kind)).bytes);

async function columnsOf(kind: ExportKind, ...headings: string[]) {
  const { data } = Papa.parse<Record<string, string>>(textOf(await openPhone(), kind), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map(row => headings.map(heading => row[heading]));
}

test('orders have their true status, and their frozen costs once delivered', async () => {
  expect(
    await columnsOf(
      'orders',
      'Status',
      'Price',
      'Paid',
      'Left to pay',
      'Ingredients',
      'Labour',
      'Profit',
    ),
  ).toEqual([
    ['Delivered', '60', '60', '0', '1', '20', '39'],
    ['Confirmed', '60', '0', '60', '4', '30', '26'],
    ['Cancelled', '60', '9.9', '', '0', '0', '9.9'],
    ['Enquiry', '', '0', '', '0', '0', ''],
  ]);
});

test('orders are dated by the phone’s clock, and still name a deleted customer', async () => {
  const rows = await columnsOf('orders', 'Due date', 'Due time', 'Customer', 'Cake');
  expect(rows[0]).toEqual(['2026-07-01', '00:30', 'Zoë "Z" Martin', 'Lemon drizzle']);
  expect(rows[3]).toEqual(['', '', 'Tom', '\'=HYPERLINK("x")']);
});

test('payments list refunds as negative numbers, and money taken on a deleted order', async () => {
  expect(await columnsOf('payments', 'Date', 'Amount', 'Method', 'Order status')).toEqual([
    ['2026-07-01', '60', 'Cash', 'Delivered'],
    ['2026-12-01', '30.1', 'Other', 'Cancelled'],
    ['2026-12-02', '-20.2', 'Other', 'Cancelled'],
    ['2026-12-03', '5', 'Other', 'Deleted'],
  ]);
});

test('customers have their lifetime value, and no year that nobody gave', async () => {
  expect(
    await columnsOf('customers', 'Phone', 'Birthday', 'Anniversary', 'Lifetime value'),
  ).toEqual([["'+44 7700 900123", '14 Mar', '2015-06-20', '69.9']]);
});

test('the full copy has every table, with figures as the app works them out', async () => {
  const text = textOf(await openPhone(), 'everything');
  const copy = JSON.parse(text);
  const having = (fields: object) => expect.objectContaining(fields);

  expect(Object.keys(copy)).toEqual(['format', 'exportedAt', 'account', ...TABLE_NAMES]);
  expect(copy.account.subscriptionStatus).toBe('expired');
  expect(copy.ingredients).toMatchObject([{ name: 'Flour', stockQty: '400' }]);
  expect(copy.orders).toHaveLength(5);
  expect(copy.orders[0]).toMatchObject({
    status: 'delivered',
    figures: { cost: '21', profit: '39' },
  });
  expect(copy.documents).toContainEqual(having({ standing: 'draft', total: '60.00' }));
  expect(copy.documents).toContainEqual(having({ standing: 'paid', number: 'INV-0001' }));
  expect(copy.customers).toMatchObject([
    { birthday: '--03-14' },
    { name: 'Tom', deletedAt: make.LONG_AGO },
  ]);
  expect(copy.reminders).toContainEqual(
    having({ kind: 'bake', fireAt: '2027-02-28T09:00:00.000Z' }),
  );
  expect(text).not.toContain('"1904-');
});
