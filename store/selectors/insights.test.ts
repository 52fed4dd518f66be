import type { Period } from '../../shared/insights/periods';
import { bestAndWorst } from '../../shared/insights/rankings';
import type { Summary } from '../../shared/insights/summary';
import type { Order } from '../../shared/records/order';
import { openTestBakery, type TestPhone } from '../../test/support/phone';
import {
  aCustomer,
  aDelivery,
  aDocument,
  anIngredient,
  anOrder,
  anOrderRecipe,
  anOrderSupply,
  aPayment,
  aRecipe,
  aRecipeLine,
  aSupply,
  aTimeSession,
  LONG_AGO,
} from '../../test/support/records';
import { editIngredient } from '../actions/pantry';
import { selectForecast, selectReport } from './insights';
import { selectLifetimeValue, selectTopCustomers } from './revenue';

// The bakery works at 15 an hour, in London. Today, a batch of sponge costs 1.00 and a box 1.50.
const NOW = '2026-08-10T10:00:00.000Z';
const JULY: Period = { kind: 'month', start: '2026-07-01' };

const [ada, ben] = [aCustomer({ name: 'Ada' }), aCustomer({ name: 'Ben' })];
const [sponge, icing] = [aRecipe(), aRecipe({ name: 'Icing' })];
const flour = anIngredient();
const box = aSupply();

const order = (title: string, customer: { id: string }, fields: Partial<Order>) =>
  anOrder({ title, customerId: customer.id, status: 'delivered', ...fields });
const worked = ({ id }: Order, minutes: number) =>
  aTimeSession({ orderId: id, endedAt: LONG_AGO, minutes });
const costing = (spongeCost: string, icingCost: string) => [
  { recipeId: sponge.id, cost: spongeCost },
  { recipeId: icing.id, cost: icingCost },
];

// 200 − (30 + 5 + 10) − 250 min at the frozen 12 an hour = 105, shared 70 : 35.
const wedding = order('Wedding', ada, { price: '200', estHours: '9' });
// 20 − 0.01 − 2 h at 15 = −10.01, shared equally: −5.00 and −5.01.
const favour = order('Favour', ben, { price: '20', estHours: '2' });
// No delivery record, so today's prices: 50 − 3 − 3 − 1 h at 15 = 29.
const unrecorded = order('Unrecorded', ben, {
  price: '50',
  estHours: '1',
  dueAt: '2026-07-20T10:00:00.000Z',
});
// 12 − 4 = 8, with no recipe.
const topper = order('Topper', ada, { price: '12' });
// 40 paid and 15 refunded: 25 kept.
const cancelled = order('Cancelled', ben, {
  price: '80',
  status: 'cancelled',
  cancelledAt: '2026-07-09T10:00:00.000Z',
});
const refunded = { ...cancelled, id: anOrder().id };
const [earlyJune, lateJune] = [
  order('Early', ben, { price: '100', estHours: '4' }),
  order('Late', ben, { price: '60' }),
];
const august = order('August', ada, { price: '10' });
const undone = order('Undone', ada, { price: '45', estHours: '2' });
const deleted = order('Deleted', ada, { price: '999', deletedAt: LONG_AGO });

const delivered = ({ id }: Order, deliveredAt: string, costs = {}) =>
  aDelivery({ orderId: id, deliveredAt: `${deliveredAt}:00.000Z`, hourlyRate: '15', ...costs });

const records = {
  customers: [ada, ben],
  ingredients: [flour],
  supplies: [box],
  recipes: [sponge, icing],
  recipeLines: [aRecipeLine({ recipeId: sponge.id, ingredientId: flour.id })],
  orders: [
    ...[wedding, favour, unrecorded, topper, cancelled, refunded],
    ...[earlyJune, lateJune, august, undone, deleted],
    order('Unpriced', ada, { status: 'confirmed' }),
    order('Enquiry', ada, { status: 'quoted', price: '70' }),
  ],
  orderRecipes: [unrecorded, cancelled, undone].map(({ id }) =>
    anOrderRecipe({ orderId: id, recipeId: sponge.id, scale: '3' }),
  ),
  orderSupplies: [anOrderSupply({ orderId: unrecorded.id, supplyId: box.id, qty: 2 })],
  deliveries: [
    // Half past midnight on 1 July, in London.
    delivered(wedding, '2026-06-30T23:30', {
      ingredientCost: '30',
      supplyCost: '5',
      extraCost: '10',
      hourlyRate: '12',
      recipeCosts: costing('20', '10'),
    }),
    delivered(wedding, '2026-07-02T10:00'),
    delivered(favour, '2026-07-15T10:00', {
      supplyCost: '0.01',
      recipeCosts: costing('0', '0'),
      costIncomplete: true,
    }),
    delivered(topper, '2026-07-31T22:59', { extraCost: '4' }),
    delivered(earlyJune, '2026-06-05T10:00', { ingredientCost: '20' }),
    delivered(lateJune, '2026-06-30T22:59'),
    delivered(august, '2026-07-31T23:00'),
    delivered(undone, '2026-07-10T10:00', { deletedAt: LONG_AGO }),
    delivered(deleted, '2026-07-10T10:00'),
  ],
  // The last is over 16 hours, and nobody has confirmed it.
  timeSessions: [worked(wedding, 100), worked(wedding, 150), worked(wedding, 1000)],
  payments: [
    aPayment({ orderId: wedding.id, amount: '100' }),
    aPayment({ orderId: cancelled.id, amount: '40' }),
    aPayment({ orderId: cancelled.id, amount: '-15' }),
    aPayment({ orderId: refunded.id, amount: '40' }),
    aPayment({ orderId: refunded.id, amount: '-40' }),
  ],
  documents: [aDocument({ orderId: wedding.id, kind: 'invoice', total: '200' })],
};

