import { aPayment } from '../../test/support/records';
import type { OrderStatus } from '../records/order';
import { describeBalance, likelyPayments } from './payments';

const paid = (amounts: string[]) => amounts.map(amount => aPayment({ amount }));

test.each<[OrderStatus, string | null, string[], string]>([
  ['confirmed', '210', [], '£210.00 to pay'],
  ['confirmed', '210', ['105'], '£105.00 paid · £105.00 to pay'],
  ['delivered', '128.45', ['64.23', '64.22'], 'Paid in full'],
  ['delivered', '50', ['60'], '£60.00 paid · Overpaid by £10.00'],
  ['delivered', '50', ['60', '-10'], 'Paid in full'],
  ['confirmed', '0', [], 'Nothing to pay'],
  ['enquiry', null, ['20'], '£20.00 paid'],
  ['cancelled', '80', ['40', '-15'], '£25.00 kept'],
  ['cancelled', '80', ['40', '-40'], 'Refunded in full'],
])('%s at %s with %j reads "%s"', (status, price, amounts, words) => {
  expect(
    describeBalance({ status, price }, paid(amounts), { currency: 'GBP', locale: 'en-GB' }),
  ).toBe(words);
});

test.each<[string, string[], string[]]>([
  ['50', [], ['Deposit 64.23', 'In full 128.45']],
  ['50', ['20'], ['Deposit 44.23', 'Balance 108.45']],
  ['50', ['64.23'], ['Balance 64.22']],
  ['50', ['64.23', '64.22'], []],
  ['0', [], ['In full 128.45']],
  ['100', [], ['In full 128.45']],
])('with a %s%% deposit and %j paid, offers %j', (depositPct, amounts, offers) => {
  const likely = likelyPayments({ price: '128.45', depositPct, currency: 'GBP' }, paid(amounts));
  expect(likely.map(({ name, amount }) => `${name} ${amount}`)).toEqual(offers);
});
