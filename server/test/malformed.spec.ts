import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { LIMITS } from '../../shared/limits';
import { listChanges } from '../../shared/sync/changes';
import { checkPush } from '../../shared/sync/checkPush';
import { ANSWERS, BookingForm } from './bookings';
import { useServer } from './harness';
import type { Phone } from './phone';
import { routesOf } from './routes';
import { aJpeg, aPicture, everyKindOfRecord } from './samples';

const server = useServer();
let phone: Phone;
beforeAll(async () => {
  phone = await server.signIn();
});

const AWKWARD_VALUES: unknown[] = [
  ...['', '\0', '\ud83c', 'x'.repeat(LIMITS.textLength + 1)],
  ...['0000-01-01', '2023-02-29', '1900-01-01T00:00:00+14:00'],
  ...['1e400', -1, 0.5, 2 ** 31, 1e308],
  ...[null, ['\0'], { constructor: null }, { toString: 1, valueOf: 1 }],
];
const anyJson = fc.jsonValue({ maxDepth: 2 });
const anyValue = fc.oneof(anyJson, fc.constantFrom(...AWKWARD_VALUES));

/** Cut short, or with one byte changed. */
const damaged = (whole: Buffer) =>
  fc
    .tuple(fc.nat(whole.length - 1), fc.option(fc.nat(255)))
    .map(([at, byte]) =>
      byte === null ? whole.subarray(0, at) : Buffer.from(whole).fill(byte, at, at + 1),
    );

const jsonRoutes = () =>
  routesOf(server).flatMap(({ method, path }) =>
    method === 'post' && !path.startsWith('/b/') ? [path] : [],
  );

function expectAnAnswer({ status, body }: Response) {
  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(body).toMatchObject({
    statusCode: status,
    code: expect.any(String),
    message: expect.stringMatching(/\w/),
  });
}

it('answers any value in any field of any request', async () => {
  const valid = {
    email: 'a@nowhere.example',
    code: '123456',
    refreshToken: 'a.b.c',
    changes: {},
    documentId: randomUUID(),
    kind: 'quote',
    atLeast: 1,
    receipt: 'x',
    text: '1 egg',
  };
  const faults = fc.dictionary(fc.constantFrom(...Object.keys(valid)), anyValue, { minKeys: 3 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...jsonRoutes()), faults, async (path, fields) =>
      expectAnAnswer(await phone.post(path, { ...valid, ...fields })),
    ),
    { numRuns: 200 },
  );
});

it('answers a body that is not a JSON object', async () => {
  const nested = '['.repeat(50_000) + ']'.repeat(50_000);
  const bodies = [
    '',
    '{',
    'null',
    '7',
    '[]',
    '[{}]',
    '{"__proto__":{"email":1}}',
    `{"email":${nested},"changes":{"orders":${nested}}}`,
  ];
  const types = [
    'application/json',
    'application/json; charset=x',
    'text/plain',
    'multipart/form-data',
  ];
  for (const path of jsonRoutes()) {
    const replies = bodies.flatMap(body =>
      types.map(type => phone.call('post', path).type(type).send(body)),
    );
    (await Promise.all(replies)).forEach(expectAnAnswer);
    expectAnAnswer(await phone.post(path, {}).set('Content-Encoding', 'gzip'));
  }
});

it('refuses a request with thousands of fields', async () => {
  const fields = Object.fromEntries(Array.from({ length: 15_000 }, (_, index) => [`f${index}`, 0]));
  const { body } = await phone.post('/auth/code', fields).expect(400);
  expect(body.message).toBe('Send at most 100 values.');
});

it('refuses a body past 256 kB on every route but a push', async () => {
  const body = { changes: {}, padding: 'x'.repeat(256 * 1024) };
  for (const path of jsonRoutes()) {
    await phone.post(`${path}?from=test`, body).expect(path === '/sync/push' ? 200 : 413);
  }
});

it('answers any address and any token', async () => {
  const piece = fc.oneof(
    fc.webSegment(),
    fc.constantFrom('%', '%00', '-1', '1e99', '1.5', '1&since=2', 'e30.e30.'),
  );
  await fc.assert(
    fc.asyncProperty(piece, async text => {
      const replies = [
        `/sync/pull?since=${text}`,
        `/sync/pull?epoch=${text}`,
        `/media/${text}`,
      ].map(path => phone.get(path));
      replies.push(server.http.get('/sync/pull').auth(text, { type: 'bearer' }));
      (await Promise.all(replies)).forEach(expectAnAnswer);
    }),
    { numRuns: 50 },
  );
});

