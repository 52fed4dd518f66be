import { ORDER_STATUSES, type Order, type OrderStatus } from '../../shared/records/order';
import { openTestBakery, TEST_MORNING } from '../../test/support/phone';
import { anOrder, aPayment } from '../../test/support/records';
import { selectOrder } from '../selectors/orders';
import { selectOrderPayments } from '../selectors/relations';
import { moveOrder } from '../steps/orderStatus';
import { defineAction, type Action } from '../writing/defineAction';
import { deliverOrder } from './deliveries';
import { advanceOrder, cancelOrder, confirmOrder, undoMove } from './orders';

const DUE = '2027-01-16T14:00:00.000Z';

const ALLOWED: Record<OrderStatus, OrderStatus[]> = {
  enquiry: ['quoted', 'confirmed', 'cancelled'],
  quoted: ['confirmed', 'cancelled'],
  confirmed: ['in_progress', 'cancelled'],
  in_progress: ['ready', 'cancelled'],
  ready: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: [],
};

const moveByStep = defineAction(moveOrder);
const MOVE_TO: Record<OrderStatus, (orderId: string) => Action<unknown>> = {
  enquiry: id => moveByStep(id, 'enquiry'),
  quoted: id => moveByStep(id, 'quoted'),
  confirmed: id => confirmOrder(id),
  in_progress: id => advanceOrder(id, 'in_progress'),
  ready: id => advanceOrder(id, 'ready'),
  delivered: id => deliverOrder(id),
  cancelled: id => cancelOrder(id, 'keep'),
};

async function openOrder(fields: Partial<Order>, paid: string[] = []) {
  const order = anOrder({ dueAt: DUE, price: '80', ...fields });
  const payments = paid.map(amount => aPayment({ orderId: order.id, amount, method: 'cash' }));
  const bakery = await openTestBakery({ orders: [order], payments });
  const current = () => selectOrder(bakery.phone.state, order.id)!;
  const amounts = () =>
    selectOrderPayments(bakery.phone.state, order.id).map(({ amount }) => amount);
  return { ...bakery, id: order.id, current, amounts };
}

const PAIRS = ORDER_STATUSES.flatMap(from => ORDER_STATUSES.map(to => [from, to] as const));
const isAllowed = ([from, to]: (typeof PAIRS)[number]) => ALLOWED[from].includes(to);

test.each(PAIRS.filter(isAllowed))('%s moves to %s, and back on undo', async (from, to) => {
  const { phone, id, current } = await openOrder({ status: from });
  phone.act(MOVE_TO[to](id));
  expect(current().status).toBe(to);

  phone.restart();
  phone.act(undoMove(id));
  expect(current()).toMatchObject({ status: from, cancelledAt: null });
});

test.each(PAIRS.filter(pair => !isAllowed(pair)))(
  '%s is refused a move to %s',
  async (from, to) => {
    const { phone, id } = await openOrder({ status: from });
    const { tables } = phone.state;
    expect(() => phone.act(MOVE_TO[to](id))).toThrow(
      from === to ? 'already marked' : 'can’t go from',
    );
    expect(phone.state.tables).toBe(tables);
  },
);

test('an order that is already agreed needs a due date and nothing else', async () => {
  const { phone, id, current } = await openOrder({ dueAt: null, title: '', price: null });
  expect(() => phone.act(confirmOrder(id))).toThrow('Choose a due date');
  phone.act(confirmOrder(id, DUE));
  expect(current()).toMatchObject({ status: 'confirmed', dueAt: DUE });
});

test('both moves of a double tap can be undone, and then there is none left', async () => {
  const { phone, id, current } = await openOrder({ status: 'confirmed' });
  phone.act(advanceOrder(id, 'in_progress'));
  phone.act(advanceOrder(id, 'ready'));
  phone.act(undoMove(id));
  phone.act(undoMove(id));
  expect(current().status).toBe('confirmed');
  expect(() => phone.act(undoMove(id))).toThrow('no move to undo');
});

test('a cancelled order that has lost its date reopens as an enquiry', async () => {
  const { phone, id, current } = await openOrder({
    status: 'cancelled',
    previousStatus: 'ready',
    dueAt: null,
  });
  phone.act(undoMove(id));
  expect(current().status).toBe('enquiry');
});

describe('cancelling with money paid', () => {
  test('keeps it', async () => {
    const { phone, id, current, amounts } = await openOrder({ status: 'confirmed' }, ['40']);
    phone.act(cancelOrder(id, 'keep'));
    expect(amounts()).toEqual(['40']);
    expect(current().cancelledAt).toBe(TEST_MORNING);
  });

  test('refunds it, and takes the refund back on Undo', async () => {
    const { phone, id, current, amounts } = await openOrder({ status: 'confirmed' }, ['40']);
    const cancelled = phone.store.dispatch(cancelOrder(id, 'refund'));
    expect(amounts()).toEqual(['40', '-40']);

    if (cancelled.ok) phone.act(cancelled.undo);
    expect([current().status, amounts()]).toEqual(['confirmed', ['40']]);
  });

  test('refunds it once when two phones cancel', async () => {
    const { phone, addPhone, id, amounts } = await openOrder({ status: 'confirmed' }, ['40']);
    const tablet = await addPhone();
    phone.act(cancelOrder(id, 'refund'));
    tablet.act(cancelOrder(id, 'refund'));
    await tablet.sync();
    await phone.sync();
    expect(amounts()).toEqual(['40', '-40']);
  });
});
