import fc from 'fast-check';
import { ordersUsing } from '../../test/support/pantry';
import { openTestBakery } from '../../test/support/phone';
import { anIngredient, anOrder, LONG_AGO } from '../../test/support/records';
import { withChanges } from '../tables/table';
import { selectLive } from '../tables/views';
import { selectOutlook } from './stock';

const flour = anIngredient({ stockQty: '300' });
const records = ordersUsing(flour, [{ qty: '100' }, { qty: '200' }, { qty: '400' }]);
const after = (state, changes) => ({ ...state, tables: withChanges(state.tables, changes) });

test('what orders need follows every edit of an order, its lines or its recipes', async () => {
  const { phone } = await openTestBakery(records);
  const deletedAt = fc.constantFrom(null, null, LONG_AGO);
  const amount = fc.constantFrom('1', '2', '50');
  const editOf = (table, fields) =>
    fc
      .tuple(fc.constantFrom(...records[table]), fc.record({ ...fields, deletedAt }))
      .map(([record, edit]) => ({ [table]: [{ ...record, ...edit }] }));
  const change = fc.oneof(
    editOf('orders', { status: fc.constantFrom('quoted', 'confirmed', 'cancelled') }),
    editOf('orderRecipes', {
      scale: amount,
      recipeId: fc.constantFrom(...records.recipes.map(({ id }) => id)),
      orderId: fc.constantFrom(...records.orders.map(({ id }) => id)),
    }),
    editOf('recipeLines', { qty: amount }),
  );

  fc.assert(
    fc.property(fc.array(change, { minLength: 8 }), changes => {
      let { state } = phone;
      for (const changed of changes) {
        state = after(state, changed);
        let needed = 0;
        for (const { orderId, recipeId, scale } of selectLive(state, 'orderRecipes')) {
          const order = selectLive(state, 'orders').find(({ id }) => id === orderId);
          const line = selectLive(state, 'recipeLines').find(own => own.recipeId === recipeId);
          if (order?.status === 'confirmed' && line) needed += Number(scale) * Number(line.qty);
        }
        expect(selectOutlook(state, flour.id).needed.toNumber()).toBe(needed);
      }
    }),
  );
});

test('an item is not worked out again for another item or an order that does not use it', async () => {
  const { phone } = await openTestBakery(records);
  const outlook = selectOutlook(phone.state, flour.id);
  const later = after(phone.state, {
    ingredients: [anIngredient({ name: 'Cocoa' })],
    orders: [anOrder({ status: 'confirmed' })],
  });
  expect(selectOutlook(later, flour.id)).toBe(outlook);
});
