import { MemoryServer } from '../test/support/memoryServer';
import { memoryVault } from '../dev/memoryVault';
import { RefusedError, SignedOutError, UnreachableError, VaultLockedError, type Api } from './api';
import { createHttpApi } from './httpApi';

const tokens = name => ({ accessToken: `access ${name}`, refreshToken: `refresh ${name}` });
const ok = body => Response.json(body);
const refusal = (statusCode, code) =>
  Response.json({ statusCode, code, message: code }, { status: statusCode });
const unauthorized = () => refusal(401, 'unauthorized');
const page = status =>
  new Response('<h1>Guest Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
const NUMBER = { number: 'Q-0001' };

const takeNumber = (api: Api) =>
  api.sync.takeNumber({ documentId: 'id', kind: 'quote', atLeast: 1 });

const CALLS: [string, (api: Api) => Promise<unknown>][] = [
  ['asking for a code', api => api.account.requestCode('ada@example.com')],
  ['checking a code', api => api.account.verifyCode('ada@example.com', '123456')],
  ['sending a receipt', api => api.account.submitReceipt('receipt')],
  ['deleting the account', api => api.account.deleteAccount()],
  ['a push', api => api.sync.push({ changes: {} })],
  ['a pull', api => api.sync.pull({ since: 0 })],
  ['taking a number', takeNumber],
  ['an upload', api => api.media.upload('photo', 'file')],
  ['a download', api => api.media.download('photo')],
  ['reading a recipe', api => api.recipeReader.read('2 eggs')],
];

/** A client whose requests wait until the test answers them. */
function openClient() {
  const vault = memoryVault(tokens('old'));
  const waiting = [];
  const fetch = (url, { headers, body, signal }) =>
    new Promise<Response>((answer, lose) =>
      waiting.push({ url, body, signal, token: headers.Authorization, answer, lose }),
    );
  const upload = async request => {
    const response = await fetch(request.url, request);
    return { status: response.status, body: await response.text() };
  };
  const requests = async () => {
    await jest.advanceTimersByTimeAsync(0);
    return waiting.splice(0);
  };
  const next = async (url = expect.any(String)) => {
    const made = await requests();
    expect(made).toMatchObject([{ url }]);
    return made[0];
  };
  const api = createHttpApi({ baseUrl: '', vault, files: { upload }, fetch });
  const signInAnother = async () => {
    const signedIn = api.account.verifyCode('bo@example.com', '123456');
    const { account, serverTime } = new MemoryServer(Date.now).connect();
    (await next('/auth/verify')).answer(ok({ ...tokens('hers'), account, serverTime }));
    await signedIn;
  };
  const start = (call = takeNumber) => call(api).catch(error => error);
  return { vault, start, requests, next, signInAnother };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('renewing the tokens', () => {
  test('requests that are refused together share one refresh', async () => {
    const { start, requests, next, vault } = openClient();
    const outcomes = Promise.all([start(), start(), start()]);
    (await requests()).forEach(({ answer }) => answer(unauthorized()));
    (await next('/auth/refresh')).answer(ok(tokens('new')));
    const retries = await requests();
    expect(retries.map(({ token }) => token)).toEqual(Array(3).fill('Bearer access new'));
    retries.forEach(({ answer }) => answer(ok(NUMBER)));
    expect(await outcomes).toEqual([NUMBER, NUMBER, NUMBER]);
    expect(await vault.read()).toEqual(tokens('new'));
  });

  test('a slow request uses the tokens that others renewed meanwhile', async () => {
    const { start, next, vault } = openClient();
    void start();
    const slow = await next();
    await vault.write(tokens('newest'));
    slow.answer(unauthorized());
    expect((await next('/documents/number')).token).toBe('Bearer access newest');
  });

  test.each([
    ['is lost', ({ lose }) => lose(new TypeError('Network request failed'))],
    ['is a 503', ({ answer }) => answer(refusal(503, 'unavailable'))],
    ['is a 429', ({ answer }) => answer(refusal(429, 'rate_limited'))],
    ['is a proxy’s 401 page', ({ answer }) => answer(page(401))],
    ['is a gateway’s 401 in JSON', ({ answer }) => answer(refusal(401, 'BASIC_AUTH_MISSING'))],
    ['is someone else’s 200', ({ answer }) => answer(ok({ captive: true }))],
  ])('when the answer %s, the baker stays signed in and it is tried again', async (_, fail) => {
    const { start, next } = openClient();
    const outcome = start();
    (await next()).answer(unauthorized());
    fail(await next('/auth/refresh'));
    expect(await outcome).toBeInstanceOf(Error);
    expect(await outcome).not.toBeInstanceOf(SignedOutError);

    void start();
    (await next()).answer(unauthorized());
    expect((await next('/auth/refresh')).body).toContain('refresh old');
  });

  test('the server’s own refusal signs the baker out', async () => {
    const { start, next } = openClient();
    const outcome = start();
    (await next()).answer(unauthorized());
    (await next('/auth/refresh')).answer(unauthorized());
    expect(await outcome).toBeInstanceOf(SignedOutError);
  });

  test('tokens that arrive after their request gave up are still kept', async () => {
    const { start, next, requests, vault } = openClient();
    const outcome = start();
    (await next()).answer(unauthorized());
    const refresh = await next('/auth/refresh');
    await jest.advanceTimersByTimeAsync(3_000);
    expect(await outcome).toBeInstanceOf(UnreachableError);
    refresh.answer(ok(tokens('new')));
    await requests();
    expect(await vault.read()).toEqual(tokens('new'));
  });
});

describe('another account signs in', () => {
  test('and a request of the last one is never sent again with her tokens', async () => {
    const { start, next, requests, signInAnother } = openClient();
    const outcome = start();
    const earlier = await next();
    await signInAnother();
    earlier.answer(unauthorized());
    expect(await requests()).toEqual([]);
    expect(await outcome).toBeInstanceOf(UnreachableError);
  });

  test.each([
    ['granted', () => ok(tokens('new'))],
    ['refused', unauthorized],
  ])('and a refresh of the last one, %s, leaves her signed in', async (_, answer) => {
    const { start, next, vault, signInAnother } = openClient();
    const outcome = start();
    (await next()).answer(unauthorized());
    const refresh = await next('/auth/refresh');
    await signInAnother();
    refresh.answer(answer());
    expect(await outcome).toBeInstanceOf(UnreachableError);
    expect(await vault.read()).toEqual(tokens('hers'));
  });
});

test.each(CALLS)('%s takes no other party’s answer for the server’s', async (_, call) => {
  for (const answer of [
    page(200),
    ok({}),
    page(401),
    page(410),
    page(502),
    Response.json(null, { status: 410 }),
  ]) {
    const { start, next, vault } = openClient();
    const outcome = start(call);
    (await next()).answer(answer);
    expect(await outcome).toBeInstanceOf(UnreachableError);
    expect(await vault.read()).toEqual(tokens('old'));
  }
});

test.each([
  ['the server’s 410', () => refusal(410, 'account_deleted'), 'account_deleted'],
  ['a proxy’s 413', () => page(413), 'too_large'],
])('%s is a refusal', async (_, answer, code) => {
  const { start, next } = openClient();
  const outcome = start();
  (await next()).answer(answer());
  expect(await outcome).toBeInstanceOf(RefusedError);
  expect((await outcome).reply.code).toBe(code);
});

test.each([
  ['taking a number', 3, takeNumber],
  ['reading a recipe', 20, api => api.recipeReader.read('2 eggs')],
  ['a pull', 120, api => api.sync.pull({ since: 0 })],
])('%s gives up after %i seconds, even halfway through the answer', async (_, seconds, call) => {
  const { start, next } = openClient();
  const outcome = start(call);
  const { signal, answer } = await next();
  answer(new Response(new ReadableStream()));
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toBeInstanceOf(UnreachableError);
});

test('a locked keychain sends nothing, and works again once it opens', async () => {
  const { start, requests, next, vault } = openClient();
  jest.spyOn(vault, 'read').mockRejectedValueOnce(new Error('User interaction is not allowed'));
  expect(await start()).toBeInstanceOf(VaultLockedError);
  expect(await requests()).toEqual([]);
  void start();
  expect((await next()).token).toBe('Bearer access old');
});

test('signing out works offline', async () => {
  const { start, next, vault } = openClient();
  const outcome = start(api => api.account.signOut());
  (await next('/auth/sign-out')).lose(new TypeError('Network request failed'));
  expect(await outcome).toBeUndefined();
  expect(await vault.read()).toBeNull();
  expect(await start()).toBeInstanceOf(SignedOutError);
});
