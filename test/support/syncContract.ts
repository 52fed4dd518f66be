import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../shared/limits';
import { listChanges } from '../../shared/sync/changes';
import { LOCKED_REASON } from '../../shared/sync/judge';
import { DAY_MS, toInstant } from '../../shared/time/days';
import type { Backend } from './backend';
import type { Connection } from './connection';
import { A_PHOTO } from './photo';
import { aCustomer, aDocument, aPayment } from './records';
import { memoryFiles } from './standIns';

const LATER = '2021-01-01T00:00:00.000Z';

const refusal = (statusCode: number, code: string) => ({ reply: { statusCode, code } });

/** What the app relies on, which the in-memory server and the real one must both do. */
export function describeSyncContract(newBackend: () => Backend) {
  describe('the sync contract', () => {
    const files = memoryFiles();
    let backend: Backend;
    let device: Connection;
    let start: { since: number; epoch: string };

    const push = (changes: object) => device.sync.push({ changes });
    const news = async () => (await device.sync.pull(start)).changes;
    const takeNumber = async (fields = {}) => {
      const request = { documentId: randomUUID(), kind: 'invoice' as const, atLeast: 1 };
      return (await device.sync.takeNumber({ ...request, ...fields })).number;
    };

    beforeEach(async () => {
      backend = newBackend();
      device = await backend.connect(files);
      const { cursor, epoch } = await device.sync.pull({ since: 0 });
      start = { since: cursor, epoch };
      await files.write('photo', A_PHOTO);
    });

    test('a new account has a nameless business and seven days of trial', async () => {
      const { changes, account, serverTime, more } = await device.sync.pull({ since: 0 });
      expect(listChanges(changes)).toMatchObject([
        { record: { id: account.businessId, name: '' } },
      ]);
      expect([serverTime, more]).toEqual([toInstant(backend.clock.now()), false]);
      expect(account).toMatchObject({
        subscriptionStatus: 'trial',
        trialEndsAt: toInstant(backend.clock.now() + 7 * DAY_MS),
        deviceLetter: 'A',
        otherDeviceInUse: false,
      });
    });

    test('a second device gets the next letter, and counts once it has synced', async () => {
      const tablet = await backend.connect(files);
      expect((await tablet.sync.pull(start)).account).toMatchObject({
        deviceLetter: 'B',
        otherDeviceInUse: false,
      });
      expect((await device.sync.pull(start)).account.otherDeviceInUse).toBe(true);
    });

    test('a pull gives the latest version of what changed since its cursor, once', async () => {
      const payment = aPayment();
      const deleted = { ...payment, updatedAt: LATER, deletedAt: LATER };
      await push({ payments: [payment] });
      expect((await push({ payments: [deleted] })).current).toEqual({});
      const { changes, cursor, head } = await device.sync.pull(start);
      expect([changes, cursor]).toEqual([{ payments: [deleted] }, head]);
      expect((await device.sync.pull({ since: cursor })).changes).toEqual({});
    });

    test.each([
      ['loses', '2020-06-01T00:00:00.000Z'],
      ['ties', LATER],
    ])('a version that %s is answered with the stored one', async (_, updatedAt) => {
      const payments = [aPayment({ updatedAt: LATER })];
      await push({ payments });
      const reply = await push({ payments: [{ ...payments[0], amount: '1', updatedAt }] });
      expect([reply.current, reply.rejected]).toEqual([{ payments }, []]);
      expect(await news()).toEqual({ payments });
    });

    test('a bad record is rejected by name and blocks nothing', async () => {
      const [good, bad] = [aCustomer(), { ...aCustomer(), name: 'A\0' }];
      const { rejected } = await push({ customers: [bad, good] });
      expect(rejected).toEqual([
        { table: 'customers', id: bad.id, reason: expect.stringMatching(/^name: /) },
      ]);
      expect(await news()).toEqual({
        customers: [{ ...good, businessId: device.account.businessId }],
      });
    });

    test('sending beats a later deletion, and then locks the document', async () => {
      const sent = aDocument({ status: 'sent' });
      await push({ documents: [{ ...sent, status: 'draft', updatedAt: LATER, deletedAt: LATER }] });
      await push({ documents: [sent] });
      expect(await push({ documents: [{ ...sent, total: '1', updatedAt: LATER }] })).toMatchObject({
        current: { documents: [sent] },
        rejected: [{ id: sent.id, reason: LOCKED_REASON }],
      });
      expect(await news()).toEqual({ documents: [sent] });
    });

    test('a push with a time over a minute ahead is refused whole', async () => {
      const now = backend.clock.now();
      const ahead = (by: number) => aPayment({ updatedAt: toInstant(now + by) });
      await expect(push({ payments: [ahead(0), ahead(60_001)] })).rejects.toMatchObject({
        reply: { statusCode: 409, code: 'clock_ahead', serverTime: toInstant(now) },
      });
      expect(await news()).toEqual({});
      expect((await push({ payments: [ahead(60_000)] })).rejected).toEqual([]);
    });

    test('a push of too many records is refused', async () => {
      const payments = Array(LIMITS.pushRecords + 1).fill(aPayment());
      await expect(push({ payments })).rejects.toMatchObject(refusal(413, 'too_large'));
    });

    test('numbers run by kind, repeat for one document and pass those taken offline', async () => {
      const documentId = randomUUID();
      expect(await takeNumber({ documentId })).toBe('INV-0001');
      expect(await takeNumber({ kind: 'quote' })).toBe('Q-0001');
      expect(await takeNumber({ atLeast: 7 })).toBe('INV-0007');
      await push({ documents: [aDocument({ kind: 'invoice', number: 'INV-0041-B' })] });
      expect(await takeNumber()).toBe('INV-0042');
      expect(await takeNumber({ documentId })).toBe('INV-0001');
    });

    test('after the trial, only reading works', async () => {
      await backend.endTrial();
      const expired = refusal(403, 'trial_expired');
      await expect(push({ payments: [aPayment()] })).rejects.toMatchObject(expired);
      await expect(takeNumber()).rejects.toMatchObject(expired);
      await expect(device.media.upload(randomUUID(), 'photo')).rejects.toMatchObject(expired);
      expect((await device.sync.pull(start)).account.subscriptionStatus).toBe('expired');
    });

    test('after a restore, an old cursor is sent back to the start of a new epoch', async () => {
      const restore = await backend.backUp();
      await push({ payments: [aPayment()] });
      await restore();
      const { changes, cursor, more, epoch } = await device.sync.pull(start);
      expect({ changes, cursor, more }).toEqual({ changes: {}, cursor: 0, more: true });
      expect(epoch).not.toBe(start.epoch);
      expect((await device.sync.pull({ since: 0, epoch })).changes.payments).toBeUndefined();
    });

    test('a photo is stored under the id that the phone chose, and a retry is harmless', async () => {
      const id = randomUUID();
      expect(await device.media.isStored(id)).toBe(false);
      await expect(device.media.download(id)).rejects.toMatchObject(refusal(404, 'not_found'));
      await device.media.upload(id, 'photo');
      await device.media.upload(id, 'photo');
      expect(await device.media.isStored(id)).toBe(true);
      expect((await device.media.download(id)).slice(0, 8)).toEqual(A_PHOTO.slice(0, 8));
    });

    test('a deleted account’s other devices are told so, however long they were away', async () => {
      await backend.deleteAccount();
      await expect(push({})).rejects.toMatchObject(refusal(410, 'account_deleted'));
      backend.pass(DAY_MS);
      await expect(news()).rejects.toMatchObject(refusal(410, 'account_deleted'));
    });
  });
}
