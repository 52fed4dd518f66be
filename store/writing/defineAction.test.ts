import { addCustomers, namesOn } from '../../test/support/faults';
import { openTestBakery } from '../../test/support/phone';
import { aCustomer, aDocument } from '../../test/support/records';
import { selectLive, selectRecord } from '../tables/views';
import { defineAction } from './defineAction';

const priya = aCustomer({ notes: 'Loves lemon' });
const edit = defineAction((draft, fields) => draft.update('customers', priya.id, fields));

test('an action is one storage write, and survives a kill straight after it', async () => {
  const { phone } = await openTestBakery();
  const writes = jest.spyOn(phone.storage, 'set');
  phone.act(addCustomers('Ada', 'Bo'));
  expect(writes).toHaveBeenCalledTimes(1);
  phone.restart();
  expect(namesOn(phone)).toEqual(['Ada', 'Bo']);
});

test('an action with one bad record saves none of them, and says why', async () => {
  const { phone } = await openTestBakery();
  const outcome = phone.store.dispatch(addCustomers('Ada', 'B'.repeat(201)));
  expect(outcome).toMatchObject({ ok: false, message: expect.stringContaining('200 characters') });
  expect(namesOn(phone)).toEqual([]);
});

test('saving a record unchanged queues nothing', async () => {
  const { phone } = await openTestBakery({ customers: [priya] });
  phone.act(edit({ notes: 'Loves lemon' }));
  expect(phone.state.sync.unsent).toBe(0);
});

test('an edit beats the version it changed, even when the clock has gone back', async () => {
  const { phone, addPhone } = await openTestBakery({ customers: [priya] });
  phone.act(edit({ notes: 'First' }));
  await phone.sync();
  phone.clockErrorMs = -1e10;
  phone.act(edit({ notes: 'Second' }));
  await phone.sync();
  expect(selectRecord((await addPhone()).state, 'customers', priya.id).notes).toBe('Second');
});

test('undo puts back only what its action changed', async () => {
  const { phone } = await openTestBakery({ customers: [priya] });
  const renamed = phone.store.dispatch(edit({ name: 'Priya Shah' }));
  const added = phone.store.dispatch(addCustomers('Ada', 'Bo'));
  phone.act(edit({ notes: 'Prefers lime' }));
  phone.act(renamed.undo);
  phone.act(added.undo);
  expect(selectLive(phone.state, 'customers')).toMatchObject([
    { name: 'Priya Raman', notes: 'Prefers lime' },
  ]);
});

test('no action can take back a sent document, even before the server has it', async () => {
  const { phone } = await openTestBakery();
  const send = defineAction(draft => draft.create('documents', aDocument({ status: 'sent' })));
  const { undo } = phone.store.dispatch(send());
  expect(() => phone.act(undo)).toThrow('A sent document can’t be changed');
});
