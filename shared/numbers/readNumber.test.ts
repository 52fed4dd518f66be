import fc from 'fast-check';
import { CURRENCIES } from '../money/currency';
import { formatMoney, roundMoney } from '../money/money';
import { dec } from './decimal';
import { numberForEditing } from './formatNumber';
import { readNumber } from './readNumber';

const read = (text, locale = 'en-GB') => readNumber(text, locale)?.value.toFixed() ?? null;
const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'pt-BR');
const amounts = fc
  .tuple(fc.integer({ min: -1e9, max: 1e9 }), fc.nat(4))
  .map(([digits, places]) => dec(digits).div(10 ** places));

describe.each(['en-GB', 'de-DE'])('on a phone set to %s', locale => {
  test.each([
    ['2,35', '2.35'],
    ['2.35', '2.35'],
    ['  £2.35 ', '2.35'],
    ['2,35\u00A0€', '2.35'],
    ['R$ 2,35', '2.35'],
    ['US$2.35', '2.35'],
    ['gbp 12', '12'],
    ['Rs.500', '500'],
    ['Rs. 500/-', '500'],
    ['25 kr.', '25'],
    ['25,-', '25'],
    ['$.50', '0.5'],
    ['5.', '5'],
    ['30 %', '30'],
    ['1 500', '1500'],
    ['1’500.50', '1500.5'],
    ['1,500.25', '1500.25'],
    ['1.500,25', '1500.25'],
    ['₦1,250,000', '1250000'],
    ['1,25,000', '125000'],
    ['0,500', '0.5'],
    ['1234.567', '1234.567'],
    ['1/2', '0.5'],
    ['1½', '1.5'],
    ['1 1/2', '1.5'],
    ['1-1/2', '1.5'],
    ['１２．５', '12.5'],
    ['١٢٫٥', '12.5'],
    ['-£4.20', '-4.2'],
  ])('reads %j as %s', (text, expected) => {
    expect(read(text, locale)).toBe(expected);
    expect(readNumber(text, locale).ambiguous).toBe(false);
  });

  test.each([
    '',
    '.',
    'two',
    '1/0',
    '1.2.3',
    '1,2,3',
    '12 34',
    '2k',
    '50p',
    '1.5L',
    '2 kgs',
    '500g',
    '1e3',
    '2-3',
    '2²',
  ])('refuses %j', text => expect(read(text, locale)).toBeNull());
});

test('one mark before three digits follows the locale, and says that it did', () => {
  expect([read('1,500'), read('1.500')]).toEqual(['1500', '1.5']);
  expect([read('1,500', 'de-DE'), read('1.500', 'de-DE')]).toEqual(['1.5', '1500']);
  expect(readNumber('1,500', 'en-GB').ambiguous).toBe(true);
});

test('a number survives being reopened and saved', () => {
  fc.assert(
    fc.property(amounts, locales, (amount, locale) => {
      expect(read(numberForEditing(amount, locale), locale)).toBe(amount.toFixed());
    }),
  );
});

test('an amount copied from the screen reads as the same amount', () => {
  const codes = CURRENCIES.filter(({ symbol }) => !/^([A-Z]|KGS)$/.test(symbol)).map(c => c.code);
  fc.assert(
    fc.property(amounts, locales, fc.constantFrom(...codes), (amount, locale, currency) => {
      const shown = formatMoney(amount, { currency, locale });
      expect(read(shown, locale)).toBe(roundMoney(amount, currency).toFixed());
    }),
  );
});
