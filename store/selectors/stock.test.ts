import fc from 'fast-check';
import { UnreachableError } from '../../services/api';
import { dec } from '../../shared/numbers/decimal';
import { fromFixedQty, historyOf } from '../../shared/pantry/ledger';
import { toInstant } from '../../shared/time/days';
import { openTestBakery, TEST_MORNING } from '../../test/support/phone';
import { ordersUsing } from '../../test/support/pantry';
import {
  aDelivery,
  anIngredient,
  anOrder,
  aShoppingTick,
  aStockAdjustment,
} from '../../test/support/records';
import { deliverOrder } from '../actions/deliveries';
import { adjustStock, removeStockEvent, saveStockTake, tickOff } from '../actions/stock';
import { EMPTY_TABLES, withChanges } from '../tables/table';
import { selectLedger } from './ledgers';
import { selectShoppingList } from './shopping';
import { selectLowItems, selectStock } from './stock';

const stockOf = (phone, item) => selectStock(phone.state, item.id).toFixed();
const lowNames = phone => selectLowItems(phone.state).map(item => item.name);

test('a delivery takes no more than there is, and undoing it puts that back', async () => {
  const cocoa = anIngredient({ stockQty: '80' });
  const records = ordersUsing(cocoa, [{ qty: '120', status: 'ready' }]);
  const { phone } = await openTestBakery(records);

  const { undo } = phone.store.dispatch(deliverOrder(records.orders[0].id));
  expect(stockOf(phone, cocoa)).toBe('0');
  phone.act(undo);
  expect(stockOf(phone, cocoa)).toBe('80');
});

test('32.2 ml less 12.2 ml is exactly 20 ml, which is low', async () => {
  const vanilla = anIngredient({ name: 'Vanilla', unit: 'ml', stockQty: '32.2', lowStockAt: '20' });
  const records = ordersUsing(vanilla, [{ qty: '12.2', status: 'ready' }]);
  const { phone } = await openTestBakery(records);
  expect(lowNames(phone)).toEqual([]);

  expect(phone.act(deliverOrder(records.orders[0].id))).toMatchObject([{ name: 'Vanilla' }]);
  expect([stockOf(phone, vanilla), lowNames(phone)]).toEqual(['20', ['Vanilla']]);
});

test('an item with no low level never warns, and one with a level of zero does', async () => {
  const { phone } = await openTestBakery({
    ingredients: [anIngredient({ name: 'Salt' }), anIngredient({ name: 'Jam', lowStockAt: '0' })],
  });
  expect(lowNames(phone)).toEqual(['Jam']);
});

test('an offline tick and another device’s delivery both count, once, though the push is retried', async () => {
  const flour = anIngredient({ packSize: '1500', stockQty: '900', lowStockAt: '1000' });
  const records = ordersUsing(flour, [{ qty: '600', status: 'ready' }]);
  const { phone, addPhone } = await openTestBakery(records);
  const tablet = await addPhone();

  phone.isOnline = false;
  phone.act(tickOff(selectShoppingList(phone.state).groups.flatMap(group => group.items)[0]));
  tablet.act(deliverOrder(records.orders[0].id));
  await tablet.sync();

  phone.isOnline = true;
  const { sync } = phone.services.api;
  const { push } = sync;
  const pushes = jest.spyOn(sync, 'push').mockImplementationOnce(async request => {
    await push(request);
    throw new UnreachableError('The reply was lost');
  });
  await phone.sync();
  await phone.sync();
  await tablet.sync();

  expect(pushes).toHaveBeenCalledTimes(2);
  expect([stockOf(phone, flour), stockOf(tablet, flour)]).toEqual(['1800', '1800']);
});

test('a count comes after every known event, even one stamped by a faster clock', async () => {
  const flour = anIngredient();
  const tickedAt = toInstant(Date.parse(TEST_MORNING) + 30_000);
  const { phone } = await openTestBakery({
    ingredients: [flour],
    shoppingTicks: [aShoppingTick({ itemId: flour.id, tickedAt })],
  });
  phone.act(saveStockTake([{ itemId: flour.id, qty: '40' }]));
  expect(stockOf(phone, flour)).toBe('40');
});

