import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { JwtService } from '@nestjs/jwt';
import { EntityManager } from 'typeorm';
import { DEV_RECEIPT } from '../../../dev/billingReceipt';
import { groupChanges, listChanges } from '../../../shared/sync/changes';
import { aCustomer, LONG_AGO } from '../../../test/support/records';
import { BookingForm } from '../../test/bookings';
import { useServer } from '../../test/harness';
import { Phone } from '../../test/phone';
import { privateRoutesOf } from '../../test/routes';
import { aJpeg, aPicture, everyKindOfRecord, LATEST } from '../../test/samples';
import { sha256 } from '../common/sha256';
import { OutboxService } from '../mail/outbox.service';
import { Keyring } from '../settings/keyring';

const server = useServer();

async function aBusyBaker() {
  const form = await BookingForm.open(server);
  const { phone } = form;
  const { businessId, email } = phone.account;
  await form.send({}, { 'idea.jpg': await aJpeg() }).expect(303);
  await server.app.get(OutboxService).sendDue();
  await phone.push(everyKindOfRecord(businessId));
  await phone.takeNumber('quote');
  await phone.upload(await aJpeg()).expect(201);
  await phone.post('/auth/code', { email }).expect(204);
  await phone.post('/auth/verify', { email, code: 'wrong' }).expect(401);
  await server.app.get(EntityManager).transaction(async manager => {
    await server.app
      .get(OutboxService)
      .queue(manager, businessId, { to: email, subject: 'Later', text: '', html: '' });
    await manager.query(`UPDATE mail_outbox SET send_at = '2999-01-01'`);
  });
  return phone;
}

function withClaims(
  phone: Phone,
  claims: object,
  secret: object | string = server.app.get(Keyring).accessTokens,
) {
  const jwt = new JwtService({ secret: secret as string });
  const accessToken = jwt.sign({ ...jwt.decode<object>(phone.tokens.accessToken), ...claims });
  return new Phone(server, phone.account, { ...phone.tokens, accessToken });
}

async function expectOnEveryRoute(phone: Phone | null, code: string) {
  const routes = privateRoutesOf(server);
  expect(routes.length).toBeGreaterThanOrEqual(8);
  for (const { method, path } of routes) {
    const { body } = await (phone ? phone.call(method, path) : server.http[method](path));
    expect({ path, code: body.code }).toEqual({ path, code });
  }
}

describe('accounts are kept apart', () => {
  it('on every route, without a token or with one that is not good', async () => {
    const [phone, other] = [await server.signIn(), await server.signIn()];
    for (const caller of [
      null,
      withClaims(phone, { exp: 1 }),
      withClaims(phone, {}, 'another secret'),
      withClaims(phone, { businessId: other.account.businessId }),
      new Phone(server, phone.account, { ...phone.tokens, accessToken: phone.tokens.refreshToken }),
    ]) {
      await expectOnEveryRoute(caller, 'unauthorized');
    }
    await withClaims(phone, {}).pull();
  });

  it('in every table, when one pushes the ids of another', async () => {
    const [owner, other] = [await aBusyBaker(), await server.signIn()];
    const owned = await owner.pullAll();
    expect(Object.keys(await other.pullAll())).toEqual(['businesses']);

    for (const updatedAt of [LONG_AGO, LATEST]) {
      const copies = listChanges(owned).map(({ table, record }) => ({
        table,
        record: { ...record, updatedAt },
      }));
      const { current, rejected } = await other.push(groupChanges(copies));
      expect(current).toEqual({});
      expect(rejected).toMatchObject([{ table: 'businesses' }]);
    }
    expect(await owner.pullAll()).toEqual(owned);
    expect(JSON.stringify(await other.pullAll())).not.toContain(owner.account.businessId);
  });

  it('for photos and document numbers', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const id = randomUUID();
    await owner.upload(await aJpeg(), id).expect(201);
    await other.get(`/media/${id}`).expect(404);
    await other.upload(await aPicture().png().toBuffer(), id).expect(201);
    await owner.get(`/media/${id}`).expect('Content-Type', 'image/jpeg');

    await owner.takeNumber('quote', { documentId: id, atLeast: 40 });
    expect(await other.takeNumber('quote', { documentId: id })).toBe('Q-0001');
  });
});

