import { atTime } from './days';
import { formatMoment } from './wording';

test.each([
  ['en-GB', '15:30', 'Sat 16 Jan 2027, 15:30'],
  ['de-DE', '00:15', 'Sat 16 Jan 2027, 00:15'],
  ['en-US', '15:30', 'Sat 16 Jan 2027, 3:30\u00A0pm'],
  ['en-AU', '00:15', 'Sat 16 Jan 2027, 12:15\u00A0am'],
])('a phone set to %s shows %s as %s', (locale, time, shown) => {
  expect(formatMoment(atTime('2027-01-16', time), { locale })).toBe(shown);
});
