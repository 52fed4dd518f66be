import request from 'supertest';
import { DEV_RECEIPT } from '../../dev/billingReceipt';
import { aCustomer } from '../../test/support/records';
import { STANDARD_RATE_LIMITS } from '../src/rate-limit/rate-limits';
import { BookingForm } from './bookings';
import { holdAPush } from './held-push';
import { signIn } from './phone';
import { aJpeg } from './samples';
import { buildRelease, runToEnd, ServerProcess } from './server-process';
import { Surroundings } from './surroundings';

const surroundings = new Surroundings();
const direct = new ServerProcess(surroundings);
const proxied = new ServerProcess(surroundings, { TRUST_PROXY: '1' });

beforeAll(async () => {
  await Promise.all([buildRelease(), surroundings.create()]);
  await Promise.all([direct.start(), proxied.start()]);
}, 240_000);

afterAll(async () => {
  await Promise.all([direct.stop(), proxied.stop()]);
  await surroundings.remove();
});

const operator = (...args: string[]) =>
  runToEnd('operator/main.js', args, { DATABASE_URL: surroundings.databaseUrl });

it('refuses to start with a wrong setting, in one sentence', async () => {
  await expect(
    runToEnd('main.js', [], { ...surroundings.environment, JWT_SECRET: '' }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'JWT_SECRET is not set.\n',
  });
});

it('asks for HTTPS only and no caching, and answers no other site’s pages', async () => {
  const { headers } = await request(direct.url)
    .get('/health')
    .set('Origin', 'http://localhost:5173')
    .expect(200);
  expect(headers['strict-transport-security']).toMatch(/^max-age=31536000/);
  expect(headers['cache-control']).toBe('no-store');
  expect(headers['access-control-allow-origin']).toBeUndefined();
});

it('serves the booking form and all that it loads', async () => {
  const { text } = await (await BookingForm.open(direct)).get().expect(200, /Send enquiry/);
  const addresses = [...text.matchAll(/(?:href|src|og:image" content)="([^"#]+)"/g)];
  expect(addresses.length).toBeGreaterThan(8);
  for (const [, address] of addresses) {
    const path = address!.replace('https://crumbcoat.example', '');
    expect(path).toMatch(/^\/b\//);
    await request(direct.url)
      .get(path)
      .expect(200)
      .expect('Cache-Control', /max-age/);
  }
});

it('takes a booking once when two instances get it', async () => {
  const form = await BookingForm.open(direct);
  const photos = { 'idea.jpg': await aJpeg() };
  const first = form.send({}, photos);
  form.phone.server = proxied;
  await Promise.all([first.expect(303), form.send({}, photos).expect(303)]);
  expect(await form.orders()).toMatchObject([{ referencePhotoUrls: [expect.any(String)] }]);
});

it('takes no receipt, and leaves an account’s status to the operator', async () => {
  const phone = await signIn(direct);
  const { body } = await phone.post('/me/subscription', { receipt: DEV_RECEIPT });
  expect(body.code).toBe('billing_unavailable');

  await operator('set-status', phone.account.email.toUpperCase(), 'active');
  expect((await phone.pull()).account.subscriptionStatus).toBe('active');
});

it('logs JSON that holds no code, token, address or record, even when a query fails', async () => {
  const phone = await signIn(proxied);
  await surroundings.sql(
    `ALTER TABLE customers ADD CONSTRAINT broken CHECK (name <> 'Priya Private')`,
  );
  const changes = { customers: [aCustomer({ name: 'Priya Private' })] };
  const { body } = await phone.post('/sync/push', { changes }).expect(500);
  expect(body.message).not.toContain('broken');
  while (!proxied.log.includes('"statusCode":500')) await phone.refresh();

  const lines = proxied.log
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ err: expect.objectContaining({ code: '23514' }) }),
  );
  const { email } = phone.account;
  for (const secret of [email, 'Priya Private', ...Object.values(phone.tokens)]) {
    expect(proxied.log).not.toContain(secret);
  }
  expect(proxied.log).not.toMatch(new RegExp(`Bearer|\\b${proxied.mailbox.latestCode(email)}\\b`));
});

it('killed in mid-push, keeps what it acknowledged and none of that push', async () => {
  const phone = await signIn(direct);
  const acknowledged = aCustomer();
  await phone.push({ customers: [acknowledged] });
  const push = await holdAPush(surroundings, phone);
  await direct.stop('SIGKILL');
  await push.release();
  expect(await push.outcome).toBe('no answer');

  await direct.start();
  expect((await phone.pullAll()).customers).toMatchObject([acknowledged]);
  await phone.push(push.changes);
  phone.server = proxied;
  expect(await phone.pullAll()).toMatchObject({ customers: [{}, {}], payments: [{}] });
});

it('holds a rate limit across instances, and believes only the trusted proxy', async () => {
  const verify = (server: ServerProcess, forwardedFor: string) =>
    request(server.url).post('/auth/verify').set('X-Forwarded-For', forwardedFor).send({});
  await surroundings.sql('DELETE FROM rate_counters');
  for (let pair = 0; pair < STANDARD_RATE_LIMITS.codeChecks.limit / 2; pair++) {
    const claimed = `192.0.2.${pair}`;
    await Promise.all([
      verify(direct, claimed).expect(400),
      verify(proxied, `${claimed}, 127.0.0.1`).expect(400),
    ]);
  }

  await verify(direct, '192.0.2.200').expect(429).expect('Retry-After', /^\d+$/);
  expect((await verify(proxied, '127.0.0.1').expect(429)).body.code).toBe('rate_limited');
  await verify(proxied, '192.0.2.200').expect(400);
  await surroundings.sql('DELETE FROM rate_counters');
});

it('told to stop in mid-push, finishes it first', async () => {
  const phone = await signIn(direct);
  const push = await holdAPush(surroundings, phone);
  const stopped = direct.stop('SIGTERM');
  while (await phone.get('/health').catch(() => null));
  await push.release();
  expect(await push.outcome).toBe(200);
  expect(await stopped).toBe(0);
});
