import type { OrderView } from '../../shared/orders/filters';
import { totalPrice } from '../../shared/orders/owing';
import type { OrderStatus } from '../../shared/records/order';
import { addDays, atTime, HOUR_MS } from '../../shared/time/days';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, aDelivery, anOrder, LONG_AGO } from '../../test/support/records';
import { travelTo } from '../../test/support/timeZone';
import { editCustomer } from '../actions/customers';
import type { RootState } from '../state';
import { FIGURES, selectCount, selectUpNext } from './dashboard';
import { selectOrderGroups, selectOrdersDueOn, selectOrdersIn } from './orderLists';

const due = (title: string, status: OrderStatus, days: number | null, fields = {}) =>
  anOrder({
    title,
    status,
    dueAt: days === null ? null : atTime(addDays('2027-01-08', days), '15:00'),
    ...fields,
  });

const titles = (orders: readonly { title: string }[]) => orders.map(({ title }) => title);

const listed = (state: RootState, view: OrderView) =>
  selectOrderGroups(state, view).map(({ title, items }) => `${title}: ${titles(items).join(', ')}`);

const urgentCounts = (state: RootState) =>
  [FIGURES.overdue, FIGURES.today, FIGURES.tomorrow].map(view => selectCount(state, view));

const staleEdit = due('Stollen', 'ready', -20);
const BAKERY = {
  orders: [
    due('Carrot', 'ready', -3),
    due('Scones', 'confirmed', -1),
    due('Dinosaur', 'in_progress', 0),
    due('Drip', 'confirmed', 1),
    due('Heart', 'confirmed', 4),
    due('Lemon', 'confirmed', 7),
    due('Vague', 'enquiry', null, { createdAt: '2027-01-07T09:00:00Z' }),
    due('Hurried', 'enquiry', 0),
    due('Wedding', 'quoted', -1),
    due('Fairy', 'delivered', -2),
    due('Dropped', 'cancelled', 0),
    due('Forgotten', 'cancelled', null),
    due('Deleted', 'confirmed', 0, { deletedAt: LONG_AGO }),
    staleEdit,
  ],
  deliveries: [aDelivery({ orderId: staleEdit.id, deliveredAt: staleEdit.dueAt })],
};

test.each<[OrderView, string[]]>([
  [
    { filter: 'active' },
    [
      'Overdue: Carrot, Scones',
      'Today: Dinosaur',
      'Tomorrow: Drip',
      'Tuesday: Heart',
      'Later: Lemon',
    ],
  ],
  [FIGURES.today, ['Today: Dinosaur']],
  [FIGURES.tomorrow, ['Tomorrow: Drip']],
  [{ filter: 'overdue' }, ['3 days late: Carrot', '1 day late: Scones']],
  [{ filter: 'enquiry' }, ['New enquiries: Vague, Hurried', 'Awaiting reply: Wedding']],
  [FIGURES.enquiries, ['New enquiries: Vague, Hurried']],
  [{ filter: 'complete' }, ['January 2027: Fairy', 'December 2026: Stollen']],
  [
    { filter: 'all' },
    [
      'Active orders: Carrot, Scones, Dinosaur, Drip, Heart, Lemon',
      'New enquiries: Vague, Hurried',
      'Awaiting reply: Wedding',
      'January 2027: Dropped, Fairy',
      'December 2026: Stollen',
      'No date: Forgotten',
    ],
  ],
])('the view %j', async (view, expected) => {
  const { phone } = await openTestBakery(BAKERY);
  expect(listed(phone.state, view)).toEqual(expected);
});

test('the figures turn over at midnight', async () => {
  const { phone } = await openTestBakery(BAKERY);
  phone.wait(14 * HOUR_MS - 1);
  expect(urgentCounts(phone.state)).toEqual([2, 1, 1]);
  phone.wait(1);
  expect(urgentCounts(phone.state)).toEqual([3, 1, 0]);
});

