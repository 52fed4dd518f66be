import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../shared/time/days';
import { openTestBakery } from '../../test/support/phone';
import { anOrder, aTimeSession } from '../../test/support/records';
import { selectOrderPricing, selectTrackedMinutes } from '../selectors/costs';
import { selectRunningSession, selectUnconfirmedSessions } from '../selectors/timer';
import { selectLive, selectRecord } from '../tables/views';
import { deliverOrder } from './deliveries';
import { cancelOrder, deleteOrder } from './orders';
import {
  deleteTimeEntry,
  pauseTimer,
  resumeTimer,
  saveTimeEntry,
  startTimer,
  stopTimer,
} from './timer';

const lemon = anOrder({ status: 'ready', dueAt: '2027-01-09T15:00:00.000Z', estHours: '4' });
const carrot = anOrder({ title: 'Carrot cake' });
const ENTRY_ID = aTimeSession().id;
const entry = { orderId: lemon.id, type: 'prep', day: '2027-01-08', minutes: 90 };
const tracked = (phone, order = lemon) => selectTrackedMinutes(phone.state, order.id);
const running = phone => selectRunningSession(phone.state);

async function baking() {
  const bakery = await openTestBakery({ orders: [lemon, carrot] });
  return { ...bakery, id: bakery.phone.act(startTimer(lemon.id, 'bake')).id };
}

test('pauses are not counted, the timer outlives the app, and labour follows once it stops', async () => {
  const { phone, id } = await baking();
  const labour = () => selectOrderPricing(phone.state, lemon.id).labour.toFixed(2);
  phone.wait(20 * MINUTE_MS);
  phone.act(pauseTimer(id));
  phone.wait(20 * HOUR_MS);
  phone.act(pauseTimer(id));
  phone.restart();
  phone.act(resumeTimer(id));
  phone.wait(10 * MINUTE_MS);
  phone.act(pauseTimer(id));
  phone.wait(HOUR_MS);
  expect(labour()).toBe('60.00');

  expect(phone.act(stopTimer(id)).minutes).toBe(30);
  expect(labour()).toBe('7.50');
  expect(() => phone.act(stopTimer(id))).toThrow('already been stopped');
});

test('starting another stops the first, but a double tap starts one', async () => {
  const { phone, id } = await baking();
  expect(phone.act(startTimer(lemon.id, 'bake')).id).toBe(id);
  phone.wait(25 * MINUTE_MS);
  phone.act(startTimer(carrot.id, 'prep'));
  expect(tracked(phone)).toBe(25);
  expect(running(phone)).toMatchObject({ orderId: carrot.id, type: 'prep' });
});

test('a false start leaves nothing behind', async () => {
  const { phone } = await baking();
  phone.wait(45_000);
  phone.act(startTimer(lemon.id, 'decorate'));
  expect(selectLive(phone.state, 'timeSessions')).toMatchObject([{ type: 'decorate' }]);
});

describe('when two phones each start a timer', () => {
  async function bothStarted() {
    const { phone, addPhone, id } = await baking();
    const tablet = await addPhone();
    phone.wait(40 * MINUTE_MS);
    const later = tablet.act(startTimer(carrot.id, 'decorate'));
    for (const device of [phone, tablet, phone]) await device.sync();
    return { phone, tablet, id, later };
  }

  test('the earlier reads as ending where the later began, and nothing is written', async () => {
    const { phone, tablet, id, later } = await bothStarted();
    for (const device of [phone, tablet]) {
      expect(running(device).id).toBe(later.id);
      expect(tracked(device)).toBe(40);
      expect(selectRecord(device.state, 'timeSessions', id).endedAt).toBeNull();
      expect(device.state.sync.unsent).toBe(0);
    }
  });

  test.each([
    ['deleted', id => deleteTimeEntry(id)],
    [
      'moved to another day',
      id => saveTimeEntry(id, { ...entry, orderId: carrot.id, day: '2027-01-07' }),
    ],
  ])('the earlier does not run again once the later is %s', async (_, change) => {
    const { phone, later } = await bothStarted();
    phone.wait(HOUR_MS);
    phone.act(stopTimer(later.id));
    phone.act(change(later.id));
    expect(running(phone)).toBeUndefined();
    expect(tracked(phone)).toBe(40);
  });
});

test('time added by hand leaves the running timer alone', async () => {
  const { phone, id } = await baking();
  phone.wait(5 * MINUTE_MS);
  phone.act(saveTimeEntry(ENTRY_ID, entry));
  expect(running(phone).id).toBe(id);
  expect(tracked(phone)).toBe(90);

  phone.act(saveTimeEntry(ENTRY_ID, { ...entry, orderId: carrot.id, minutes: 15 }));
  expect([tracked(phone), tracked(phone, carrot)]).toEqual([0, 15]);
});

test('a session dated in the future by a fast clock does not end a new timer', async () => {
  const ahead = { startedAt: '2027-01-08T18:00:00.000Z', endedAt: '2027-01-08T18:30:00.000Z' };
  const { phone } = await openTestBakery({
    orders: [lemon],
    timeSessions: [aTimeSession({ orderId: lemon.id, minutes: 30, ...ahead })],
  });
  const { id } = phone.act(startTimer(lemon.id, 'bake'));
  expect(running(phone).id).toBe(id);
  expect(tracked(phone)).toBe(30);
});

test.each([
  ['delivered', deliverOrder(lemon.id)],
  ['cancelled', cancelOrder(lemon.id, 'keep')],
  ['deleted', deleteOrder(lemon.id)],
])('the timer stops, and keeps its time, when its order is %s', async (_, close) => {
  const { phone } = await baking();
  phone.wait(35 * MINUTE_MS);
  phone.act(cancelOrder(carrot.id, 'keep'));
  expect(running(phone)).toBeDefined();
  phone.act(close);
  expect(running(phone)).toBeUndefined();
  expect(tracked(phone)).toBe(35);
});

test('16 hours counts; a minute more counts only once it is confirmed', async () => {
  const { phone, id } = await baking();
  phone.wait(16 * HOUR_MS);
  const long = phone.act(startTimer(carrot.id, 'bake'));
  phone.wait(16 * HOUR_MS + MINUTE_MS);
  phone.act(stopTimer(long.id));
  expect(selectRecord(phone.state, 'timeSessions', id).minutes).toBe(960);
  expect([tracked(phone), tracked(phone, carrot)]).toEqual([960, 0]);
  expect(selectUnconfirmedSessions(phone.state)).toMatchObject([{ id: long.id }]);

  const asItWas = { orderId: carrot.id, type: 'bake', day: '2027-01-09', minutes: 961 };
  expect(phone.act(saveTimeEntry(long.id, asItWas, true)).startedAt).toBe(long.startedAt);
  expect(tracked(phone, carrot)).toBe(961);
});

test('a timer that is running when the trial ends is kept, and costs nothing', async () => {
  const { phone, id } = await baking();
  phone.wait(8 * DAY_MS);
  expect(phone.store.dispatch(stopTimer(id))).toMatchObject({ reason: 'readOnly' });
  expect(running(phone).id).toBe(id);
  expect(tracked(phone)).toBe(0);
});
