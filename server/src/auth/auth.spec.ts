import { DAY_MS } from '../../../shared/time/days';
import { useServer } from '../../test/harness';
import { newEmail, type Phone, signIn } from '../../test/phone';
import { STANDARD_RATE_LIMITS } from '../rate-limit/rate-limits';
import { firstFreeLetter } from './device-letter';

const { codesPerVisitor, codesPerEmail, guessesPerVisitor, guessesPerEmail } = STANDARD_RATE_LIMITS;
const server = useServer({
  environment: { TRUST_PROXY: '1' },
  rateLimits: { codesPerVisitor, codesPerEmail, guessesPerVisitor, guessesPerEmail },
});

const HOME = '127.0.0.1';
const stranger = (index: number) => `192.0.2.${index}`;
const ask = (email: string, from = HOME) =>
  server.http.post('/auth/code').set('X-Forwarded-For', from).send({ email });
const verify = (email: string, code: string, from = HOME) =>
  server.http.post('/auth/verify').set('X-Forwarded-For', from).send({ email, code });
const refresh = (refreshToken: string) => server.http.post('/auth/refresh').send({ refreshToken });
const times = <Result>(count: number, act: (index: number) => PromiseLike<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

async function newCode(email = newEmail(), from = HOME) {
  await ask(email, from).expect(204);
  const code = server.mailbox.latestCode(email);
  const wrong = (offset: number) => String((Number(code) + offset + 1) % 1e6).padStart(6, '0');
  const guess = (count: number) => times(count, index => verify(email, wrong(index), from));
  return { email, code, guess };
}

describe('signing in', () => {
  it('mails six digits, as text and as HTML', async () => {
    const { email, code } = await newCode();
    expect(server.mailbox.to(email)).toMatchObject([
      {
        from: { name: 'Crumbcoat', address: 'hello@crumbcoat.example' },
        subject: `${code} is your Crumbcoat code`,
        text: expect.stringContaining('10 minutes'),
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  it('opens an account with a seven-day trial and a business waiting to be set up', async () => {
    const phone = await signIn(server);
    const { account, serverTime, changes } = await phone.pull();
    expect(account).toEqual(phone.account);
    expect(account).toMatchObject({
      subscriptionStatus: 'trial',
      bookingUrl: `https://crumbcoat.example/b/${account.bookingSlug}`,
    });
    expect((Date.parse(account.trialEndsAt) - Date.parse(serverTime)) / DAY_MS).toBeCloseTo(7);
    expect(changes.businesses).toMatchObject([
      { id: account.businessId, name: '', updatedAt: '1970-01-01T00:00:00.000Z' },
    ]);
  });

  it('ignores case and spaces, and gives no second trial', async () => {
    const { account } = await signIn(server, 'wren@example.com');
    await ask(' Wren@Example.COM ').expect(204);
    const typed = server.mailbox.latestCode(account.email).replace(/^.../, ' $& ');
    const { body } = await verify('WREN@example.com', typed).expect(200);
    expect(body.account).toEqual({ ...account, deviceLetter: 'B' });
  });

  it.each([
    'wren',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
    'wren@nowhere.example',
  ])('refuses the address %j', async email => {
    expect((await ask(email).expect(400)).body.message).toMatch(/address/);
  });

  it('stores neither codes nor tokens, nor the address of someone who never signs in', async () => {
    const { tokens } = await signIn(server);
    const { email, code } = await newCode();
    const rows = await server.everyRow();
    expect(rows.sign_in_codes!.join()).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(email);
    expect(JSON.stringify(rows)).not.toContain(tokens.refreshToken.split('.').at(-1));
  });
});

describe('a code', () => {
  it('works once, even when tried twice at the same moment', async () => {
    const { email, code } = await newCode();
    const replies = await times(3, () => verify(email, code));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401, 401]);
  });

  it('lasts ten minutes', async () => {
    const { email, code } = await newCode();
    await server.sql(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
    expect((await verify(email, code).expect(401)).body.code).toBe('invalid_code');
  });

  it('works only for its own address', async () => {
    const [mine, theirs] = await times(2, () => newCode());
    await verify(theirs!.email, mine!.code).expect(401);
  });

  it.each([
    [4, 200],
    [5, 401],
    [60, 401],
  ])('after %i wrong guesses in parallel, answers %i', async (guesses, status) => {
    const { email, code, guess } = await newCode();
    await guess(guesses);
    await verify(email, code).expect(status);
    await signIn(server, email);
  });

  it('cannot be guessed by asking for new ones, from however many places', async () => {
    const email = newEmail();
    for (let guessed = 0; guessed < guessesPerEmail.limit; guessed += 5) {
      await (await newCode(email, stranger(guessed))).guess(5);
    }
    const { body } = await verify(email, (await newCode(email)).code).expect(429);
    expect(body.message).toBe('Too many tries. Try again in 24 hours.');

    await server.sql('UPDATE rate_counters SET resets_at = now()');
    await signIn(server, email);
  });

  it('still signs the baker in while a stranger uses up their own guesses and codes', async () => {
    const [email, from] = [newEmail(), stranger(1)];
    for (let guessed = 0; guessed < guessesPerVisitor.limit; guessed += 5) {
      await (await newCode(email, from)).guess(5);
    }
    await times(codesPerVisitor.limit, () => ask(email, from));
    expect(server.mailbox.to(email)).toHaveLength(codesPerVisitor.limit);

    const { code } = await newCode(email);
    await ask(email, from).expect(429);
    await times(6, () => verify(email, code, from).expect(429));
    await verify(email, code).expect(200);
  });

  it('cannot flood an inbox', async () => {
    const email = newEmail();
    await times(codesPerEmail.limit + 5, index => ask(email, stranger(index)));
    expect(server.mailbox.to(email)).toHaveLength(codesPerEmail.limit);
  });
});

describe('tokens', () => {
  it('rotate, and an old one stops working once its successor has been used', async () => {
    const phone = await server.signIn();
    const first = phone.tokens.refreshToken;
    await phone.refresh();
    await phone.refresh();
    await refresh(first).expect(401);
    await phone.post('/auth/sign-out', { refreshToken: first }).expect(204);
    await phone.refresh();
    await phone.pull();
  });

  it('survive lost replies, whichever of them arrives', async () => {
    const { tokens } = await server.signIn();
    const [earliest] = await times(3, () => refresh(tokens.refreshToken).expect(200));
    await refresh(tokens.refreshToken).expect(200);
    await refresh(earliest!.body.refreshToken).expect(200);
  });

  it('stop working at sign-out, on that device only', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.account.email);
    await phone.post('/auth/sign-out', phone.tokens).expect(204);
    await phone.get('/sync/pull').expect(401);
    await refresh(phone.tokens.refreshToken).expect(401);
    await tablet.pull();
  });

  it('cannot be renewed with an access token', async () => {
    await refresh((await server.signIn()).tokens.accessToken).expect(401);
  });
});

describe('devices', () => {
  const seesAnother = async (device: Phone) => (await device.pull()).account.otherDeviceInUse;

  it('count another as in use if it has synced since this one signed in, and within 30 days', async () => {
    const phone = await server.signIn();
    expect(await seesAnother(phone)).toBe(false);
    const tablet = await server.signIn(phone.account.email);
    expect(await seesAnother(tablet)).toBe(false);
    expect(await seesAnother(phone)).toBe(true);
    expect(await seesAnother(tablet)).toBe(true);

    await server.sql(`UPDATE devices SET signed_in_at = signed_in_at - interval '31 days',
      last_synced_at = last_synced_at - interval '31 days'`);
    expect(await seesAnother(phone)).toBe(false);
    expect(await seesAnother(tablet)).toBe(true);

    await phone.post('/auth/sign-out', phone.tokens).expect(204);
    expect(await seesAnother(tablet)).toBe(false);
  });

  it('never get the letter of one that signed out', async () => {
    const phone = await server.signIn();
    await phone.post('/auth/sign-out', phone.tokens).expect(204);
    expect((await server.signIn(phone.account.email)).account.deviceLetter).toBe('B');
  });

  it('go on from Z to AA', () => {
    const taken = new Set<string>();
    while (taken.size < 28) taken.add(firstFreeLetter(taken));
    expect([...taken].slice(24)).toEqual(['Y', 'Z', 'AA', 'AB']);
  });
});
