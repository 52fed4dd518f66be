import fc from 'fast-check';
import { dec, sum, type Numeric } from '../numbers/decimal';
import { roundMoney } from './money';
import { roundTogether } from './roundTogether';

const rounded = (amounts: Numeric[], currency = 'GBP') =>
  roundTogether(
    amounts.map(amount => ({ amount })),
    currency,
  ).map(({ amount }) => amount);

test('gives the odd penny to the line that lost most', () => {
  expect(rounded(['1.003', '2.004', '3']).map(String)).toEqual(['1', '2.01', '3']);
});

test('takes the odd penny from the line that gained most', () => {
  expect(rounded(['1.005', '2.007', '0']).map(String)).toEqual(['1', '2.01', '0']);
});

test('lines always add up, and none moves by a whole minor unit', () => {
  const amount = fc
    .integer({ min: -9_999_999, max: 9_999_999 })
    .map(value => dec(value).div(10_000));
  const currency = fc.constantFrom(['GBP', 0.01], ['JPY', 1], ['KWD', 0.001]);
  fc.assert(
    fc.property(fc.array(amount), currency, (amounts, [code, unit]) => {
      const lines = rounded(amounts, code);
      expect(sum(lines).eq(roundMoney(sum(amounts), code))).toBe(true);
      lines.forEach((line, index) => expect(line.minus(amounts[index]!).abs().lt(unit)).toBe(true));
    }),
  );
});
