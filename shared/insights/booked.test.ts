import { anOrder } from '../../test/support/records';
import { atTime } from '../time/days';
import { bookedIn } from './booked';

test('an order is booked in the span that holds its due date', () => {
  const orders = [
    anOrder({ price: '1', dueAt: atTime('2027-01-07', '23:59') }),
    anOrder({ price: '20.50', dueAt: atTime('2027-01-08', '00:00') }),
    anOrder({ price: null, dueAt: atTime('2027-01-10', '12:00') }),
    anOrder({ price: '300', dueAt: atTime('2027-01-14', '23:59') }),
    anOrder({ price: '4000', dueAt: atTime('2027-01-15', '00:00') }),
  ];
  expect(bookedIn(orders, { start: '2027-01-08', end: '2027-01-15' }, 'GBP').toFixed()).toBe(
    '320.5',
  );
});
