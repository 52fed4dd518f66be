import fc from 'fast-check';
import { minorUnitsOf } from './minorUnits';
import { roundMoney } from './money';

test('counts in the currency’s own minor unit, rounding half up', () => {
  expect(['0.29', '1.005', '-4.2', '60'].map(minorUnitsOf('GBP').count)).toEqual([
    29, 101, -420, 6000,
  ]);
  expect(minorUnitsOf('JPY').count('7142.5')).toBe(7143);
  expect(minorUnitsOf('KWD').count('71.429')).toBe(71429);
});

test('agrees with exact decimals on any amount that a record can hold', () => {
  const amounts = fc.stringMatching(/^-?\d{1,12}(\.\d{1,5})?$/, { size: 'max' });
  fc.assert(
    fc.property(amounts, fc.constantFrom('GBP', 'JPY', 'KWD'), (amount, currency) => {
      const { count, toAmount } = minorUnitsOf(currency);
      expect(toAmount(count(amount)).toFixed()).toBe(roundMoney(amount, currency).toFixed());
    }),
    { examples: [['999999999999.999', 'KWD']] },
  );
});
