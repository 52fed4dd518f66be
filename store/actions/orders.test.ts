import {
  BLANK_ORDER,
  orderForm,
  orderValues,
  repeatValues,
  type OrderValues,
} from '../../shared/forms/orderForm';
import { openTestBakery, TestPhone } from '../../test/support/phone';
import { aCustomer, aRecipe, aSupply } from '../../test/support/records';
import { selectOrderLines } from '../selectors/costs';
import { selectOrder, selectOrders } from '../selectors/orders';
import { selectOrderPayments } from '../selectors/relations';
import { selectUnsentCount } from '../selectors/sync';
import { confirmOrder, createOrder, deleteOrder, editOrder } from './orders';
import { savePayment } from './payments';

const STYLE = { currency: 'GBP', locale: 'en-GB' };
const [sponge, icing, box] = [aRecipe(), aRecipe(), aSupply()];
const read = (values: OrderValues) => orderForm(STYLE).parse(values);

/** Opens the editor now, and gives the function that saves it later. */
function openEditor(phone: TestPhone, id: string) {
  const values = orderValues(
    selectOrder(phone.state, id)!,
    selectOrderLines(phone.state, id),
    STYLE,
  );
  const save = (typed: Partial<OrderValues>) =>
    phone.act(editOrder(id, read({ ...values, ...typed }), read(values)));
  return { values, save };
}

async function openWithOrder() {
  const bakery = await openTestBakery();
  const { id } = bakery.phone.act(
    createOrder(
      read({
        ...BLANK_ORDER,
        customerId: aCustomer().id,
        title: 'Two tiers',
        dueOn: '2027-01-16',
        dueTime: '14:00',
        price: '90',
        recipes: ['1', '2.78'].map(scale => ({ lineId: null, recipeId: sponge.id, scale })),
        supplies: [{ lineId: null, supplyId: box.id, qty: 1 }],
      }),
    ),
  );
  await bakery.phone.sync();
  const scales = (orderId = id) =>
    selectOrderLines(bakery.phone.state, orderId).recipes.map(line => line.scale);
  return { ...bakery, id, scales };
}

test('lines keep their order as they are changed, removed and added', async () => {
  const { phone, id, scales } = await openWithOrder();
  expect(scales()).toEqual(['1', '2.78']);

  const { values, save } = openEditor(phone, id);
  save({
    recipes: [
      { ...values.recipes[1]!, scale: '3' },
      { lineId: null, recipeId: icing.id, scale: '0.5' },
    ],
    supplies: [],
  });
  expect(scales()).toEqual(['3', '0.5']);
  expect(selectOrderLines(phone.state, id).supplies).toEqual([]);
});

test('saving an untouched editor writes nothing', async () => {
  const { phone, id } = await openWithOrder();
  openEditor(phone, id).save({});
  expect(selectUnsentCount(phone.state)).toBe(0);
});

test('saving keeps what another phone changed while the editor was open', async () => {
  const { phone, addPhone, id, scales } = await openWithOrder();
  const editor = openEditor(phone, id);

  const tablet = await addPhone();
  const { values, save } = openEditor(tablet, id);
  save({
    price: '120',
    recipes: [values.recipes[0]!, { lineId: null, recipeId: icing.id, scale: '4' }],
  });
  tablet.act(confirmOrder(id));
  await tablet.sync();
  await phone.sync();

  editor.save({ allergies: 'Sesame' });
  expect(selectOrder(phone.state, id)).toMatchObject({
    allergies: 'Sesame',
    price: '120.00',
    status: 'confirmed',
  });
  expect(scales()).toEqual(['1', '4']);
});

test('a deleted order refuses moves, but an editor that was open brings it back whole', async () => {
  const { phone, id, scales } = await openWithOrder();
  const editor = openEditor(phone, id);
  phone.act(deleteOrder(id));
  expect(selectOrders(phone.state)).toEqual([]);
  expect(() => phone.act(confirmOrder(id))).toThrow('has been deleted');

  editor.save({ title: 'Three tiers' });
  expect(selectOrders(phone.state)).toMatchObject([{ title: 'Three tiers', price: '90.00' }]);
  expect(scales()).toEqual(['1', '2.78']);
});

test('ordering again copies the cake, leaves the old order its lines, and takes no payments', async () => {
  const { phone, id, scales } = await openWithOrder();
  phone.act(confirmOrder(id));
  phone.act(savePayment(id, { amount: '45', date: '2027-01-08', method: 'cash' }));

  const copy = phone.act(
    createOrder(read({ ...repeatValues(openEditor(phone, id).values), dueOn: '2027-06-05' })),
  );
  expect(copy).toMatchObject({
    title: 'Two tiers',
    status: 'enquiry',
    dueAt: '2027-06-05T13:00:00.000Z',
  });
  expect([scales(), scales(copy.id)]).toEqual([
    ['1', '2.78'],
    ['1', '2.78'],
  ]);
  expect(selectOrderPayments(phone.state, copy.id)).toEqual([]);
});
