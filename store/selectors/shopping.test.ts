import { shoppingText } from '../../shared/pantry/shoppingText';
import { describeShortages, describeShortfall } from '../../shared/pantry/warnings';
import { atTime, DAY_MS } from '../../shared/time/days';
import { ordersUsing } from '../../test/support/pantry';
import { openTestBakery } from '../../test/support/phone';
import { anIngredient, anOrderSupply, aSupply } from '../../test/support/records';
import { removeStockEvent, tickOff } from '../actions/stock';
import { preferencesChanged } from '../slices/preferences';
import { selectOrderBeyondList, selectShoppingList } from './shopping';
import { selectOrderShortages, selectOutlook, selectStock } from './stock';

const linesOn = phone => selectShoppingList(phone.state).groups.flatMap(group => group.items);
const figuresOn = phone =>
  linesOn(phone).map(({ short, qty, tick }) => [
    short?.toFixed(),
    qty.toFixed(),
    tick ? 'ticked' : 'to buy',
  ]);
const flour = anIngredient({ packSize: '1500', packPrice: '1.35', stockQty: '300' });
const flourOn = phone => selectStock(phone.state, flour.id).toFixed();

test('three orders share one line, and the stock is taken off once', async () => {
  const butter = anIngredient({ packSize: '250', stockQty: '700' });
  const { phone } = await openTestBakery(
    ordersUsing(butter, [{ qty: '350' }, { qty: '350' }, { qty: '400', scale: '1.5' }]),
  );
  expect(figuresOn(phone)).toEqual([['600', '750', 'to buy']]);
  expect(linesOn(phone)[0].demands).toHaveLength(3);
});

test.each([
  ['800', '500', '1500', '1.35', '1800'],
  ['3300', '3000', '3000', '2.7', '3300'],
  ['3400', '3100', '4500', '4.05', '4800'],
])(
  'a need of %s g is %s g short, and ticking buys %s g',
  async (qty, short, bought, cost, stock) => {
    const { phone } = await openTestBakery(ordersUsing(flour, [{ qty }]));
    expect(selectShoppingList(phone.state).cost.toFixed()).toBe(cost);

    phone.act(tickOff(linesOn(phone)[0]));
    expect([figuresOn(phone), flourOn(phone)]).toEqual([[[short, bought, 'ticked']], stock]);

    phone.act(removeStockEvent(linesOn(phone)[0].tick.id));
    expect([figuresOn(phone), flourOn(phone)]).toEqual([[[short, bought, 'to buy']], '300']);
  },
);

test('buying too little leaves the rest on the list, and the ticked line goes the next day', async () => {
  const { phone } = await openTestBakery(ordersUsing(flour, [{ qty: '800' }]));
  phone.act(tickOff(linesOn(phone)[0]));
  phone.act(tickOff(linesOn(phone)[0], '200'));
  expect(figuresOn(phone)).toEqual([
    ['500', '200', 'ticked'],
    ['300', '1500', 'to buy'],
  ]);

  phone.wait(DAY_MS);
  expect([figuresOn(phone), flourOn(phone)]).toEqual([[['300', '1500', 'to buy']], '500']);
});

test('it covers active orders up to the end of the last day, overdue ones too', async () => {
  const { phone } = await openTestBakery(
    ordersUsing(anIngredient(), [
      { qty: '1', dueAt: atTime('2027-01-02', '12:00'), status: 'ready' },
      { qty: '10', dueAt: atTime('2027-01-15', '23:59') },
      { qty: '100', dueAt: atTime('2027-01-16', '00:00') },
      ...['enquiry', 'quoted', 'cancelled', 'delivered'].map(status => ({ qty: '5000', status })),
    ]),
  );
  expect(figuresOn(phone)[0][0]).toBe('11');

  phone.store.dispatch(preferencesChanged({ shoppingDays: 8 }));
  expect(figuresOn(phone)[0][0]).toBe('111');
});

