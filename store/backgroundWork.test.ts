import { addCustomers, namesOn } from '../test/support/faults';
import { openTestBakery } from '../test/support/phone';
import { aCustomer } from '../test/support/records';
import { startBackgroundWork } from './backgroundWork';
import { preferencesChanged } from './slices/preferences';

async function openRunning(now?: string) {
  const bakery = await openTestBakery({}, now);
  const { store, services } = bakery.phone;
  jest.useFakeTimers({ now: bakery.clock.time });
  Object.defineProperty(bakery.clock, 'time', { get: () => Date.now() });

  const pulls = jest.spyOn(services.api.sync, 'pull');
  const pushes = jest.spyOn(services.api.sync, 'push');
  const onChange = jest.spyOn(services.connectivity, 'onChange');
  const onForeground = jest.spyOn(services.device, 'onForeground');
  const stop = startBackgroundWork(store, services);
  await pass(0);
  const tell = spy => () => spy.mock.calls.forEach(([listener]) => listener(true));
  return {
    ...bakery,
    pulls,
    pushes,
    stop,
    reconnect: tell(onChange),
    foreground: tell(onForeground),
  };
}

const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

afterEach(() => jest.useRealTimers());

test('it syncs at once, and then every fifteen seconds', async () => {
  const { phone, server, pulls } = await openRunning();
  server.seed({ customers: [aCustomer({ name: 'Ada' })] });
  await pass(14_999);
  expect(pulls).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(namesOn(phone)).toEqual(['Ada']);
});

test('changes made in quick succession go in one push', async () => {
  const { phone, server, pushes } = await openRunning();
  phone.act(addCustomers('Ada'));
  await pass(300);
  phone.act(addCustomers('Bo'));
  await pass(100);
  expect(pushes).toHaveBeenCalledTimes(1);
  expect(server.records.customers).toHaveLength(2);
});

test('failures are retried less and less often, down to twice a minute', async () => {
  const { pulls } = await openRunning();
  const times: number[] = [];
  pulls.mockImplementation(() => {
    times.push(Date.now() / 1000);
    return Promise.reject(new Error('Down'));
  });
  await pass(105_000);
  expect(times.slice(1).map((time, index) => time - times[index])).toEqual([1, 3, 8, 15, 30, 30]);
});

test.each(['reconnect', 'foreground'])('waiting changes go at once on %s', async event => {
  const running = await openRunning();
  const { phone, server } = running;
  phone.isOnline = false;
  phone.act(addCustomers('Ada'));
  await pass(60_000);
  phone.isOnline = true;
  running[event]();
  await pass(0);
  expect(server.records.customers).toHaveLength(1);
});

test('a choice made on this phone is saved without waiting for a sync', async () => {
  const { phone } = await openRunning();
  phone.store.dispatch(preferencesChanged({ shoppingDays: 14 }));
  await pass(0);
  phone.restart();
  expect(phone.state.preferences.shoppingDays).toBe(14);
});

test('the day turns over at midnight, offline too', async () => {
  const { phone } = await openRunning(new Date(2027, 0, 8, 23, 58, 30).toISOString());
  phone.isOnline = false;
  await pass(89_999);
  expect(phone.state.phone.today).toBe('2027-01-08');
  await pass(1);
  expect(phone.state.phone.today).toBe('2027-01-09');
});

test('stopping leaves no timer behind', async () => {
  const { phone, stop } = await openRunning();
  phone.act(addCustomers('Ada'));
  stop();
  phone.act(addCustomers('Bo'));
  expect(jest.getTimerCount()).toBe(0);
});
