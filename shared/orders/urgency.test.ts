import fc from 'fast-check';
import { travelTo } from '../../test/support/timeZone';
import { ORDER_STATUSES } from '../records/order';
import { addDays } from '../time/days';
import { urgencyOn } from './urgency';

const urgency = (today: string, dueAt: string) =>
  urgencyOn(today)({ status: 'confirmed', dueAt: new Date(dueAt).toISOString() });

test.each([
  ['2027-01-07T23:59:59.999Z', 'overdue'],
  ['2027-01-08T00:00:00.000Z', 'today'],
  ['2027-01-08T23:59:59.999Z', 'today'],
  ['2027-01-09T00:00:00.000Z', 'tomorrow'],
  ['2027-01-09T23:59:59.999Z', 'tomorrow'],
  ['2027-01-10T00:00:00.000Z', null],
])('on 8 January in London, an order due at %s is %s', (dueAt, expected) => {
  expect(urgency('2027-01-08', dueAt)).toBe(expected);
});

test('only an active order with a date is ever urgent', () => {
  const urgencyOf = urgencyOn('2027-01-08');
  const urgent = ORDER_STATUSES.filter(status =>
    urgencyOf({ status, dueAt: '2027-01-01T12:00:00.000Z' }),
  );
  expect(urgent).toEqual(['confirmed', 'in_progress', 'ready']);
  expect(urgencyOf({ status: 'confirmed', dueAt: null })).toBeNull();
});

test.each([
  ['a 23-hour day', 'Europe/London', '2027-03-28', '2027-03-29T00:30+01:00', 'tomorrow'],
  ['a 25-hour day', 'Europe/London', '2027-10-31', '2027-10-31T23:30Z', 'today'],
  ['the eve of a 23-hour day', 'America/Los_Angeles', '2027-03-13', '2027-03-15T00:30-07:00', null],
  [
    'the eve of a 25-hour day',
    'Pacific/Auckland',
    '2027-04-03',
    '2027-04-04T23:30+12:00',
    'tomorrow',
  ],
  ['a day with no midnight', 'America/Santiago', '2027-09-05', '2027-09-04T23:30-04:00', 'overdue'],
  ['a day with no midnight', 'America/Santiago', '2027-09-05', '2027-09-05T01:00-03:00', 'today'],
])('on %s in %s (%s), %s is %s', (_, zone, today, dueAt, expected) => {
  travelTo(zone);
  expect(urgency(today, dueAt)).toBe(expected);
});

test.each([
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Africa/Cairo',
  'Europe/London',
  'America/Havana',
  'America/Los_Angeles',
])('in %s, urgency follows the date on the wall', timeZone => {
  travelTo(timeZone);
  const wallCalendar = new Intl.DateTimeFormat('sv', { timeZone });
  const moments = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(moments, due => {
      const seenOn = (offset: number) =>
        urgency(addDays(wallCalendar.format(due), offset), due.toISOString());
      expect([-2, -1, 0, 1].map(seenOn)).toEqual([null, 'tomorrow', 'today', 'overdue']);
    }),
  );
});
