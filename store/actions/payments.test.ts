import { balanceOf } from '../../shared/orders/balance';
import { openTestBakery } from '../../test/support/phone';
import { anOrder, aPayment } from '../../test/support/records';
import { selectOrderPayments } from '../selectors/relations';
import { deletePayment, savePayment } from './payments';

const cash = (amount: string) => ({ amount, date: '2027-01-08', method: 'cash' as const });

async function openWith(...paid: string[]) {
  const order = anOrder({ price: '80' });
  const payments = paid.map(amount => aPayment({ orderId: order.id, amount }));
  const { phone } = await openTestBakery({ orders: [order], payments });
  const balance = () =>
    balanceOf('80', selectOrderPayments(phone.state, order.id), 'GBP').toFixed();
  return { phone, orderId: order.id, ids: payments.map(({ id }) => id), balance };
}

test('the balance follows a payment that is recorded, corrected and deleted', async () => {
  const { phone, orderId, balance } = await openWith();
  const { id } = phone.act(savePayment(orderId, cash('400')));
  expect(balance()).toBe('-320');
  phone.act(savePayment(orderId, cash('40'), id));
  expect(balance()).toBe('40');
  phone.act(deletePayment(id));
  expect(balance()).toBe('80');
});

test('no change leaves more refunded than was paid', async () => {
  const { phone, orderId, ids, balance } = await openWith('40', '-30');
  expect(() => phone.act(savePayment(orderId, cash('-10.01')))).toThrow('more than was paid');
  expect(() => phone.act(savePayment(orderId, cash('29'), ids[0]))).toThrow('more than was paid');
  expect(() => phone.act(deletePayment(ids[0]!))).toThrow('Delete the refund first');
  expect(balance()).toBe('70');
});

test('refunds that several phones each recorded can be deleted one at a time', async () => {
  const { phone, ids, balance } = await openWith('40', '-40', '-40', '-40');
  phone.act(deletePayment(ids[1]!));
  phone.act(deletePayment(ids[2]!));
  expect(balance()).toBe('80');
});
