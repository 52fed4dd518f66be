import { openTestBakery } from '../../test/support/phone';
import { aCustomer, anOrder } from '../../test/support/records';
import { selectCustomerReminders, selectOrderReminders } from '../selectors/reminders';
import { selectLive } from '../tables/views';
import { createCustomer, deleteCustomer, editCustomer } from './customers';
import { deliverOrder } from './deliveries';
import {
  advanceOrder,
  cancelOrder,
  confirmOrder,
  deleteOrder,
  restoreOrder,
  undoMove,
  updateOrder,
} from './orders';
import { editReminder } from './reminders';

const priya = aCustomer();
const order = anOrder({ customerId: priya.id, dueAt: '2027-01-16T15:00:00.000Z' });
const its = kind => ({ subjectId: order.id, kind });
const brief = reminders =>
  reminders.map(({ kind, fireAt }) => `${fireAt.slice(5, 16)} ${kind}`).sort();
const stored = phone => brief(selectLive(phone.state, 'reminders'));
const USUAL = ['01-14T09:00 prep', '01-15T09:00 bake', '01-16T13:00 collection'];

async function confirmed() {
  const bakery = await openTestBakery({ customers: [priya], orders: [order] });
  expect(stored(bakery.phone)).toEqual([]);
  bakery.phone.act(confirmOrder(order.id));
  await bakery.phone.sync();
  return bakery;
}

test('two phones that each confirm an order make one set of reminders', async () => {
  const { phone, addPhone } = await openTestBakery({ orders: [order] });
  const tablet = await addPhone();
  [phone, tablet].forEach(device => device.act(confirmOrder(order.id)));
  await phone.sync();
  await tablet.sync();
  expect(stored(tablet)).toEqual(USUAL);
});

test('a chosen time holds until the due date moves; off and a note stay', async () => {
  const { phone } = await confirmed();
  phone.act(editReminder(its('prep'), { fireAt: '2027-01-13T18:00:00.000Z', message: 'Lemons' }));
  phone.act(editReminder(its('bake'), { enabled: false }));
  phone.act(updateOrder(order.id, { title: 'Lime drizzle' }));
  expect(stored(phone)).toContain('01-13T18:00 prep');

  phone.act(updateOrder(order.id, { dueAt: '2027-01-20T11:00:00.000Z' }));
  expect(stored(phone)).toEqual(['01-18T09:00 prep', '01-19T09:00 bake', '01-20T09:00 collection']);
  expect(selectOrderReminders(phone.state, order.id)).toMatchObject([
    { message: 'Lemons', enabled: true },
    { enabled: false },
    { enabled: true },
  ]);
});

test.each([
  ['cancelled', cancelOrder(order.id, 'keep'), undoMove(order.id)],
  ['delivered', deliverOrder(order.id), undoMove(order.id)],
  ['deleted', deleteOrder(order.id), restoreOrder(order.id)],
])('they go when the order is %s, and come back as they were', async (_, close, reopen) => {
  const { phone } = await confirmed();
  phone.act(advanceOrder(order.id, 'in_progress'));
  phone.act(advanceOrder(order.id, 'ready'));
  phone.act(editReminder(its('bake'), { enabled: false, fireAt: '2027-01-15T07:00:00.000Z' }));
  const before = selectOrderReminders(phone.state, order.id);

  phone.act(close);
  expect(stored(phone)).toEqual([]);
  expect(selectOrderReminders(phone.state, order.id)).toEqual([]);

  phone.act(reopen);
  expect(stored(phone)).toEqual(brief(before));
  expect(selectOrderReminders(phone.state, order.id)).toEqual(before);
});

test('a time chosen for a date that another phone has moved gives way to the usual one', async () => {
  const { phone, addPhone } = await confirmed();
  const tablet = await addPhone();
  tablet.act(updateOrder(order.id, { dueAt: '2027-01-20T11:00:00.000Z' }));
  await tablet.sync();
  phone.wait(1000);
  phone.act(editReminder(its('prep'), { fireAt: '2027-01-13T18:00:00.000Z' }));
  await phone.sync();
  expect(brief(selectOrderReminders(phone.state, order.id))).toContain('01-18T09:00 prep');
});

test('reminders need no record, and get one only when the baker edits them', async () => {
  const { phone } = await openTestBakery({
    customers: [{ ...priya, birthday: '1987-03-14' }],
    orders: [{ ...order, status: 'confirmed' }],
  });
  expect(brief(selectCustomerReminders(phone.state, priya.id))).toEqual([
    ...USUAL,
    '03-14T09:00 birthday',
  ]);
  expect(stored(phone)).toEqual([]);

  phone.act(editReminder({ subjectId: priya.id, kind: 'birthday' }, { enabled: false }));
  expect(selectLive(phone.state, 'reminders')).toMatchObject([
    { customerId: priya.id, kind: 'birthday', enabled: false },
  ]);
});

test('greetings follow the customer’s dates', async () => {
  const { phone } = await openTestBakery();
  const { id } = phone.act(createCustomer({ name: 'Ada', birthday: '1990-07-02' }));
  expect(stored(phone)).toEqual(['07-02T08:00 birthday']);
  phone.act(editCustomer(id, { birthday: null, anniversary: '2015-12-01' }));
  expect(stored(phone)).toEqual(['12-01T09:00 anniversary']);
  phone.act(deleteCustomer(id));
  expect(stored(phone)).toEqual([]);
});

test('a reminder whose order was cancelled while its sheet was open is not saved', async () => {
  const { phone } = await confirmed();
  phone.act(cancelOrder(order.id, 'keep'));
  expect(() => phone.act(editReminder(its('prep'), { message: 'Lemons' }))).toThrow('removed');
});
