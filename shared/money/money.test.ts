import { dec, sum } from '../numbers/decimal';
import { likelyCurrency } from './currency';
import { formatMoney, toMoneyText } from './money';

test.each([
  ['1250000', 'NGN', 'en-NG', '₦1,250,000.00'],
  ['450000', 'INR', 'en-IN', '₹4,50,000.00'],
  ['7142.857', 'JPY', 'en-GB', '¥7,143'],
  ['71.42857', 'KWD', 'en-GB', 'KWD\u00A071.429'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00A0€'],
  ['1234.5', 'EUR', 'fr-FR', '1\u00A0234,50\u00A0€'],
  ['-4.2', 'GBP', 'en-GB', '−£4.20'],
  ['-0.004', 'GBP', 'en-GB', '£0.00'],
  ['1.005', 'GBP', 'en-GB', '£1.01'],
])('%s %s on a %s phone shows as %s', (amount, currency, locale, shown) => {
  expect(formatMoney(amount, { currency, locale })).toBe(shown);
});

test('thirds that add up to half a penny round up', () => {
  const third = dec('0.025').div(3);
  expect(toMoneyText(sum([third, third, third]), 'GBP')).toBe('0.03');
});

test.each([
  ['en-GB', 'GBP'],
  ['de-AT', 'EUR'],
  ['zh-Hant-TW', 'TWD'],
  ['en', null],
])('a %s phone suggests %s', (locale, currency) => {
  expect(likelyCurrency(locale)).toBe(currency);
});
