import { anOrder } from '../../test/support/records';
import { dec, ZERO } from '../numbers/decimal';
import { priceOrder } from '../orders/pricing';
import { priceImpactOf } from './priceImpact';

test('the margins are those that the order’s own screen shows', () => {
  const order = anOrder({ price: '10' });
  const pricing = priceOrder(
    { ingredients: dec('1.005'), supplies: ZERO, extra: ZERO, byRecipe: [], gaps: [] },
    { trackedMinutes: 0, estHours: 0, hourlyRate: 0, targetMarginPct: 30, price: order.price },
  );
  const uses = { recipes: [], openOrders: [{ order, qty: dec(1), pricing }] };
  const [{ marginBefore, marginAfter }] = priceImpactOf(uses, dec(1), 'GBP').orders;
  expect([marginBefore, marginAfter].map(String)).toEqual(['89.9', '79.9']);
});