test('thirds that add up to the stock, or to a whole pack, buy nothing extra', async () => {
  const thirds = stockQty =>
    ordersUsing(anIngredient({ unit: 'each', packSize: '1', stockQty }), [
      { qty: '0.66666667', scale: '3' },
    ]);
  expect(linesOn((await openTestBakery(thirds('2'))).phone)).toEqual([]);
  expect(figuresOn((await openTestBakery(thirds('1'))).phone)[0][1]).toBe('1');
});

test('the shared text groups by kind, in whole packs, with low items apart', async () => {
  const records = ordersUsing(flour, [{ qty: '800' }]);
  const box = aSupply({ packSize: 10, unitCost: '1.2', stockQty: 1 });
  const jam = anIngredient({ name: 'Jam', packSize: '340', lowStockAt: '340', needsPrice: true });
  const { phone } = await openTestBakery({
    ...records,
    ingredients: [flour, jam],
    supplies: [box],
    orderSupplies: [anOrderSupply({ orderId: records.orders[0].id, supplyId: box.id, qty: 3 })],
  });

  expect(
    shoppingText(selectShoppingList(phone.state), 7, { currency: 'GBP', locale: 'en-GB' }).split(
      '\n\n',
    ),
  ).toEqual([
    'Shopping list for the next 7 days',
    'Ingredients\n• Flour 500 g (buy 1 pack of 1.5 kg)',
    'Supplies\n• Cake box × 2 (buy 1 pack of 10)',
    'Running low\n• Jam (buy 2 packs of 340 g)',
    'At least £13.35',
  ]);
});

test.each([
  ['300', '200 g short for Tuesday'],
  ['500', '4 kg short for Sat 13 Feb'],
  ['0', '500 g short from tomorrow'],
])('with %s g in stock, an item is %s', async (stockQty, wording) => {
  const butter = anIngredient({ stockQty });
  const { phone } = await openTestBakery(
    ordersUsing(butter, [
      { qty: '300', dueAt: atTime('2027-01-09', '12:00') },
      { qty: '200', dueAt: atTime('2027-01-12', '12:00') },
      { qty: '4000', dueAt: atTime('2027-02-13', '12:00') },
    ]),
  );
  expect(describeShortfall(selectOutlook(phone.state, butter.id), '2027-01-08', 'en-GB')).toBe(
    wording,
  );
});

test.each(['quoted', 'confirmed'])(
  'a %s order lacks what the other orders do not leave',
  async status => {
    const records = ordersUsing(flour, [{ qty: '250', status }, { qty: '200' }]);
    const { phone } = await openTestBakery(records);
    expect(
      describeShortages(selectOrderShortages(phone.state, records.orders[0].id), 'en-GB'),
    ).toBe('Short of Flour (150 g)');
  },
);

describe('with cupcakes due this week and a wedding next month', () => {
  const records = ordersUsing(flour, [
    { qty: '250' },
    { qty: '2000', dueAt: atTime('2027-02-13', '12:00') },
  ]);
  const [cupcakes, wedding] = records.orders;

  test('only the wedding lacks flour', async () => {
    const { phone } = await openTestBakery(records);
    const lacks = ({ id }) => describeShortages(selectOrderShortages(phone.state, id), 'en-GB');
    expect([lacks(cupcakes), lacks(wedding)]).toEqual(['', 'Short of Flour (1.95 kg)']);
  });

  test('the list points to the wedding until it looks that far ahead', async () => {
    const { phone } = await openTestBakery(records);
    expect(selectOrderBeyondList(phone.state).id).toBe(wedding.id);
    phone.store.dispatch(preferencesChanged({ shoppingDays: 36 }));
    expect(selectOrderBeyondList(phone.state)).toBeUndefined();
  });
});

test('a shortfall in pieces is a whole number', async () => {
  const eggs = anIngredient({ unit: 'each', packSize: '12', stockQty: '12' });
  const { phone } = await openTestBakery(ordersUsing(eggs, [{ qty: '4', scale: '6.67' }]));
  expect(figuresOn(phone)).toEqual([['15', '24', 'to buy']]);
});