const figuresOf = (summary: Summary) => ({
  revenue: summary.revenue.toFixed(2),
  parts: summary.parts.map(({ amount }) => amount.toFixed(2)),
  cost: summary.cost.toFixed(2),
  profit: summary.profit.toFixed(2),
  margin: summary.marginPct?.toFixed(1),
  perHour: summary.perHour?.toFixed(2),
  orders: summary.orderCount,
  incomplete: summary.incompleteCount,
});

let phone: TestPhone;
beforeEach(async () => {
  ({ phone } = await openTestBakery(records, NOW));
});

test('a month’s figures, and those of the month before', () => {
  const { summary, before } = selectReport(phone.state, JULY);
  expect(figuresOf(summary)).toEqual({
    revenue: '307.00',
    parts: ['33.00', '8.01', '14.00', '95.00'],
    cost: '150.01',
    profit: '156.99',
    margin: '51.1',
    // (156.99 + 95) over 7 h 10 min.
    perHour: '35.16',
    orders: 4,
    incomplete: 1,
  });
  expect(figuresOf(before)).toMatchObject({
    revenue: '160.00',
    cost: '80.00',
    profit: '80.00',
    margin: '50.0',
    perHour: '35.00',
  });
});

test('profit by recipe adds up to profit by order', () => {
  const { byOrder, byRecipe } = selectReport(phone.state, JULY);
  expect(byOrder.map(({ sale, profit }) => [sale.order.title, profit])).toEqual([
    ['Wedding', 105_00],
    ['Unrecorded', 29_00],
    ['Cancelled', 25_00],
    ['Topper', 8_00],
    ['Favour', -10_01],
  ]);
  expect(byRecipe).toEqual([
    { key: sponge.id, profit: 94_00, isComplete: false },
    { key: icing.id, profit: 29_99, isComplete: false },
    { key: 'cancelled', profit: 25_00, isComplete: true },
    { key: 'noRecipe', profit: 8_00, isComplete: true },
  ]);
  for (const ranking of [byOrder, byRecipe]) {
    expect(ranking.reduce((sum, { profit }) => sum + profit, 0)).toBe(156_99);
  }
  expect(bestAndWorst(byOrder, 2).map(({ profit }) => profit)).toEqual([105_00, 29_00, -10_01]);
});

test('the trend puts each sale on the phone’s own day', () => {
  const bars = (period: Period) =>
    selectReport(phone.state, period).trend.map(({ revenue }) => revenue.toNumber());
  expect(bars(JULY)).toEqual([200, 25, 70, 0, 12]);
  expect(bars({ kind: 'year', start: '2026-01-01' })).toEqual([
    0, 0, 0, 0, 0, 160, 307, 10, 0, 0, 0, 0,
  ]);
});

test('a month under way is set against the same days of the last', () => {
  const { before } = selectReport(phone.state, { kind: 'month', start: '2026-08-01' });
  expect(before.revenue.toFixed(2)).toBe('225.00');
});

test('a period with no sales has no margin or hourly earnings', () => {
  const { summary } = selectReport(phone.state, { kind: 'quarter', start: '2026-01-01' });
  expect(summary).toMatchObject({ marginPct: null, perHour: null, orderCount: 0 });
});

test('customers rank by lifetime value', () => {
  expect(selectTopCustomers(phone.state)).toEqual([
    { customerId: ben.id, revenue: 255_00, orderCount: 5 },
    { customerId: ada.id, revenue: 222_00, orderCount: 3 },
  ]);
  expect(selectLifetimeValue(phone.state, ben.id).toFixed(2)).toBe('255.00');
});

test('a price rise moves the active orders’ cost, and no frozen profit', () => {
  expect(selectForecast(phone.state).unpricedCount).toBe(1);
  expect(figuresOf(selectForecast(phone.state).summary)).toMatchObject({
    revenue: '45.00',
    cost: '33.00',
    profit: '12.00',
  });

  phone.act(editIngredient(flour.id, { packPrice: '4' }));
  expect(selectForecast(phone.state).summary.profit.toFixed(2)).toBe('9.00');
  expect(selectReport(phone.state, JULY).byOrder[0]?.profit).toBe(105_00);
});
