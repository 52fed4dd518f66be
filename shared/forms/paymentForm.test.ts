import { aPayment } from '../../test/support/records';
import { newPaymentValues, paymentForm, paymentValues, type PaymentValues } from './paymentForm';

const STYLE = { currency: 'GBP', locale: 'en-GB' };
const deposit = aPayment({ amount: '30', method: 'cash' });

const read = (typed: Partial<PaymentValues>) =>
  paymentForm(STYLE, [deposit], aPayment().id).safeParse({
    ...newPaymentValues([deposit], '2027-01-08'),
    ...typed,
  });

test('a new payment is dated today and made the way the last one was', () => {
  expect(read({ amount: '£12,5' }).data).toEqual({
    amount: '12.50',
    date: '2027-01-08',
    method: 'cash',
  });
});

test('a refund is typed without a sign, stored with one, and opens without again', () => {
  const refund = read({ direction: 'refund', amount: '30' }).data!;
  expect(refund.amount).toBe('-30.00');
  expect(paymentValues(refund, STYLE)).toMatchObject({ direction: 'refund', amount: '30.00' });
});

test.each<[Partial<PaymentValues>, string]>([
  [{ amount: '' }, 'Enter a number'],
  [{ amount: '0.001' }, 'Enter more than zero'],
  [{ amount: '-5', direction: 'refund' }, 'Enter'],
  [{ amount: 'half' }, 'Enter just a number'],
  [{ amount: '30.01', direction: 'refund' }, 'That would refund more than was paid'],
])('%j is refused beside the amount', (typed, message) => {
  expect(read(typed).error?.issues).toMatchObject([
    { path: ['amount'], message: expect.stringContaining(message) },
  ]);
});
