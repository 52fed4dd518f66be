import { openTestBakery } from '../../test/support/phone';
import { aDocument, anOrder, aPayment } from '../../test/support/records';
import { selectOrderUses } from './orderDetail';

test('a quote that two phones each began counts once among what uses an order', async () => {
  const order = anOrder();
  const orderId = order.id;
  const { phone } = await openTestBakery({
    orders: [order],
    documents: ['Q-0001-A', 'Q-0001-B'].map(number =>
      aDocument({ orderId, kind: 'quote', number }),
    ),
    payments: [aPayment({ orderId }), aPayment({ orderId })],
  });
  expect(selectOrderUses(phone.state, orderId)).toEqual(['1 quote', '2 payments']);
});