describe('after the trial', () => {
  it('writes are refused, while reading, renewing and deleting still work', async () => {
    const phone = await server.signIn();
    const { body: photo } = await phone.upload(await aJpeg());
    await server.endTrial(phone);
    for (const path of ['/sync/push', '/documents/number', '/media']) {
      expect((await phone.post(path).expect(403)).body.code).toBe('trial_expired');
    }
    await phone.refresh();
    expect((await phone.pull()).account.subscriptionStatus).toBe('expired');
    await phone.get(photo.url).expect(200);
    await phone.call('delete', '/me').expect(204);
  });

  it('only a receipt that passes the check unlocks the account', async () => {
    const phone = await server.signIn();
    await server.endTrial(phone);
    const refused = await phone.post('/me/subscription', { receipt: 'made up' }).expect(400);
    expect(refused.body.code).toBe('invalid_receipt');
    await phone.post('/sync/push', { changes: {} }).expect(403);

    const { body } = await phone.post('/me/subscription', { receipt: DEV_RECEIPT }).expect(200);
    expect(body.subscriptionStatus).toBe('active');
    expect((await phone.push({ customers: [aCustomer()] })).account).toEqual(body);
  });
});

describe('deleting an account', () => {
  const files = () => readdir(server.mediaDir, { recursive: true });

  async function everything() {
    const rows = await server.everyRow();
    // The counts for this test's own network address go on rising.
    const rate_counters = rows.rate_counters!.map(row => row.split(',')[0]);
    return { ...rows, rate_counters, files: await files() };
  }

  it('leaves no file and no row but the hashed marker, and others untouched', async () => {
    await aBusyBaker();
    await server.sql('DELETE FROM deleted_accounts');
    const before: Record<string, unknown[]> = await everything();

    const phone = await aBusyBaker();
    const unfilled = Object.entries(await everything()).filter(
      ([table, rows]) => rows.length === before[table]!.length,
    );
    expect(unfilled.map(([table]) => table).sort()).toEqual([
      'deleted_accounts',
      'migrations',
      'sync_epoch',
    ]);

    await phone.call('delete', '/me').expect(204);
    expect(await everything()).toEqual({
      ...before,
      deleted_accounts: [`(${sha256(phone.account.businessId)})`],
    });
  });

  it('is told to its other devices on every route, however old their token', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.account.email);
    await phone.call('delete', '/me').expect(204);
    const fresh = await server.signIn(phone.account.email);
    expect(fresh.account.businessId).not.toBe(phone.account.businessId);

    await expectOnEveryRoute(tablet, 'account_deleted');
    await expectOnEveryRoute(withClaims(tablet, { exp: 1 }), 'account_deleted');
    await tablet.post('/auth/refresh', tablet.tokens).expect(410);
    await tablet.post('/auth/sign-out', tablet.tokens).expect(410);
  });

  it('leaves nothing of the writes that race it', async () => {
    const phone = await server.signIn();
    const { businessId } = phone.account;
    const jpeg = await aJpeg();
    const writes = () => [
      phone.upload(jpeg),
      phone.post('/sync/push', { changes: everyKindOfRecord(businessId) }),
      phone.post('/auth/refresh', phone.tokens),
    ];
    const replies = await Promise.all([
      ...writes(),
      phone.call('delete', '/me'),
      ...writes(),
      ...writes(),
    ]);
    for (const { status } of replies) expect([200, 201, 204, 410]).toContain(status);
    expect(JSON.stringify(await everything())).not.toContain(businessId);
  });
});