test('the figures and the calendar follow the phone to another zone on the same date', async () => {
  const { phone } = await openTestBakery(BAKERY);
  expect(urgentCounts(phone.state)).toEqual([2, 1, 1]);
  expect(titles(selectOrdersDueOn(phone.state, '2027-01-08')).sort()).toEqual([
    'Dinosaur',
    'Hurried',
  ]);

  travelTo('Pacific/Auckland');
  phone.services.device.timeZone = () => 'Pacific/Auckland';
  phone.wait(0);
  expect(urgentCounts(phone.state)).toEqual([1, 1, 1]);
  expect(titles(selectOrdersDueOn(phone.state, '2027-01-08')).sort()).toEqual([
    'Scones',
    'Wedding',
  ]);
});

test('a month ends at the phone’s midnight, and its total is exact', async () => {
  const { phone } = await openTestBakery({
    orders: [
      anOrder({ status: 'delivered', dueAt: '2026-06-30T22:59:00Z', price: '40' }),
      anOrder({ status: 'delivered', dueAt: '2026-06-30T23:00:00Z', price: '0.10' }),
      anOrder({ status: 'delivered', dueAt: '2026-07-20T12:00:00Z', price: '0.20' }),
      anOrder({ status: 'delivered', dueAt: '2026-07-21T12:00:00Z' }),
    ],
  });
  const months = selectOrderGroups(phone.state, { filter: 'complete' });
  expect(months.map(({ title, items }) => [title, totalPrice(items, 'GBP').toFixed()])).toEqual([
    ['July 2026', '0.3'],
    ['June 2026', '40'],
  ]);
});

test('overdue orders never crowd the next one out of Up next', async () => {
  const { phone } = await openTestBakery({
    orders: [-4, -3, -2, -1, 0, 1].map(days => due(`Day ${days}`, 'confirmed', days)),
  });
  expect(titles(selectUpNext(phone.state))).toEqual(['Day -4', 'Day -3', 'Day 0']);
});

test('search takes words from the cake and the customer, whatever their case or accents', async () => {
  const zoe = aCustomer({ name: 'Zoë O’Neill' });
  const archived = aCustomer({ name: 'Łucja Żurek', deletedAt: LONG_AGO });
  const { phone } = await openTestBakery({
    customers: [zoe, archived],
    orders: [
      due('Crème brûlée', 'confirmed', 1, { customerId: zoe.id }),
      due('', 'enquiry', 2, { customerId: zoe.id }),
      due('Creme egg (6")', 'delivered', 3, { customerId: archived.id }),
    ],
  });
  const found = (query: string, view: OrderView = { filter: 'all' }) =>
    titles(selectOrdersIn(phone.state, view, query));

  expect(found('CRÈME')).toEqual(['Crème brûlée', 'Creme egg (6")']);
  expect(found('creme', { filter: 'complete' })).toEqual(['Creme egg (6")']);
  expect(found(' brulee  zoe ')).toEqual(['Crème brûlée']);
  expect(found("o'neill")).toEqual(['Crème brûlée', '']);
  expect(found('lucja (6')).toEqual(['Creme egg (6")']);
  expect(found('zoe egg')).toEqual([]);

  phone.act(editCustomer(zoe.id, { name: 'Zoë Martin' }));
  expect(found('martin')).toHaveLength(2);
});

test('Complete counts an order in the month of its delivery, as Insights does', async () => {
  const [late, onTime] = [due('Yule log', 'delivered', -9), due('Stollen', 'delivered', -8)];
  const { phone } = await openTestBakery({
    orders: [late, onTime],
    deliveries: [
      aDelivery({ orderId: late.id, deliveredAt: atTime('2027-01-01', '00:00') }),
      aDelivery({ orderId: onTime.id, deliveredAt: onTime.dueAt }),
    ],
  });
  expect(listed(phone.state, { filter: 'complete' })).toEqual([
    'January 2027: Yule log',
    'December 2026: Stollen',
  ]);
});
