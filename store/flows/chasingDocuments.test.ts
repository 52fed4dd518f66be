import { coveringMessage, followUpMessage } from '../../shared/documents/messages';
import { DAY_MS } from '../../shared/time/days';
import {
  makeDraft,
  openBakeryWithEnquiries,
  sendDocument,
  syncBoth,
  viewOn,
} from '../../test/support/paperwork';
import type { TestPhone } from '../../test/support/phone';
import { markPaid } from '../actions/documents';
import { cancelOrder, confirmOrder, deleteOrder } from '../actions/orders';
import { savePayment } from '../actions/payments';
import { selectBusiness } from '../selectors/account';
import { selectFoundDocuments, selectOutstandingDocuments } from '../selectors/documentLists';
import { selectPaymentsByOrder } from '../selectors/relations';

const TODAY = '2027-01-08';

const pay = (phone: TestPhone, orderId: string, amount: string) =>
  phone.act(savePayment(orderId, { amount, date: TODAY, method: 'cash' }));

const outstanding = (phone: TestPhone) =>
  selectOutstandingDocuments(phone.state).map(({ standing, documents, owed }) =>
    [standing, ...documents.map(({ number }) => number), ...(owed ? [owed.toFixed()] : [])].join(
      ' ',
    ),
  );

test('an invoice is paid once payments cover it, and unpaid again after a refund', async () => {
  const { phone, order } = await openBakeryWithEnquiries({ price: '128.45' });
  const { id } = await sendDocument(phone, order.id, 'invoice');
  const afterPaying = (amount: string) => {
    pay(phone, order.id, amount);
    const { standing, balance } = viewOn(phone, id);
    return `${standing} ${balance.toFixed(2)}`;
  };
  expect(['64.23', '64.22', '-0.01'].map(afterPaying)).toEqual([
    'unpaid 64.22',
    'paid 0.00',
    'unpaid 0.01',
  ]);
});

test('two phones that each mark an invoice paid record the balance once', async () => {
  const { phone, addPhone, order } = await openBakeryWithEnquiries();
  const amounts = () =>
    selectPaymentsByOrder(phone.state)
      .of(order.id)
      .map(({ amount }) => amount)
      .sort();
  pay(phone, order.id, '100');
  const { id } = await sendDocument(phone, order.id, 'invoice');
  await phone.sync();
  const tablet = await addPhone();
  phone.act(markPaid(id, 'cash'));
  tablet.act(markPaid(id, 'card'));
  await syncBoth(phone, tablet);
  expect(amounts()).toEqual(['100', '140']);
  expect(() => phone.act(markPaid(id, 'cash'))).toThrow('already paid');

  pay(phone, order.id, '-30');
  phone.act(markPaid(id, 'cash'));
  expect(amounts()).toEqual(['-30', '100', '140', '30']);
});

test('quotes expire and invoices fall overdue on the day after their date', async () => {
  const { phone, order, other } = await openBakeryWithEnquiries();
  await sendDocument(phone, other.id, 'quote');
  await sendDocument(phone, order.id, 'invoice');
  pay(phone, order.id, '40');
  phone.wait(7 * DAY_MS);
  expect(outstanding(phone)).toEqual(['unpaid INV-0001 200', 'awaiting Q-0001']);
  phone.wait(DAY_MS);
  expect(outstanding(phone)).toEqual(['expired Q-0001', 'unpaid INV-0001 200']);
  phone.wait(DAY_MS);
  expect(outstanding(phone)).toEqual(['overdue INV-0001 200', 'expired Q-0001']);
  pay(phone, order.id, '200');
  expect(outstanding(phone)).toEqual(['expired Q-0001']);
  pay(phone, order.id, '-5');
  expect(outstanding(phone)).toEqual(['overdue INV-0001 5', 'expired Q-0001']);
});

test.each([
  ['confirmed', (id: string) => confirmOrder(id), ['unpaid INV-0001 240']],
  ['cancelled', (id: string) => cancelOrder(id, 'keep'), []],
  ['deleted', deleteOrder, []],
])('what is left to chase once the order is %s', async (_, change, left) => {
  const { phone, order } = await openBakeryWithEnquiries();
  await sendDocument(phone, order.id, 'quote');
  await sendDocument(phone, order.id, 'invoice');
  phone.act<unknown>(change(order.id));
  expect(outstanding(phone)).toEqual(left);
});

test('search finds drafts and sent documents by number, name or cake', async () => {
  const { phone, order, other } = await openBakeryWithEnquiries();
  await sendDocument(phone, order.id, 'quote');
  phone.wait(1_000);
  await makeDraft(phone, other.id, 'quote');
  const find = (query: string) =>
    selectFoundDocuments(phone.state, 'quote', query).map(({ number }) => number);
  expect(['PRIYA ', 'creme', 'q-0001', 'tom'].map(find)).toEqual([
    ['Q-0002', 'Q-0001'],
    ['Q-0002'],
    ['Q-0001'],
    [],
  ]);
  phone.act(deleteOrder(other.id));
  expect(find('')).toEqual(['Q-0001']);
});

test('messages name the date, ask for what is left, and never ask for what is paid', async () => {
  const { phone, order } = await openBakeryWithEnquiries(
    {},
    { paypalLink: 'https://paypal.me/rye' },
  );
  const business = selectBusiness(phone.state);
  const quote = await makeDraft(phone, order.id, 'quote');
  const invoice = await sendDocument(phone, order.id, 'invoice');
  expect(coveringMessage(viewOn(phone, quote.id), business, TODAY)).toBe(
    'Hi Priya, here is your quote for Saturday 16 January. Just reply to book your date!',
  );
  pay(phone, order.id, '40');
  expect(followUpMessage(viewOn(phone, invoice.id), 'overdue', business, TODAY)).toMatch(
    /^Hi Priya, £200\.00 on invoice INV-0001 was due on Saturday 16 January.*paypal\.me\/rye$/s,
  );
  expect(coveringMessage(viewOn(phone, invoice.id), business, '2027-01-17')).toContain(
    '£200.00 is now due',
  );
  pay(phone, order.id, '200');
  expect(coveringMessage(viewOn(phone, invoice.id), business, TODAY)).toContain('paid in full');
});
