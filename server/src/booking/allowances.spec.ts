import { HOUR_MS } from '../../../shared/time/days';
import { BookingForm } from '../../test/bookings';
import { useServer } from '../../test/harness';
import { STANDARD_RATE_LIMITS } from '../rate-limit/rate-limits';

const server = useServer({
  environment: { TRUST_PROXY: '1' },
  rateLimits: {
    bookingAttempts: { limit: 12, windowMs: HOUR_MS },
    bookingsPerVisitor: { limit: 2, windowMs: HOUR_MS },
    bookingsPerBusiness: { limit: 3, windowMs: HOUR_MS },
  },
});

const book = (form: BookingForm, address: string, name: string) =>
  form.send({ name }).set('X-Forwarded-For', address);

it('counts no mistake, repeat or refusal against the visitor or the business', async () => {
  const form = await BookingForm.open(server);
  for (const name of ['', '', '']) await book(form, '192.0.2.1', name).expect(400);
  await book(form, '192.0.2.1', 'Ann').expect(303);
  await Promise.all([1, 2, 3].map(() => book(form, '192.0.2.1', 'Bea').expect(303)));
  for (const name of ['Cat', 'Dee']) {
    const { text } = await book(form, '192.0.2.1', name).expect(429, /Try again in \d+ minutes/);
    expect(text).toContain(`value="${name}"`);
  }

  await book(form, '192.0.2.2', 'Eve').expect(303);
  await book(form, '192.0.2.2', 'Flo').expect(429);
  expect(await form.orders()).toHaveLength(3);
  await book(await BookingForm.open(server), '192.0.2.2', 'Flo').expect(303);
});

it('takes a household’s IPv6 addresses as one visitor', async () => {
  const form = await BookingForm.open(server);
  await book(form, '2001:db8:1:1::1', 'Ann').expect(303);
  await book(form, '2001:db8:1:2::1', 'Bea').expect(303);
  await book(form, '2001:db8:1:3::1', 'Cat').expect(429);
});

it('stops a flood of attempts with a page, and still shows the form', async () => {
  const form = await BookingForm.open(server);
  for (let tries = 0; tries < 12; tries++) await book(form, '192.0.2.3', '').expect(400);
  await book(form, '192.0.2.3', 'Ann')
    .expect(429, /The kitchen is a little busy/)
    .expect('Retry-After', /\d+/);
  await form.get().set('X-Forwarded-For', '192.0.2.3').expect(200);
});

it.each([
  ['bookingsPerBusiness', 'bookingsPerVisitor'],
  ['codesPerEmail', 'codesPerVisitor'],
  ['guessesPerEmail', 'guessesPerVisitor'],
] as const)('%s outlasts %s, even across two of the visitor’s windows', (shared, own) => {
  const [whole, visitor] = [STANDARD_RATE_LIMITS[shared], STANDARD_RATE_LIMITS[own]];
  const windows = Math.ceil(whole.windowMs / visitor.windowMs) + 1;
  expect(whole.limit).toBeGreaterThan(visitor.limit * windows);
});
