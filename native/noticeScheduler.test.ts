import type { ScheduledNotice } from '../services/notifications';
import { createScheduler } from './noticeScheduler';

const START = Date.parse('2027-03-01T09:00:00Z');
const HOUR = 3_600_000;

const notice = (id: string, hoursAhead: number): ScheduledNotice => ({
  id,
  title: 'Bake today',
  body: 'Carrot layer cake',
  subject: { orderId: id },
  fireAt: new Date(START + hoursAhead * HOUR).toISOString(),
});

function phoneWithAlarms() {
  const pending = new Map<string, ScheduledNotice>();
  const phone = { now: START, exact: false, callTakes: 0, timesSet: 0 };
  const alarms = {
    pending: async () => new Map([...pending].map(([id, { fireAt }]) => [id, Date.parse(fireAt)])),
    mayBeExact: async () => phone.exact,
    cancel: async (id: string) => void pending.delete(id),
    async set(next: ScheduledNotice) {
      if (Date.parse(next.fireAt) <= phone.now) throw new Error('must be in the future');
      pending.set(next.id, next);
      phone.timesSet += 1;
      phone.now += phone.callTakes;
    },
  };
  const launch = () => createScheduler(alarms, { now: () => phone.now });
  return { phone, launch, schedule: launch(), pending: () => [...pending.values()] };
}

test('of 200 reminders, the nearest 48 still ahead are scheduled', async () => {
  const { schedule, pending } = phoneWithAlarms();
  const all = Array.from({ length: 200 }, (_, index) => notice(`order-${index}`, index - 1));
  await schedule([...all].reverse());

  expect(pending()).toEqual(all.slice(2, 50));
});

test('moves, removes and adds, leaving the unchanged alone', async () => {
  const { phone, schedule, pending } = phoneWithAlarms();
  await schedule([notice('kept', 1), notice('moved', 2), notice('gone', 3)]);
  const next = [notice('kept', 1), notice('moved', 50), notice('new', 60)];
  await schedule(next);

  expect(pending()).toEqual(next);
  expect(phone.timesSet).toBe(5);
});

test('sets an alarm again once it may be exact, and at each launch', async () => {
  const { phone, schedule, launch } = phoneWithAlarms();
  await schedule([notice('prep', 1)]);
  phone.exact = true;
  await schedule([notice('prep', 1)]);
  await launch()([notice('prep', 1)]);

  expect(phone.timesSet).toBe(3);
});

test('a time that passes during scheduling does not stop the rest', async () => {
  const { phone, schedule, pending } = phoneWithAlarms();
  phone.callTakes = 2 * HOUR;
  await schedule([notice('first', 1), notice('missed', 2), notice('last', 9)]);

  expect(pending().map(({ id }) => id)).toEqual(['first', 'last']);
});

test('an alarm that is running late is left to ring, for an hour', async () => {
  const { phone, schedule, launch, pending } = phoneWithAlarms();
  await schedule([notice('late', 1)]);
  phone.now += 1.25 * HOUR;
  await launch()([]);
  expect(pending()).toHaveLength(1);

  phone.now += HOUR;
  await schedule([]);
  expect(pending()).toEqual([]);
});

test('of two overlapping calls, the later one holds', async () => {
  const { schedule, pending } = phoneWithAlarms();
  await Promise.all([schedule([notice('prep', 1), notice('bake', 2)]), schedule([])]);

  expect(pending()).toEqual([]);
});
