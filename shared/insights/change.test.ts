import { dec } from '../numbers/decimal';
import { marginChange, moneyChange } from './change';

const style = { currency: 'GBP', locale: 'en-GB' };

test.each([
  [100, 118, '18% up'],
  [200, 0, '100% down'],
  [0, 60, '£60.00 up'],
  [-20, 30, '£50.00 up'],
  [-20, -50, '£30.00 down'],
  [40, -10, '£50.00 down'],
  [1000, 1002, '£2.00 up'],
  [0, 0, 'Level'],
])('from %d to %d reads "%s"', (before, now, wording) => {
  expect(moneyChange(dec(now), dec(before), style).wording).toBe(wording);
});

test('margins move in points, between the figures as shown', () => {
  expect(marginChange(dec(31.04), dec(29.96), style).wording).toBe('1 point up');
  expect(marginChange(dec(-5), dec(2.5), style).wording).toBe('7.5 points down');
});
