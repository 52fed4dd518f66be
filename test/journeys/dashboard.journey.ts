import { atTime, shiftInstant } from '../../shared/time/days';
import { formatDay } from '../../shared/time/wording';
import { shiftMonth } from '../../shared/time/months';
import { aCustomer, anIngredient, anOrder, aPayment } from '../support/records';
import { dayIn, momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const zoe = aCustomer({ name: 'Zoë Martin' });

const order = (title: string, days: number, fields: Parameters<typeof anOrder>[0] = {}) =>
  anOrder({
    customerId: zoe.id,
    title,
    dueAt: momentIn(days),
    status: 'confirmed',
    price: '50',
    ...fields,
  });

const threeDays = () => [order('Carrot cake', -1), order('Cupcakes', 0), order('Drip cake', 1)];

const rowsOn = (phone: Phone) => phone.role('button', /, Zoë Martin, /);

test('acceptance 3: orders due yesterday, today and tomorrow show one of each urgency', async ({
  baker,
}) => {
  await baker.seed({ customers: [zoe], orders: threeDays() });
  const phone = await baker.openPhone();

  await expect(phone.control('Overdue, 1 order')).toBeVisible();
  await expect(phone.control('Due Today, 1 order')).toBeVisible();
  await expect(phone.control('Due Tomorrow, 1 order')).toBeVisible();
  await expect(rowsOn(phone)).toHaveText([
    /Carrot cake.*Overdue/,
    /Cupcakes.*Due Today/,
    /Drip cake.*Due Tomorrow/,
  ]);

  await test.step('they turn over at midnight with the app open', async () => {
    await phone.setClock(shiftInstant(momentIn(1, '00:00'), -1_500));
    await expect(phone.control('Overdue, 2 orders')).toBeVisible();
    await expect(phone.control('Due Tomorrow, 0 orders')).toBeVisible();
    await expect(rowsOn(phone).last()).toHaveText(/Drip cake.*Due Today/);
  });
});

test('each Dashboard figure opens exactly the orders that it counts', async ({ baker }) => {
  const paid = order('Scones', -5, { status: 'delivered' });
  const halfPaid = order('Crème tart', -4, { status: 'delivered' });
  await baker.seed({
    customers: [zoe],
    orders: [
      ...threeDays(),
      paid,
      halfPaid,
      order('Wedding cake', 30, { status: 'quoted' }),
      anOrder({ customerId: zoe.id, title: '' }),
    ],
    payments: [
      aPayment({ orderId: paid.id, amount: '50' }),
      aPayment({ orderId: halfPaid.id, amount: '20' }),
    ],
  });
  const phone = await baker.openPhone();
  const search = 'Search customer or cake';

  const figures: [string | RegExp, RegExp[]][] = [
    ['Overdue, 1 order', [/Carrot cake/]],
    ['Due Today, 1 order', [/Cupcakes/]],
    ['Due Today, 1 order', [/Cupcakes/]],
    ['Due Tomorrow, 1 order', [/Drip cake/]],
    ['3 Active orders', [/Carrot cake/, /Cupcakes/, /Drip cake/]],
    [/^Delivered £30.00/, [/Crème tart.*Owes £30.00/]],
    [/^Still to deliver £150.00/, [/£50.00 to pay/, /£50.00 to pay/, /£50.00 to pay/]],
    ['1 New enquiry', [/Untitled order.*No date yet.*No price/]],
  ];
  await phone.tap('Orders');
  for (const [figure, rows] of figures) {
    await phone.fill(search, 'left over');
    await phone.tap('Home');
    await phone.tap(figure);
    await expect(rowsOn(phone)).toHaveText(rows);
  }

  await expect(phone.text('Only new enquiries')).toBeVisible();
  await phone.expectSoundScreen();
  await phone.tap('Show all');
  await expect(rowsOn(phone)).toHaveText([/Untitled order/, /Wedding cake.*Awaiting reply/]);

  await phone.tap('Complete');
  await expect(rowsOn(phone)).toHaveText([/Crème tart/, /Scones/]);
  await phone.tap('£30.00 still owed on 1 order');
  await expect(rowsOn(phone)).toHaveText([/Crème tart/]);

  await phone.tap('Active');
  await phone.fill(search, 'ZOE creme');
  await phone.tap('Show 1 found under All');
  await expect(rowsOn(phone)).toHaveText([/Crème tart/]);
});

test('a new account is given three first steps until its first order', async ({ baker }) => {
  await baker.seed({ ingredients: [anIngredient()] });
  const phone = await baker.openPhone();
  await expect(phone.text('1 of 3 done')).toBeVisible();
  await expect(phone.control('Overdue')).toBeHidden();

  await phone.tap('Take your first order');
  await phone.tap(/^Customer:/);
  await phone.dialog.fill('Search', 'Tom Okafor');
  await phone.tap('New customer “Tom Okafor”');
  await phone.tap('Save customer');
  await expect(phone.control('Customer: Tom Okafor')).toBeVisible();
  await phone.tap('Save order');
  await expect(phone.control('Edit')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.control('1 New enquiry')).toBeVisible();
});

test('the calendar reads out each day’s load on a small phone, and adds to a day', async ({
  baker,
}) => {
  const day = shiftMonth(dayIn(0), 1);
  const dueAt = atTime(day, '12:00');
  await baker.seed({
    customers: [zoe],
    orders: [
      ...['Scones', 'Brownies', 'Macarons'].map(title => order(title, 0, { dueAt })),
      order('Wedding cake', 0, { dueAt, status: 'enquiry' }),
      order('Called off', 0, { dueAt, status: 'cancelled' }),
    ],
  });
  const phone = await baker.openPhone({ viewport: { width: 320, height: 640 } });
  await phone.tap('Orders');
  await phone.tap('Calendar');
  await phone.tap('Next month');
  await phone.tap(/day 2 .*, Nothing due$/);
  await expect(rowsOn(phone)).toHaveCount(0);

  const cell = phone.control(`${formatDay(day, 'long', dayIn(0))}, 3 orders, 1 enquiry`);
  await cell.click();
  await expect(rowsOn(phone)).toHaveCount(4);
  expect((await cell.boundingBox())?.width).toBeGreaterThanOrEqual(44);

  await phone.tap(/^New order for/);
  await expect(phone.text('4 orders already due that day')).toBeVisible();
});
