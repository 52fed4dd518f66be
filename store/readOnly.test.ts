import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { TRIAL_DAYS } from '../shared/account/access';
import { DAY_MS } from '../shared/time/days';
import { openTestBakery, type TestPhone } from '../test/support/phone';
import { aCustomer, aDocument, anOrder } from '../test/support/records';
import { updateBusiness } from './actions/business';
import { keepPhoto } from './media';
import { selectBusiness } from './selectors/account';
import { selectSyncStanding } from './selectors/sync';

const priya = aCustomer();
const order = anOrder({ customerId: priya.id, price: '60', dueAt: '2027-02-01T12:00:00.000Z' });
const quote = aDocument({ orderId: order.id });

/** Each flow is in one of these two, so that a new one cannot miss the gate unnoticed. */
const FLOWS_THAT_WRITE = {
  findOrMakeDraft: [order.id, 'invoice'],
  freezeForSharing: [quote.id, []],
  sendAgain: [[{ table: 'customers', id: priya.id, reason: '' }]],
  dropPhoto: [order.id],
};
const FLOWS_THAT_READ = ['drawPdf', 'findAbsentImages', 'keepPreview', 'listWaiting', 'makeExport'];

const exportsOf = (folder: string) =>
  Object.assign(
    {},
    ...readdirSync(join(__dirname, folder))
      .filter(file => !file.endsWith('.test.ts'))
      .map(file => jest.requireActual(join(__dirname, folder, file))),
  );
const [actions, flows] = [exportsOf('actions'), exportsOf('flows')];

/** The gate comes before an action looks at its arguments, so it needs none here. */
const WRITES = [
  ...Object.keys(actions).map(name => [name, actions[name]()]),
  ...Object.entries(FLOWS_THAT_WRITE).map(([name, given]) => [name, flows[name](...given)]),
  ['keepPhoto', keepPhoto(new Uint8Array(8))],
];

const openBakery = () =>
  openTestBakery({ customers: [priya], orders: [order], documents: [quote] });

/** The phone's own preferences may still change. */
const everythingKept = ({ state, storage, files }: TestPhone) => ({
  tables: state.tables,
  sync: state.sync,
  stored: [...storage.values].filter(([key]) => !key.endsWith('/preferences')),
  files: [...files.contents],
});

test('every action is found, and every flow is known to write or only to read', () => {
  expect(Object.keys(actions)).toEqual(expect.arrayContaining(['createOrder', 'tickOff']));
  expect(Object.keys(flows).sort()).toEqual(
    [...Object.keys(FLOWS_THAT_WRITE), ...FLOWS_THAT_READ].sort(),
  );
});

describe.each(['offline, by the phone’s clock', 'online, on the server’s word'])(
  'expired %s',
  how => {
    test.each(WRITES)('%s is refused and writes nothing', async (_, write) => {
      const { phone, server } = await openBakery();
      phone.isOnline = how.startsWith('online');
      if (phone.isOnline) server.plan.subscriptionStatus = 'expired';
      else phone.clock.time += TRIAL_DAYS * DAY_MS;
      await phone.sync();

      const before = everythingKept(phone);
      expect(await phone.store.dispatch(write)).toMatchObject({ ok: false, reason: 'readOnly' });
      expect(everythingKept(phone)).toEqual(before);
    });
  },
);

test('a change made in the trial’s last moment cannot be undone, and waits for the upgrade', async () => {
  const { phone, server } = await openBakery();
  phone.wait(TRIAL_DAYS * DAY_MS - 1);
  const saved = phone.store.dispatch(updateBusiness({ terms: 'No refunds' }));
  phone.wait(1);
  expect(saved.ok && phone.store.dispatch(saved.undo)).toMatchObject({ reason: 'readOnly' });

  await phone.sync();
  phone.restart();
  expect(selectSyncStanding(phone.state)).toBe('awaitsUpgrade');
  expect(selectBusiness(phone.state).terms).toBe('No refunds');
  expect(server.records.businesses).toMatchObject([{ terms: '' }]);

  server.plan.subscriptionStatus = 'active';
  await phone.sync();
  expect(selectSyncStanding(phone.state)).toBe('synced');
  expect(server.records.businesses).toMatchObject([{ terms: 'No refunds' }]);
});
