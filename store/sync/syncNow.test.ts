import { RefusedError, UnreachableError } from '../../services/api';
import { LIMITS } from '../../shared/limits';
import { DAY_MS, HOUR_MS, toInstant } from '../../shared/time/days';
import { addCustomers, damage, holdNext, namesOn, rename } from '../../test/support/faults';
import { openTestBakery, TestPhone } from '../../test/support/phone';
import { aCustomer } from '../../test/support/records';
import { selectStage } from '../selectors/account';
import { selectSyncStanding } from '../selectors/sync';
import { defineAction } from '../writing/defineAction';

const priya = aCustomer({ name: 'Priya' });

/** Puts something between the phone and the server. Gives the spy. */
function intercept(phone, call, between) {
  const send = phone.services.api.sync[call];
  return jest
    .spyOn(phone.services.api.sync, call)
    .mockImplementation(request => between(request, send));
}

const passOn = (request, send) => send(request);

describe('batches', () => {
  test('are cut by count, even inside one action', async () => {
    const { phone, server } = await openTestBakery();
    const pushes = intercept(phone, 'push', passOn);
    phone.act(addCustomers(...Array(2_001).fill('Ada')));
    await phone.sync();
    expect(pushes.mock.calls.map(([{ changes }]) => changes.customers.length)).toEqual([2_000, 1]);
    expect(server.records.customers).toHaveLength(2_001);
  });

  test('are cut by bytes, in any script', async () => {
    const { phone, server } = await openTestBakery();
    const pushes = intercept(phone, 'push', passOn);
    const wordy = { name: 'Mei', notes: '糕'.repeat(LIMITS.textLength) };
    const add = defineAction(draft =>
      draft.create('customers', { ...wordy, createdAt: draft.now }),
    );
    for (let added = 0; added < 100; added++) phone.act(add());
    await phone.sync();
    const sizes = pushes.mock.calls.map(([request]) => Buffer.byteLength(JSON.stringify(request)));
    expect(Math.max(...sizes)).toBeLessThan(LIMITS.pushBytes);
    expect(server.records.customers).toHaveLength(100);
  });

  test('shrink to fit a proxy with a lower limit', async () => {
    const { phone, server } = await openTestBakery();
    const tooLarge = new RefusedError({ statusCode: 413, code: 'too_large', message: '' });
    intercept(phone, 'push', (request, send) =>
      request.changes.customers.length > 3 ? Promise.reject(tooLarge) : send(request),
    );
    phone.act(addCustomers(...Array(20).fill('Ada')));
    await phone.sync();
    expect(server.records.customers).toHaveLength(20);
  });
});

test('an edit made while its record is on its way is sent too', async () => {
  const { phone, addPhone } = await openTestBakery({ customers: [priya] });
  phone.act(rename(priya.id, 'Pri'));
  const held = holdNext(phone, 'push');
  const round = phone.sync();
  const release = await held;
  phone.act(rename(priya.id, 'Priya Raman'));
  release();
  await round;
  expect(namesOn(await addPhone())).toEqual(['Priya Raman']);
});

describe('a rejected record', () => {
  async function openWithRejection() {
    const bakery = await openTestBakery({ customers: [priya] });
    const { phone } = bakery;
    // The phone checks what the server does, so only a stricter, later server would reject.
    const spoil = customer =>
      customer.name === 'Unwelcome' ? { ...customer, name: '' } : customer;
    intercept(phone, 'push', ({ changes }, send) =>
      send({ changes: { ...changes, customers: changes.customers.map(spoil) } }),
    );
    phone.act(rename(priya.id, 'Unwelcome'));
    phone.act(addCustomers('Ada'));
    await phone.sync();
    return bakery;
  }

  test('blocks nothing, and stays named until it is edited', async () => {
    const { phone, addPhone } = await openWithRejection();
    expect(namesOn(await addPhone())).toEqual(['Ada', 'Priya']);
    phone.restart();
    expect(phone.state.sync.bookmark.rejections).toEqual([
      { table: 'customers', id: priya.id, reason: 'name: Enter a name' },
    ]);
    phone.act(rename(priya.id, 'Pri'));
    await phone.sync();
    expect(selectSyncStanding(phone.state)).toBe('synced');
    expect(namesOn(await addPhone())).toEqual(['Ada', 'Pri']);
  });

  test.each(['/businesses/', '/bookmark'])('is kept through a repair of %s', async part => {
    const { phone } = await openWithRejection();
    damage(phone, part);
    await phone.sync();
    expect(namesOn(phone)).toEqual(['Ada', 'Unwelcome']);
    expect(phone.state.sync.bookmark.rejections).toHaveLength(1);
  });
});