it('stores or rejects, by name, a record with any value in any field', async () => {
  const { businessId } = phone.account;
  const values = [...AWKWARD_VALUES, ...fc.sample(anyJson, 8)];
  const { businesses, ...others } = everyKindOfRecord(businessId);
  for (const { table, record } of listChanges(others)) {
    const records = Object.keys(record).flatMap(field =>
      values.map(value => ({ ...record, id: randomUUID(), [field]: value })),
    );
    const sent = JSON.parse(JSON.stringify({ [table]: records }));
    const { accepted, rejected } = checkPush(sent, businessId);
    const { head } = await phone.pull(Number.MAX_SAFE_INTEGER);
    expect((await phone.push(sent)).rejected).toEqual(rejected);
    const byId = (changes: object) =>
      Object.fromEntries(listChanges(changes).map(change => [change.record.id, change]));
    expect(byId((await phone.pull(head)).changes)).toEqual(byId(accepted));
  }
});

it('answers an upload that is damaged anywhere', async () => {
  const formOf = (photo: Buffer) =>
    Buffer.concat([
      Buffer.from(`--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n${randomUUID()}\r\n`),
      Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
      photo,
      Buffer.from('\r\n--x--\r\n'),
    ]);
  const photos = fc.constantFrom(await aJpeg(), await aPicture().png().toBuffer());
  await fc.assert(
    fc.asyncProperty(photos.map(formOf).chain(damaged), async body =>
      expectAnAnswer(
        await phone.call('post', '/media').type('multipart/form-data; boundary=x').send(body),
      ),
    ),
    { numRuns: 50 },
  );
});

describe('the booking routes answer with a page', () => {
  let form: BookingForm;
  beforeAll(async () => {
    form = await BookingForm.open(server);
  });

  function expectAPage({ status, type, text }: Response) {
    expect(status).toBeLessThan(500);
    if (status !== 303)
      expect([type, text]).toEqual(['text/html', expect.stringContaining('<h2>')]);
  }

  it('at any address', async () => {
    const routes = routesOf(server).filter(({ path }) => path.startsWith('/b/'));
    expect(routes.length).toBeGreaterThanOrEqual(4);
    const slugs = [form.phone.account.bookingSlug, '', '%', '%00', "'", 'assets', 'a/b', '..%2Fme'];
    for (const { method, path } of routes) {
      for (const slug of slugs) {
        expectAPage(await server.http[method](path.replace(/^\/b\/[^/]+/, `/b/${slug}`)));
      }
    }
  });

  it('for any value in any field, however it is encoded', async () => {
    for (const name of Object.keys(ANSWERS)) {
      const replies = AWKWARD_VALUES.flatMap(value => [
        form.post().send({ ...ANSWERS, [name]: value }),
        ...(typeof value === 'string' ? [form.send({ [name]: value })] : []),
      ]);
      (await Promise.all(replies)).forEach(expectAPage);
    }
    for (const type of [
      'form',
      'json',
      'text',
      'multipart/form-data',
      'multipart/mixed; boundary=x',
    ]) {
      for (const body of ['', '%', 'name=a&name=b&contact[x]=1', 'a='.padEnd(2 ** 21, 'a')]) {
        expectAPage(await form.post().type(type).send(body));
      }
    }
  });

  it('whatever a push put in the business’s record', async () => {
    const own = await BookingForm.open(server);
    const business = (await own.phone.pullAll()).businesses![0]!;
    let edits = 1;
    for (const field of ['name', 'timeZone', 'phoneCountry']) {
      for (const value of ['', 'ZZ', '\u200D', '-23:59', 'Etc/GMT+12', 'x-99', '\0', 7]) {
        const updatedAt = new Date(++edits).toISOString();
        await own.phone.push({ businesses: [{ ...business, updatedAt, [field]: value }] });
        const answers = { name: updatedAt, contact: '07700 900123', eventDate: '2999-12-31' };
        expectAPage(await own.get());
        expectAPage(await own.send(answers));
        expectAPage(await own.send({ ...answers, eventDate: ANSWERS.eventDate }));
      }
    }
  });

  it('for a form that is damaged anywhere', async () => {
    const part = (name: string) => `--x\r\nContent-Disposition: form-data; name="${name}"`;
    const whole = Buffer.concat([
      ...Object.entries(ANSWERS).map(([name, text]) =>
        Buffer.from(`${part(name)}\r\n\r\n${text}\r\n`),
      ),
      Buffer.from(`${part('photos')}; filename="a"\r\n\r\n`),
      await aJpeg(),
      Buffer.from('\r\n--x--\r\n'),
    ]);
    await fc.assert(
      fc.asyncProperty(damaged(whole), async body =>
        expectAPage(await form.post().type('multipart/form-data; boundary=x').send(body)),
      ),
      { numRuns: 50 },
    );
  });
});
