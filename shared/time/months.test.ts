import { travelTo } from '../../test/support/timeZone';
import { daysInMonth, shiftMonth, weeksOfMonth } from './months';

test.each(['Pacific/Auckland', 'America/Los_Angeles'])('months are the same in %s', zone => {
  travelTo(zone);
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-01');
  expect(shiftMonth('2027-01-31', -1)).toBe('2026-12-01');
  expect(['2027-02-10', '2028-02-10', '2027-03-31'].map(daysInMonth)).toEqual([28, 29, 31]);
});

test.each([
  ['2027-01-08', 'en-GB', 5, '2026-12-28', '2027-01-31'],
  ['2027-01-08', 'en-US', 6, '2026-12-27', '2027-02-06'],
  ['2027-02-28', 'de', 4, '2027-02-01', '2027-02-28'],
])('the month of %s in %s takes %i weeks, from %s to %s', (day, locale, count, first, last) => {
  const days = weeksOfMonth(day, locale).flat();
  expect([days.length, days[0], days.at(-1)]).toEqual([count * 7, first, last]);
});
