import { addCustomers, damage, fillDisk, namesOn, rename } from '../../test/support/faults';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, anOrder, anOrderSupply } from '../../test/support/records';
import { deliverOrder } from '../actions/deliveries';
import { selectStage } from '../selectors/account';
import { selectSyncStanding } from '../selectors/sync';
import { finishLoading } from './finishLoading';
import { saveToDisk } from './saveToDisk';

const priya = aCustomer({ name: 'Priya' });
const GARBAGE = ['{"', '', 'null', '7', '[null]', '{"customers":3}'];
/** More than any round below makes. */
const WRITES = Array.from({ length: 14 }, (_, index) => index);

describe('a full disk', () => {
  test('refuses an action, which then shows nowhere', async () => {
    const { phone } = await openTestBakery();
    fillDisk(phone);
    expect(phone.store.dispatch(addCustomers('Ada'))).toMatchObject({
      ok: false,
      reason: 'diskFull',
    });
    expect([namesOn(phone), phone.state.sync.unsent]).toEqual([[], 0]);
  });

  test('still lets saved changes reach the server, and says what is wrong', async () => {
    const { phone, addPhone } = await openTestBakery();
    phone.act(addCustomers('Ada'));
    fillDisk(phone);
    await phone.sync();
    expect(selectSyncStanding(phone.state)).toBe('diskFull');
    expect(namesOn(await addPhone())).toEqual(['Ada']);
  });

  test('at any write of a round, does not stop the next one', async () => {
    for (const writes of WRITES) {
      const { phone } = await openTestBakery({ customers: [priya] });
      ['Pri', 'Priya R'].forEach(name => phone.act(rename(priya.id, name)));
      const free = fillDisk(phone, writes);
      await phone.sync();
      free();
      phone.act(rename(priya.id, 'Priya Raman'));
      await phone.sync();
      expect(selectSyncStanding(phone.state)).toBe('synced');
      phone.restart();
      expect([namesOn(phone), phone.state.sync.unsent]).toEqual([['Priya Raman'], 0]);
    }
  });
});

test('start-up reads a table only once it is asked for, with the queue replayed over it', async () => {
  const { phone } = await openTestBakery({ customers: [priya] });
  phone.act(addCustomers('Ada'));
  const reads = jest.spyOn(phone.storage, 'get');
  phone.restart();
  expect(reads).not.toHaveBeenCalledWith(expect.stringContaining('/customers/'));
  expect(namesOn(phone)).toEqual(['Ada', 'Priya']);
  expect(reads).not.toHaveBeenCalledWith(expect.stringContaining('/documents/'));
});

describe('an unreadable chunk', () => {
  test.each(GARBAGE)('holding %j is fetched again, and the queue is kept', async garbage => {
    const { phone, addPhone } = await openTestBakery({ customers: [priya] });
    phone.act(addCustomers('Ada'));
    damage(phone, '/customers/', garbage);
    phone.store.dispatch(finishLoading());
    expect([namesOn(phone), selectSyncStanding(phone.state)]).toEqual([['Ada'], 'repairing']);
    await phone.sync();
    expect([namesOn(phone), selectSyncStanding(phone.state)]).toEqual([['Ada', 'Priya'], 'synced']);
    expect(namesOn(await addPhone())).toEqual(['Ada', 'Priya']);
  });

  test('is fetched again though no screen has read its table', async () => {
    const { phone } = await openTestBakery({ customers: [priya] });
    damage(phone, '/customers/');
    await phone.sync();
    expect(namesOn(phone)).toEqual(['Priya']);
  });

  test('is still fetched after a kill at any point of the repair', async () => {
    for (const writes of WRITES) {
      const { phone } = await openTestBakery({ customers: [priya] });
      damage(phone, '/customers/');
      const free = fillDisk(phone, writes);
      phone.store.dispatch(saveToDisk());
      await phone.sync();
      free();
      phone.restart();
      await phone.sync();
      expect(namesOn(phone)).toEqual(['Priya']);
    }
  });

  test('that held the business never leads back to set-up', async () => {
    const { phone } = await openTestBakery();
    damage(phone, '/businesses/');
    expect(selectStage(phone.state)).toBe('firstSync');
    await phone.sync();
    expect(selectStage(phone.state)).toBe('open');
  });

  test('holds back a delivery, which would freeze too little stock', async () => {
    const order = anOrder({ status: 'ready' });
    const orderSupplies = [anOrderSupply({ orderId: order.id })];
    const { phone } = await openTestBakery({ orders: [order], orderSupplies });
    damage(phone, '/orderSupplies/');
    expect(() => phone.act(deliverOrder(order.id))).toThrow('being fetched again');
    await phone.sync();
    expect(phone.store.dispatch(deliverOrder(order.id)).ok).toBe(true);
  });
});

describe('an unreadable queue entry', () => {
  test.each(GARBAGE)('holding %j has its change sent from the saved tables', async garbage => {
    const { phone, addPhone } = await openTestBakery({ customers: [priya] });
    phone.act(rename(priya.id, 'Pri'));
    phone.act(rename(priya.id, 'Priya Raman'));
    phone.store.dispatch(saveToDisk());
    phone.act(addCustomers('Ada'));
    damage(phone, '/queue/1', garbage);
    expect(selectSyncStanding(phone.state)).toBe('repairing');
    await phone.sync();
    expect(namesOn(await addPhone())).toEqual(['Ada', 'Priya Raman']);
    phone.restart();
    expect(selectSyncStanding(phone.state)).toBe('synced');
  });
});

test.each(GARBAGE)(
  'a bookmark holding %j leaves the bakery open, and hides no restore',
  async garbage => {
    const { phone, addPhone, server } = await openTestBakery();
    const restore = server.backUp();
    phone.act(addCustomers('Ada'));
    await phone.sync();
    restore();
    damage(phone, '/bookmark', garbage);
    expect([selectStage(phone.state), namesOn(phone)]).toEqual(['open', ['Ada']]);
    await phone.sync();
    expect(namesOn(await addPhone())).toEqual(['Ada']);
  },
);

test.each(GARBAGE)(
  'an account holding %j asks for a sign-in, which finds the unsent work',
  async garbage => {
    const { phone, addPhone, server } = await openTestBakery();
    phone.act(addCustomers('Ada'));
    damage(phone, 'account', garbage);
    expect(phone.state.session).toEqual({ account: null, closedBecause: 'signInExpired' });
    await phone.signIn(server.connect());
    expect(namesOn(await addPhone())).toEqual(['Ada']);
  },
);

test('a store from a newer release is refused and left as it is', async () => {
  const { phone, server } = await openTestBakery();
  phone.storage.set(`${server.businessId}/format`, '999');
  const before = new Map(phone.storage.values);
  expect(() => phone.restart()).toThrow('Update the app');
  expect(phone.storage.values).toEqual(before);
});