test('removing a mistaken count replays what came after it', async () => {
  const flour = anIngredient({ stockQty: '1000' });
  const { phone } = await openTestBakery({ ingredients: [flour] });
  const mistake = phone.act(adjustStock({ itemId: flour.id, reason: 'count', qty: '5' }));
  phone.act(adjustStock({ itemId: flour.id, reason: 'waste', qty: '200' }));
  expect(stockOf(phone, flour)).toBe('0');

  phone.act(removeStockEvent(mistake.id));
  phone.restart();
  expect(stockOf(phone, flour)).toBe('800');
});

describe('for any counts, purchases, deliveries and undos', () => {
  const items = [anIngredient({ stockQty: '250.5' }), anIngredient()];
  const orderIds = [anOrder().id, anOrder().id, anOrder().id];
  const qty = fc
    .tuple(
      fc.oneof(fc.nat(500), fc.nat(20_000_000), fc.integer({ min: 0, max: 10 ** 12 - 1 })),
      fc.nat(10 ** 8 - 1),
    )
    .map(([whole, part]) => (part % 3 ? `${whole}.${part}` : String(whole)));
  const happening = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom('count', 'waste', 'bought', 'returned', 'tick', 'delivery', 'delivery'),
    // Few moments, so that there are many ties.
    at: fc.nat(5).map(second => toInstant(Date.parse(TEST_MORNING) + second * 1000)),
    itemId: fc.constantFrom(...items.map(item => item.id)),
    orderId: fc.constantFrom(...orderIds),
    qty,
    undone: fc.nat(3).map(roll => roll === 0),
  });

  function asChanges({ kind, at, ...fields }, deletedAt = null) {
    if (kind === 'tick')
      return { shoppingTicks: [aShoppingTick({ ...fields, deletedAt, tickedAt: at })] };
    if (kind !== 'delivery') {
      return {
        stockAdjustments: [
          aStockAdjustment({ ...fields, deletedAt, reason: kind, adjustedAt: at }),
        ],
      };
    }
    const stockUsed = items.map(({ id }) => ({
      itemId: id,
      itemKind: 'ingredient',
      qty: fields.qty,
    }));
    return { deliveries: [aDelivery({ ...fields, deletedAt, deliveredAt: at, stockUsed })] };
  }

  function byHand(item, happenings) {
    const delivered = new Set();
    let stock = dec(item.stockQty);
    const history = [[item.id, stock.toFixed()]];
    const live = happenings
      .filter(({ undone }) => !undone)
      .sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
    for (const { id, kind, itemId, orderId, qty: amount } of live) {
      if (kind === 'delivery' ? delivered.has(orderId) : itemId !== item.id) continue;
      if (kind === 'delivery') delivered.add(orderId);
      if (kind === 'count') stock = dec(amount);
      else if (kind === 'delivery' || kind === 'waste')
        stock = stock.minus(amount).clamp(0, Infinity);
      else stock = stock.plus(amount);
      history.unshift([id, stock.toFixed()]);
    }
    return history;
  }

  test('stock is never negative, agrees with its history, and ignores the order of arrival', () => {
    const happenings = fc.uniqueArray(happening, {
      selector: ({ id }) => id,
      maxLength: 20,
      size: 'max',
    });
    fc.assert(
      fc.property(happenings, fc.infiniteStream(fc.nat(1000)), (all, dice) => {
        const roll = () => dice.next().value;
        const arrivals = items.map(item => ({ turn: roll(), changes: { ingredients: [item] } }));
        for (const one of all) {
          const turn = roll();
          arrivals.push({ turn, changes: asChanges(one) });
          if (one.undone) arrivals.push({ turn: turn + roll(), changes: asChanges(one, one.at) });
        }

        let tables = EMPTY_TABLES;
        for (const { changes } of arrivals.sort((a, b) => a.turn - b.turn)) {
          tables = withChanges(tables, changes);
          if (roll() % 2) expect(selectStock({ tables }, items[0].id).isNegative()).toBe(false);
        }
        for (const item of items) {
          const expected = byHand(item, all);
          const history = historyOf(selectLedger({ tables }, item.id));
          expect(
            history.map(({ event, left }) => [event.id, fromFixedQty(left).toFixed()]),
          ).toEqual(expected);
          expect(selectStock({ tables }, item.id).toFixed()).toBe(expected[0][1]);
        }
      }),
    );
  });
});
