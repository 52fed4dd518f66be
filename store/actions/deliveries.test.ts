import { priceFigures } from '../../shared/orders/figures';
import { openTestBakery, TEST_MORNING, TestPhone } from '../../test/support/phone';
import {
  anIngredient,
  anOrder,
  anOrderRecipe,
  anOrderSupply,
  aRecipe,
  aRecipeLine,
  aSupply,
  aTimeSession,
} from '../../test/support/records';
import { selectOrderPricing } from '../selectors/costs';
import { selectOrder } from '../selectors/orders';
import { selectStock } from '../selectors/stock';
import { defineAction } from '../writing/defineAction';
import { Draft } from '../writing/draft';
import { updateBusiness } from './business';
import { deliverOrder } from './deliveries';
import { undoMove, updateOrder } from './orders';

const butter = anIngredient({ name: 'Butter', packSize: '250', packPrice: '2', stockQty: '2000' });
const box = aSupply({ unitCost: '1.5', stockQty: 3, lowStockAt: 2 });
const sponge = aRecipe();
const orders = [1, 2].map(() =>
  anOrder({ status: 'ready', dueAt: TEST_MORNING, price: '60', estHours: '2', extraCost: '0.5' }),
);
const { id } = orders[0]!;

/** Each order costs 8.00 in butter, 1.50 for its box, 0.50 extra and 30.00 in labour. */
const openBakery = () =>
  openTestBakery({
    ingredients: [butter],
    supplies: [box],
    recipes: [sponge],
    recipeLines: [aRecipeLine({ recipeId: sponge.id, ingredientId: butter.id, qty: '500' })],
    orders,
    orderRecipes: orders.map(order =>
      anOrderRecipe({ orderId: order.id, recipeId: sponge.id, scale: '2' }),
    ),
    orderSupplies: orders.map(order => anOrderSupply({ orderId: order.id, supplyId: box.id })),
  });

const change = defineAction((draft, work: (draft: Draft) => unknown) => work(draft));
const raiseButter = change(draft => draft.update('ingredients', butter.id, { packPrice: '3' }));
const profits = ({ state }: TestPhone) =>
  orders.map(order => priceFigures(selectOrderPricing(state, order.id)!, 'GBP').profit?.toFixed());
const stocks = ({ state }: TestPhone) =>
  [butter, box].map(item => selectStock(state, item.id).toFixed());

test('raising the price of butter changes the open order and not the delivered one', async () => {
  const { phone } = await openBakery();
  phone.act(deliverOrder(id));
  expect(profits(phone)).toEqual(['20', '20']);

  phone.act(raiseButter);
  expect(profits(phone)).toEqual(['20', '16']);
  phone.act(updateBusiness({ hourlyRate: '20' }));
  expect(profits(phone)).toEqual(['20', '6']);
});

test('time added after delivery counts, at the frozen rate', async () => {
  const { phone } = await openBakery();
  phone.act(deliverOrder(id));
  phone.act(updateBusiness({ hourlyRate: '20' }));
  phone.act(
    change(draft =>
      draft.create(
        'timeSessions',
        aTimeSession({ orderId: id, endedAt: TEST_MORNING, minutes: 180 }),
      ),
    ),
  );
  expect(profits(phone)[0]).toBe('5');
});

test('delivering takes the stock and names what is left low; undo puts it back and thaws the costs', async () => {
  const { phone } = await openBakery();
  expect(phone.act(deliverOrder(id))).toMatchObject([{ name: 'Cake box' }]);
  expect(stocks(phone)).toEqual(['1000', '2']);

  phone.act(raiseButter);
  phone.act(undoMove(id));
  expect(stocks(phone)).toEqual(['2000', '3']);
  expect(profits(phone)).toEqual(['16', '16']);
});

test('an item that was already counted stays in the pantry and in the cost', async () => {
  const { phone } = await openBakery();
  phone.act(deliverOrder(id, [butter.id]));
  expect(stocks(phone)).toEqual(['2000', '2']);
  expect(profits(phone)[0]).toBe('20');
});

test('two phones that deliver the same order take its stock once, and one undo clears both', async () => {
  const { phone, addPhone } = await openBakery();
  const tablet = await addPhone();
  phone.act(deliverOrder(id));
  tablet.act(deliverOrder(id));
  await tablet.sync();
  await phone.sync();
  expect(stocks(phone)).toEqual(['1000', '2']);

  phone.act(undoMove(id));
  expect([selectOrder(phone.state, id)?.status, stocks(phone)]).toEqual(['ready', ['2000', '3']]);
});

test('a later edit from a phone that missed the delivery leaves it delivered and frozen', async () => {
  const { phone, addPhone } = await openBakery();
  const tablet = await addPhone();
  phone.act(deliverOrder(id));
  await phone.sync();
  tablet.wait(1000);
  tablet.act(updateOrder(id, { notes: 'Side door', extraCost: '9' }));
  await tablet.sync();

  expect(selectOrder(tablet.state, id)).toMatchObject({ status: 'delivered', notes: 'Side door' });
  expect(profits(tablet)[0]).toBe('20');
});
