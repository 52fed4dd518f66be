import { randomUUID } from 'node:crypto';
import { priceFigures } from '../../shared/orders/figures';
import { ORDER_STATUSES } from '../../shared/records/order';
import { TABLE_NAMES } from '../../shared/records/tables';
import { isClockAhead } from '../../shared/sync/clockAhead';
import { selectOrderPricing } from '../../store/selectors/costs';
import { selectOrders } from '../../store/selectors/orders';
import { selectOutlooks } from '../../store/selectors/stock';
import { openTestBakery } from '../../test/support/phone';
import { travelTo } from '../../test/support/timeZone';
import { demoBakery } from './demoBakery';

test.each([
  ['just after midnight on New Year’s Day', 'Europe/London', '2027-01-01T00:01:00.000Z'],
  ['late on a leap day', 'Pacific/Auckland', '2028-02-29T10:58:00.000Z'],
  ['on the day the clocks change', 'America/Los_Angeles', '2027-03-14T17:00:00.000Z'],
])('the demo tells the same story %s', async (_, zone, now) => {
  travelTo(zone);
  const picture = `/media/${randomUUID()}`;
  const demo = demoBakery({ businessId: randomUUID(), now, logoUrl: picture, sketchUrl: picture });
  expect(Object.keys(demo).sort()).toEqual([...TABLE_NAMES].sort());
  expect(isClockAhead(demo, now)).toBe(false);

  const { state } = (await openTestBakery(demo, now)).phone;
  const orders = selectOrders(state);
  expect(new Set(orders.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
  const low = selectOutlooks(state).filter(({ isLow }) => isLow);
  expect(low.map(({ item, stock }) => `${item.name}: ${stock}`)).toEqual([
    'Butter: 1500',
    'Eggs, large: 24',
    '10" cake box: 3',
  ]);

  const losses = orders.filter(
    ({ id }) => priceFigures(selectOrderPricing(state, id)!, 'GBP').isLoss,
  );
  expect(losses.map(order => order.title)).toContain('Fairy castle');
  expect(losses.length).toBeLessThan(orders.length / 10);
});
