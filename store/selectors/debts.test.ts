import fc from 'fast-check';
import { balanceOf } from '../../shared/orders/balance';
import { isOpen, statusOf } from '../../shared/orders/status';
import { ORDER_STATUSES } from '../../shared/records/order';
import { openTestBakery } from '../../test/support/phone';
import { aDelivery, anOrder, aPayment, LONG_AGO } from '../../test/support/records';
import { withChanges } from '../tables/table';
import { selectLive } from '../tables/views';
import { FIGURES, selectCount } from './dashboard';
import { selectDebts } from './debts';
import { selectOwedIn } from './orderLists';
import { selectCustomerOrders, selectOpenOrders, selectOrders } from './orders';
import { selectDeliveriesByOrder, selectPaymentsByOrder } from './relations';

test('one customer’s overpayment does not hide another’s debt, and only agreed orders owe', async () => {
  const orders = [
    ['delivered', '128.45', '64.23', '64.22'],
    ['delivered', '50', '80'],
    ['delivered', '60', '60', '-10.01'],
    ['confirmed', '210', '105'],
    ['confirmed', null],
    ['quoted', '99'],
    ['cancelled', '99', '20'],
  ] as const;
  const records = orders.map(([status, price, ...amounts]) => {
    const order = anOrder({ status, price });
    return { order, payments: amounts.map(amount => aPayment({ orderId: order.id, amount })) };
  });
  const { phone } = await openTestBakery({
    orders: records.map(({ order }) => order),
    payments: records.flatMap(({ payments }) => payments),
  });

  expect(
    [FIGURES.unpaid, FIGURES.toCollect].map(view => [
      selectCount(phone.state, view),
      selectOwedIn(phone.state, view).toFixed(),
    ]),
  ).toEqual([
    [1, '10.01'],
    [1, '105'],
  ]);
});

test('whatever changes arrive, in any order, statuses and debts match a fresh working-out', async () => {
  const { phone } = await openTestBakery();
  const id = fc.constantFrom(...Array.from({ length: 3 }, () => anOrder().id));
  const { customerId } = anOrder();
  const deletedAt = fc.constantFrom(null, null, LONG_AGO);
  const amount = fc.constantFrom('0.1', '19.99', '30', '60');
  const change = fc.oneof(
    fc
      .record({
        id,
        deletedAt,
        price: fc.option(amount),
        status: fc.constantFrom(...ORDER_STATUSES),
      })
      .map(order => ({ orders: [anOrder({ ...order, customerId })] })),
    fc.record({ id, deletedAt, orderId: id, amount }).map(paid => ({ payments: [aPayment(paid)] })),
    fc.record({ id, deletedAt, orderId: id }).map(made => ({ deliveries: [aDelivery(made)] })),
  );

  fc.assert(
    fc.property(fc.array(change, { minLength: 8 }), changes => {
      let { state } = phone;
      for (const changed of changes) {
        state = { ...state, tables: withChanges(state.tables, changed) };
        const orders = selectLive(state, 'orders').map(order => ({
          ...order,
          status: statusOf(order, selectDeliveriesByOrder(state).of(order.id)),
        }));
        const debts = orders
          .filter(({ status }) => !['enquiry', 'quoted', 'cancelled'].includes(status))
          .map(
            ({ id, price }) =>
              [
                id,
                balanceOf(price, selectPaymentsByOrder(state).of(id), 'GBP').times(100).toNumber(),
              ] as const,
          )
          .filter(([, pence]) => pence > 0);

        expect(new Set(selectOrders(state))).toEqual(new Set(orders));
        expect(selectCustomerOrders(state, customerId)).toEqual(selectOrders(state));
        expect(selectOpenOrders(state)).toEqual(
          selectOrders(state).filter(({ status }) => isOpen(status)),
        );
        expect(selectDebts(state)).toEqual(new Map(debts));
      }
    }),
  );
});
