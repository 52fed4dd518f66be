import { dec } from '../../shared/numbers/decimal';
import { priceFigures } from '../../shared/orders/figures';
import { starterIngredients } from '../../shared/pantry/commonItems';
import { describeItemDeletion } from '../../shared/pantry/itemRules';
import { priceImpactOf } from '../../shared/pantry/priceImpact';
import { shelvesFor } from '../../shared/pantry/shelves';
import { ordersUsing } from '../../test/support/pantry';
import { openTestBakery } from '../../test/support/phone';
import { anIngredient, aSupply } from '../../test/support/records';
import {
  addCommonIngredients,
  addSupply,
  deletePantryItem,
  editIngredient,
  editSupply,
  restorePantryItem,
} from '../actions/pantry';
import { adjustStock, removeStockEvent } from '../actions/stock';
import { selectOrderPricing } from './costs';
import { selectLedger } from './ledgers';
import { selectItemUses, selectUnpriced } from './pantry';
import { selectShoppingList } from './shopping';
import { selectOutlooks, selectPantryItem, selectPantryItems, selectStock } from './stock';

const butter = anIngredient({ name: 'Butter', packSize: '250', packPrice: '2', stockQty: '100' });

test('editing the stock records a count, and editing anything else does not', async () => {
  const box = aSupply({ stockQty: 4 });
  const { phone } = await openTestBakery({ ingredients: [butter], supplies: [box] });
  phone.act(editIngredient(butter.id, { packPrice: '3' }));
  expect(phone.act(editSupply(box.id, { stockQty: 0 })).stockQty).toBe(4);

  const reasons = item => selectLedger(phone.state, item.id).events.map(event => event.reason);
  expect([reasons(butter), reasons(box)]).toEqual([['opening'], ['opening', 'count']]);
  expect(selectStock(phone.state, box.id).toFixed()).toBe('0');
});

test('a name is used once, however it is typed, but namesakes from two phones stay editable', async () => {
  const creme = anIngredient({ name: 'Crème fraîche' });
  const { phone } = await openTestBakery({
    ingredients: [butter, creme, anIngredient({ name: 'Butter' })],
  });
  expect(() => phone.act(addSupply(aSupply({ name: 'CREME  fraiche' })))).toThrow(
    'Crème fraîche is already in your pantry',
  );
  expect(() => phone.act(editIngredient(creme.id, { name: 'butter' }))).toThrow('already');
  expect(phone.act(editIngredient(butter.id, { packPrice: '3' })).packPrice).toBe('3');
});

test('the unit cannot change while recipes or stock depend on it', async () => {
  const { phone } = await openTestBakery(ordersUsing(butter, [{ qty: '200' }]));
  expect(() => phone.act(editIngredient(butter.id, { unit: 'each' }))).toThrow(
    'Butter has to be measured by weight while it is used in Vanilla sponge, and you have some in stock.',
  );
  expect(phone.act(editIngredient(butter.id, { packUnit: 'lb' })).packUnit).toBe('lb');
});

test('once the unit has changed, old grams never come back as pieces', async () => {
  const { phone } = await openTestBakery({ ingredients: [butter] });
  const waste = phone.act(adjustStock({ itemId: butter.id, reason: 'waste', qty: '100' }));
  phone.act(editIngredient(butter.id, { unit: 'each' }));
  phone.act(removeStockEvent(waste.id));
  expect(selectStock(phone.state, butter.id).toFixed()).toBe('0');
});

test('a deleted item leaves the lists, stays in costs, and can be put back', async () => {
  const records = ordersUsing(butter, [{ qty: '500' }]);
  const { phone } = await openTestBakery(records);
  expect(describeItemDeletion(selectItemUses(phone.state, butter.id))).toContain(
    'the recipe Vanilla sponge, and in the open order Lemon drizzle',
  );

  phone.act(deletePantryItem(selectPantryItem(phone.state, butter.id)));
  expect([selectPantryItems(phone.state), selectShoppingList(phone.state).toBuy]).toEqual([[], 0]);
  expect(selectOrderPricing(phone.state, records.orders[0].id).cost.toFixed()).toBe('4');

  phone.act(restorePantryItem(selectPantryItem(phone.state, butter.id)));
  expect(selectOutlooks(phone.state).map(({ stock }) => stock.toFixed())).toEqual(['100']);
});

test('the preview of a price gives the margins that saving it does, those under target first', async () => {
  const { phone } = await openTestBakery(
    ordersUsing(butter, [
      { qty: '500', price: '100', title: 'Roomy' },
      { qty: '500', scale: '2', price: '15', title: 'Tight', status: 'quoted' },
      { qty: '500', price: '1', status: 'cancelled' },
    ]),
  );
  const { orders, recipes } = priceImpactOf(
    selectItemUses(phone.state, butter.id),
    dec(1).div(250),
    'GBP',
  );
  expect([recipes[0].before.toFixed(), recipes[0].after.toFixed()]).toEqual(['4', '6']);
  expect(
    orders.map(moved => [moved.order.title, moved.marginAfter.toFixed(), moved.isUnderTarget]),
  ).toEqual([
    ['Tight', '20', true],
    ['Roomy', '94', false],
  ]);

  phone.act(editIngredient(butter.id, { packPrice: '3' }));
  expect(
    orders.map(({ order }) =>
      priceFigures(selectOrderPricing(phone.state, order.id), 'GBP').marginPct.toFixed(),
    ),
  ).toEqual(['20', '94']);
});

test('the basics are added once each, with a cup weight and no price', async () => {
  const { phone } = await openTestBakery({ ingredients: [anIngredient({ name: 'eggs' })] });
  const basics = starterIngredients('en-GB');
  phone.act(addCommonIngredients(basics));
  expect(phone.act(addCommonIngredients(basics))).toEqual([]);
  expect(selectUnpriced(phone.state)).toHaveLength(basics.length - 1);
  expect(selectUnpriced(phone.state)).toContainEqual(
    expect.objectContaining({ name: 'Unsalted butter', gramsPerCup: '227', lowStockAt: null }),
  );
});

test('a search finds supplies from the ingredients, by name or category', async () => {
  const { phone } = await openTestBakery({
    ingredients: [butter],
    supplies: [aSupply({ name: 'Drum', category: 'board' })],
  });
  const found = query =>
    shelvesFor(selectOutlooks(phone.state), 'ingredients', query).flatMap(({ items }) =>
      items.map(({ item }) => item.name),
    );
  expect([found(''), found(' DRUM'), found('board'), found('zest')]).toEqual([
    ['Butter'],
    ['Drum'],
    ['Drum'],
    [],
  ]);
});
