import { readServings } from './servings';

it.each([
  ['24', 24],
  ['20-25', 25],
  ['20 – 25 people', 25],
  ['Between 40 and 50 guests', 50],
  ['About 30', 30],
  ['approx. 30', 30],
  ['30-ish', 30],
  ['100+', 100],
  ['2 dozen', null],
  ['10 adults and 12 kids', null],
  ['1.5', null],
  ['-5', null],
  ['0', null],
  ['99999999999', null],
  ['not sure', null],
  ['', null],
])('reads “%s” as %s', (typed, servings) => {
  expect(readServings(typed)).toBe(servings);
});
