import { dec } from '../../shared/numbers/decimal';
import { asPantryItem } from '../../shared/pantry/items';
import type { RecordOf } from '../../shared/records/tables';
import { createCustomer, deleteCustomer, editCustomer } from '../../store/actions/customers';
import {
  changeDraft,
  discardDraft,
  markPaid,
  markSent,
  withdrawCopy,
} from '../../store/actions/documents';
import { deliverOrder } from '../../store/actions/deliveries';
import * as orders from '../../store/actions/orders';
import { deletePayment, savePayment } from '../../store/actions/payments';
import { adjustStock, removeStockEvent, tickOff } from '../../store/actions/stock';
import { findOrMakeDraft, freezeForSharing } from '../../store/flows/documents';
import { keepPhoto } from '../../store/media';
import { selectLive } from '../../store/tables/views';
import { A_PHOTO } from '../support/photo';
import { onA, pickLive } from './choosing';
import type { Happenings, World } from './world';

const amount = ({ dice }: World, most = 2_000) => String(dice.between(1, most));
const words = (world: World) => `Note ${amount(world, 1e6)}`;
const cash = (world: World) => ({
  amount: amount(world, 40),
  date: '2027-01-08',
  method: 'cash' as const,
});
const isUnsent = ({ status }: RecordOf<'documents'>) => status === 'draft';

function moveOn({ id, status }: RecordOf<'orders'>) {
  if (status === 'confirmed') return orders.advanceOrder(id, 'in_progress');
  return status === 'in_progress' ? orders.advanceOrder(id, 'ready') : orders.confirmOrder(id);
}

const CUSTOMERS: Happenings = {
  'adds a customer': onA('businesses', (_, world) =>
    createCustomer({
      name: words(world),
      phone: null,
      email: null,
      birthday: '1990-02-03',
      anniversary: null,
      notes: '',
    }),
  ),
  'edits a customer': onA('customers', ({ id }, world) =>
    editCustomer(id, { notes: words(world) }),
  ),
  'deletes a customer': onA('customers', ({ id }) => deleteCustomer(id)),
};

const ORDERS: Happenings = {
  'edits an order': onA('orders', ({ id }, world) =>
    orders.updateOrder(id, { price: amount(world) }),
  ),
  'moves an order on': onA('orders', moveOn, ({ status }) => status !== 'ready'),
  delivers: onA(
    'orders',
    ({ id }) => deliverOrder(id),
    ({ status }) => status === 'ready',
  ),
  'undoes a delivery': onA('deliveries', ({ orderId }) => orders.undoMove(orderId)),
  async 'adds a photo'(world, device) {
    const order = pickLive(world, device, 'orders');
    const kept = await device.store.dispatch(keepPhoto(A_PHOTO));
    if (order && kept.ok) world.attempt(device, orders.addOrderPhotos(order.id, [kept.url]));
  },
};

const STOCK: Happenings = {
  'ticks off flour': onA('ingredients', (flour, world) => {
    const line = { key: flour.id, short: null, cost: null, demands: [], tick: null };
    return tickOff({ ...line, item: asPantryItem(flour), qty: dec(amount(world)) });
  }),
  unticks: onA('shoppingTicks', ({ id }) => removeStockEvent(id)),
  'counts flour': onA('ingredients', ({ id }, world) =>
    adjustStock({ itemId: id, reason: 'count', qty: amount(world, 5_000) }),
  ),
  'buys or wastes boxes': onA('supplies', ({ id }, world) =>
    adjustStock({
      itemId: id,
      reason: world.dice.oneIn(3) ? 'waste' : 'bought',
      qty: amount(world, 5),
    }),
  ),
};

const PAYMENTS: Happenings = {
  'takes a payment': onA('orders', ({ id }, world) => savePayment(id, cash(world))),
  'corrects a payment': onA('payments', ({ id, orderId }, world) =>
    savePayment(orderId, cash(world), id),
  ),
  'deletes a payment': onA('payments', ({ id }) => deletePayment(id)),
};

const DOCUMENTS: Happenings = {
  'marks an invoice paid'(world, device) {
    const invoice = pickLive(world, device, 'documents', document => !isUnsent(document));
    if (invoice?.kind !== 'invoice') return;
    const seen = selectLive(device.state, 'payments').filter(
      ({ orderId }) => orderId === invoice.orderId,
    );
    const debt = [invoice.id, ...seen.map(({ id }) => id).sort()].join();
    const saved = world.attempt(device, markPaid(invoice.id, 'card'));
    if (saved) world.ledger.noteSettled(debt, saved.value.id);
  },
  async 'drafts a document'(world, device) {
    const order = pickLive(world, device, 'orders');
    if (!order) return;
    const kind = world.dice.oneIn(4) ? 'quote' : 'invoice';
    void device.store.dispatch(findOrMakeDraft(order.id, kind)).then(outcome => {
      if (!outcome.ok || world.ledger.histories.has(`documents/${outcome.value.id}`)) return;
      world.noteSaved(device, { table: 'documents', record: outcome.value });
    });
    if (!world.dice.oneIn(3)) await device.line.carryAll();
  },
  'edits a draft': onA(
    'documents',
    ({ id }, world) => changeDraft(id, { terms: words(world) }),
    isUnsent,
  ),
  'opens the share sheet': onA('documents', ({ id }) => freezeForSharing(id, []), isUnsent),
  'backs out of a document': onA(
    'documents',
    ({ id, content }) => (content ? withdrawCopy(id) : discardDraft(id)),
    isUnsent,
  ),
  'sends a document': onA('documents', ({ id }) => markSent(id), isUnsent),
};

/** What the baker does, by topic. */
export const MOVES = [CUSTOMERS, ORDERS, STOCK, PAYMENTS, DOCUMENTS];
