import { addDays, atTime, HOUR_MS } from '../../shared/time/days';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, anOrder } from '../../test/support/records';
import { travelTo } from '../../test/support/timeZone';
import { cancelOrder, updateOrder } from '../actions/orders';
import { editReminder } from '../actions/reminders';
import { signOut } from '../session';
import { startScheduling } from './scheduling';

const order = anOrder({ status: 'confirmed', dueAt: '2027-01-16T15:00:00.000Z' });
const settle = () => jest.advanceTimersByTimeAsync(1000);
const times = phone => phone.notifications.scheduled.map(({ fireAt }) => fireAt.slice(5, 16));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function scheduling(records = { orders: [order] }) {
  const bakery = await openTestBakery(records);
  const { store, services, notifications } = bakery.phone;
  const schedule = jest.spyOn(notifications, 'schedule');
  const onForeground = jest.spyOn(services.device, 'onForeground');
  startScheduling(store, services);
  await settle();
  schedule.mockClear();
  return { ...bakery, schedule, comeToFront: onForeground.mock.calls[0][0] };
}

test('of 200 upcoming reminders the nearest are scheduled, none twice, and the rest in turn', async () => {
  const dayIn = days => addDays('2027-01-08', days);
  const orders = Array.from({ length: 50 }, (_, index) =>
    anOrder({ status: 'confirmed', dueAt: atTime(dayIn(index + 3), '15:00') }),
  );
  const customers = orders.map((_, index) =>
    aCustomer({ birthday: `1990${dayIn(index + 1).slice(4)}` }),
  );
  const all = orders
    .flatMap((_, index) => [
      atTime(dayIn(index + 1), '09:00'),
      atTime(dayIn(index + 1), '09:00'),
      atTime(dayIn(index + 2), '09:00'),
      atTime(dayIn(index + 3), '13:00'),
    ])
    .map(fireAt => fireAt.slice(5, 16))
    .sort();
  const { phone } = await scheduling({ orders, customers });
  expect(times(phone)).toEqual(all.slice(0, 48));
  expect(new Set(phone.notifications.scheduled.map(({ id }) => id)).size).toBe(48);

  phone.wait(24 * HOUR_MS);
  await settle();
  expect(times(phone)).toEqual(all.slice(2, 50));
  expect(phone.state.sync.unsent).toBe(0);
});

test('a time that has passed and a reminder that is off are left out', async () => {
  const { phone } = await scheduling();
  phone.act(updateOrder(order.id, { dueAt: '2027-01-10T15:00:00.000Z' }));
  phone.act(editReminder({ subjectId: order.id, kind: 'bake' }, { enabled: false }));
  await settle();
  expect(times(phone)).toEqual(['01-10T13:00']);
});

test('it works after the save, once for several, and only when the set has changed', async () => {
  const { phone, schedule, comeToFront } = await scheduling();
  phone.act(updateOrder(order.id, { notes: 'Ring first' }));
  comeToFront();
  await settle();
  phone.act(updateOrder(order.id, { title: 'Lime drizzle' }));
  phone.act(updateOrder(order.id, { servings: 12 }));
  expect(schedule).not.toHaveBeenCalled();
  await settle();
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('it follows what a sync brings', async () => {
  const { phone, addPhone } = await scheduling();
  const tablet = await addPhone();
  tablet.act(cancelOrder(order.id, 'keep'));
  await tablet.sync();
  await phone.sync();
  await settle();
  expect(times(phone)).toEqual([]);
});

test('it follows a change of zone', async () => {
  const { phone } = await scheduling();
  travelTo('America/New_York');
  phone.services.device.timeZone = () => 'America/New_York';
  phone.wait(0);
  await settle();
  expect(times(phone)).toEqual(['01-14T14:00', '01-15T14:00', '01-16T13:00']);
  expect(phone.notifications.scheduled[2].title).toBe('Collection today at 10:00');
});

test('everything is handed over again when the permission changes', async () => {
  const { phone, schedule, comeToFront } = await scheduling();
  phone.notifications.permission = async () => 'denied';
  comeToFront();
  await settle();
  expect(phone.state.notices.permission).toBe('denied');
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('it tries again after the phone fails', async () => {
  const { phone, schedule } = await scheduling();
  schedule.mockRejectedValueOnce(new Error('Busy'));
  phone.act(cancelOrder(order.id, 'keep'));
  await settle();
  expect(times(phone)).toHaveLength(3);
  await jest.runOnlyPendingTimersAsync();
  expect(times(phone)).toEqual([]);
});

test('nothing is scheduled after signing out, even straight after a save', async () => {
  const { phone } = await scheduling();
  phone.act(updateOrder(order.id, { title: 'Lime drizzle' }));
  await phone.store.dispatch(signOut());
  await settle();
  expect(times(phone)).toEqual([]);
});
