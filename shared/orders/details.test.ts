import { anOrder } from '../../test/support/records';
import { describeNthOrder } from './details';

test('says which of a customer’s orders this is, without counting cancelled ones', () => {
  const orders = [
    anOrder({ status: 'cancelled' }),
    ...Array.from({ length: 112 }, () => anOrder()),
  ];
  expect(
    [0, 1, 2, 3, 4, 11, 21, 112].map(index => describeNthOrder(orders[index]!, orders)),
  ).toEqual([
    '',
    'First order',
    '2nd order',
    '3rd order',
    '4th order',
    '11th order',
    '21st order',
    '112th order',
  ]);
});
