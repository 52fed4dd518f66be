import { describeCustomerDeletion } from '../../shared/customers/deletion';
import { countOrders } from '../../shared/orders/countOrders';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, aDocument, anOrder, aPayment } from '../../test/support/records';
import { deleteCustomer, editCustomer } from '../actions/customers';
import { selectCustomerDocuments, selectOwedBy } from './customerDetail';
import { selectCustomerWith, selectDirectory } from './customers';
import { selectCustomerOrders } from './orders';

const emile = aCustomer({ name: 'Émile Roy', phone: '07700 900123' });
const customers = [
  emile,
  aCustomer({ name: 'eve Adams', phone: '+44 7700 900456', email: 'orders@lockcafe.example' }),
  aCustomer({ name: 'Łucja Nowak' }),
  aCustomer({ name: '陈美' }),
];

test.each([
  ['', ['E: Émile Roy, eve Adams', 'L: Łucja Nowak', '#: 陈美']],
  ['NOWAK luc', ['L: Łucja Nowak']],
  ['lockcafe', ['E: eve Adams']],
  ['+44 7700 900123', ['E: Émile Roy']],
  ['077009004', ['E: eve Adams']],
  ['+44 77', ['E: Émile Roy, eve Adams']],
  ['roy 456', []],
])('the directory searched for “%s”', async (query, expected) => {
  const { phone } = await openTestBakery({ customers });
  const groups = selectDirectory(phone.state, query);
  expect(
    groups.map(({ title, items }) => `${title}: ${items.map(({ name }) => name).join(', ')}`),
  ).toEqual(expected);
});

test('a deleted customer keeps her orders, is not offered as a match, and can be restored', async () => {
  const { phone } = await openTestBakery({
    customers: [emile],
    orders: [anOrder({ customerId: emile.id })],
  });
  const samePhone = { phone: '+447700900123', email: null };

  phone.act(deleteCustomer(emile.id));
  expect(selectDirectory(phone.state, '')).toEqual([]);
  expect(selectCustomerWith(phone.state, samePhone)).toBeUndefined();
  expect(selectCustomerOrders(phone.state, emile.id)).toHaveLength(1);

  phone.act(editCustomer(emile.id, {}));
  expect(selectCustomerWith(phone.state, samePhone)?.id).toBe(emile.id);
});

test('a customer’s orders, documents and debt are her own, and deleting her names them', async () => {
  const delivered = anOrder({ customerId: emile.id, status: 'delivered', price: '60' });
  const strangers = anOrder({ status: 'delivered', price: '500' });
  const { phone } = await openTestBakery({
    customers,
    orders: [
      delivered,
      strangers,
      anOrder({ customerId: emile.id, status: 'confirmed', price: '12.50' }),
      anOrder({ customerId: emile.id, status: 'quoted', price: '99' }),
      anOrder({ customerId: emile.id, status: 'cancelled', price: '99' }),
    ],
    payments: [aPayment({ orderId: delivered.id, amount: '30' })],
    documents: [delivered, strangers].map(({ id }) => aDocument({ orderId: id, kind: 'invoice' })),
  });
  const orders = selectCustomerOrders(phone.state, emile.id);
  const documents = selectCustomerDocuments(phone.state, emile.id);

  expect(countOrders(orders)).toBe('2 orders, 1 enquiry');
  expect(selectOwedBy(phone.state, emile.id).toFixed()).toBe('42.5');
  expect(describeCustomerDeletion({ orders, documents, owed: '£42.50' })).toContain(
    'They have 4 orders (2 still open) and 1 invoice, which will stay on record. They still owe £42.50.',
  );
});
