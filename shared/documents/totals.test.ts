import fc from 'fast-check';
import { roundMoney } from '../money/money';
import { sum } from '../numbers/decimal';
import { documentTotals } from './totals';

const priced = { currency: 'GBP', total: '128.45', extras: [], depositPct: '50', payments: [] };
const paying = (...amounts: string[]) => amounts.map(amount => ({ date: '2027-01-04', amount }));

test('a half deposit on 128.45 is 64.23 and 64.22, and paying both leaves nothing', () => {
  const { deposit, afterDeposit } = documentTotals(priced);
  expect([deposit, afterDeposit].map(String)).toEqual(['64.23', '64.22']);

  const { paid, balanceDue } = documentTotals({ ...priced, payments: paying('64.23', '64.22') });
  expect([paid, balanceDue].map(String)).toEqual(['128.45', '0']);
});

test('a refund counts against payments, and paying too much goes below zero', () => {
  const balanceAfter = (...amounts: string[]) =>
    documentTotals({ ...priced, payments: paying(...amounts) }).balanceDue.toString();
  expect(balanceAfter('100', '-20')).toBe('48.45');
  expect(balanceAfter('130')).toBe('-1.55');
});

test('the printed lines add up to the total in any currency, and none is negative', () => {
  const amount = fc.nat(5_000_000).map(tenThousandths => (tenThousandths / 10_000).toFixed(4));
  const contents = fc.record({
    currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
    total: amount,
    extras: fc.array(fc.record({ name: fc.constant('Topper'), amount }), { maxLength: 3 }),
    depositPct: fc.nat(100).map(String),
  });
  fc.assert(
    fc.property(contents, content => {
      const totals = documentTotals({ ...content, payments: [] });
      const extras = sum(content.extras.map(extra => roundMoney(extra.amount, content.currency)));
      expect(totals.cake.plus(extras).minus(totals.discount).eq(totals.total)).toBe(true);
      expect(totals.deposit.plus(totals.afterDeposit).eq(totals.total)).toBe(true);
      expect(Object.values(totals).some(figure => figure.lt(0))).toBe(false);
    }),
  );
});