describe('a clock that jumps ahead', () => {
  test('has its stamps lowered, so that a later edit elsewhere still wins', async () => {
    const { phone, addPhone, server, clock } = await openTestBakery({ customers: [priya] });
    const tablet = await addPhone();
    phone.clockErrorMs = 3 * DAY_MS;
    phone.act(rename(priya.id, 'Pri'));
    await phone.sync();
    expect(server.records.customers).toMatchObject([
      { name: 'Pri', updatedAt: toInstant(clock.time + 1) },
    ]);
    tablet.wait(1_000);
    tablet.act(rename(priya.id, 'Priya Raman'));
    await tablet.sync();
    await phone.sync();
    expect(namesOn(phone)).toEqual(['Priya Raman']);
  });

  test('never lowers an edit below an earlier one whose answer was lost', async () => {
    const { phone, addPhone } = await openTestBakery({ customers: [priya] });
    phone.clockErrorMs = 50_000;
    phone.act(rename(priya.id, 'Pri'));
    const losing = intercept(phone, 'push', (request, send) =>
      send(request).then(() => Promise.reject(new UnreachableError())),
    );
    await phone.sync();
    losing.mockRestore();
    phone.clockErrorMs = DAY_MS;
    phone.act(rename(priya.id, 'Priya Raman'));
    await phone.sync();
    expect(namesOn(await addPhone())).toEqual(['Priya Raman']);
  });
});

test('an answer that waited while the app slept does not set the clock back', async () => {
  const { phone } = await openTestBakery();
  const held = holdNext(phone, 'pull');
  const round = phone.sync();
  const release = await held;
  phone.wait(HOUR_MS);
  release();
  await round;
  expect(phone.state.sync.bookmark.clockOffsetMs).toBe(0);
});

test('changes that the end of the trial overtook wait for an upgrade, while pulls go on', async () => {
  const { phone, addPhone, server } = await openTestBakery();
  phone.act(addCustomers('Ada'));
  phone.wait(8 * DAY_MS);
  server.seed({ customers: [priya] });
  await phone.sync();
  phone.restart();
  expect(selectSyncStanding(phone.state)).toBe('awaitsUpgrade');
  expect([namesOn(phone), namesOn(await addPhone())]).toEqual([['Ada', 'Priya'], ['Priya']]);
  server.plan.subscriptionStatus = 'active';
  await phone.sync();
  expect(namesOn(await addPhone())).toEqual(['Ada', 'Priya']);
});

test('a first sync shows progress, resumes after a kill and never passes through set-up', async () => {
  const { server, clock } = await openTestBakery({
    customers: Array.from({ length: 9 }, () => aCustomer()),
  });
  server.pageSize = 2;
  const phone = new TestPhone(clock);
  let reaches = 4;
  const pulls = intercept(phone, 'pull', (request, send) =>
    request.since < reaches ? send(request) : Promise.reject(new UnreachableError()),
  );
  await phone.signIn(server.connect());
  expect([selectStage(phone.state), phone.state.sync.progress]).toEqual(['firstSync', 0.4]);

  phone.restart();
  expect(selectStage(phone.state)).toBe('firstSync');
  reaches = Infinity;
  pulls.mockClear();
  await phone.sync();
  expect(pulls.mock.calls.map(([{ since }]) => since)).toEqual([4, 6, 8]);
  expect([selectStage(phone.state), namesOn(phone).length]).toEqual(['open', 9]);
});
