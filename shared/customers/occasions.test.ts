import { aCustomer } from '../../test/support/records';
import {
  comingOccasions,
  countdownTo,
  formatYearlyDate,
  milestoneOf,
  nextOccurrence,
  occasionsOf,
  occasionToGreet,
} from './occasions';

test.each([
  ['1988-03-14', '2027-03-14', '2027-03-14'],
  ['1988-03-14', '2027-03-15', '2028-03-14'],
  ['1992-02-29', '2027-01-08', '2027-02-28'],
  ['1992-02-29', '2027-03-01', '2028-02-29'],
  ['1992-02-29', '2100-01-01', '2100-02-28'],
])('%s, seen from %s, next falls on %s', (date, from, next) => {
  expect(nextOccurrence(date, from)).toBe(next);
});

test('a date shows its year and milestone only when the year is known', () => {
  const describe = (dates: object) =>
    occasionsOf(aCustomer(dates), '2027-01-08').map(occasion => [
      formatYearlyDate(occasion.date),
      milestoneOf(occasion),
      countdownTo(occasion, '2027-01-08'),
    ]);

  expect(describe({ birthday: '1987-06-01', anniversary: '2017-01-09' })).toEqual([
    ['9 Jan 2017', '10 years', 'Tomorrow'],
    ['1 Jun 1987', 'turning 40', null],
  ]);
  expect(describe({ birthday: '1904-02-29' })).toEqual([['29 Feb', null, 'In 51 days']]);
});

test('the coming week runs across New Year', () => {
  const customers = [
    aCustomer({ name: 'Tom', birthday: '1990-01-02', anniversary: '2015-07-01' }),
    aCustomer({ name: 'Zoë', birthday: '1990-12-29', anniversary: '2015-12-30' }),
    aCustomer({ name: 'Mei', birthday: '1990-01-06' }),
  ];
  expect(
    comingOccasions(customers, '2026-12-30').map(({ customer, kind }) => [customer.name, kind]),
  ).toEqual([
    ['Zoë', 'anniversary'],
    ['Tom', 'birthday'],
  ]);
});

test('a greeting is for the next occasion, unless one was only just missed', () => {
  const tom = aCustomer({ birthday: '1990-06-01', anniversary: '2015-01-07' });
  expect(occasionToGreet(tom, '2027-01-08')).toBe('anniversary');
  expect(occasionToGreet(tom, '2027-02-01')).toBe('birthday');
});
