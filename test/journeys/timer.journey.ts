import { HOUR_MS, MINUTE_MS, toInstant } from '../../shared/time/days';
import { aCustomer, anOrder, aTimeSession } from '../support/records';
import { momentIn } from './support/days';
import { expect, test } from './support/fixtures';

const priya = aCustomer();
const confirmed = { customerId: priya.id, status: 'confirmed' } as const;
const lemon = anOrder({ ...confirmed, dueAt: momentIn(3), estHours: '2', price: '80' });
const carrot = anOrder({ ...confirmed, dueAt: momentIn(4), title: 'Carrot cake' });
const bakery = { customers: [priya], orders: [lemon, carrot] };

const bakingFor = (milliseconds: number) => ({
  ...bakery,
  timeSessions: [
    aTimeSession({ orderId: lemon.id, startedAt: toInstant(Date.now() - milliseconds) }),
  ],
});

test('acceptance 6: a timer runs on offline with the app closed, and syncs later', async ({
  baker,
}) => {
  await baker.seed(bakery);
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await phone.tap(/^Lemon drizzle/);
  await phone.tap('Start timer');
  await phone.dialog.tap('Bake');
  await expect(phone.text('Baking')).toBeVisible();

  await phone.closeApp();
  await phone.advanceClock(10 * MINUTE_MS);
  await phone.openApp();
  await expect(phone.role('timer', /^0:1[01]:/)).toBeVisible();
  await phone.tap('Stop timer');
  await expect(phone.text(/^1[01] min of baking saved$/)).toBeVisible();
  expect(await baker.onServer('timeSessions')).toEqual([]);

  await phone.set({ offline: false });
  await baker.expectOnServer('timeSessions').toMatchObject([{ orderId: lemon.id, type: 'bake' }]);
  const [session] = await baker.onServer('timeSessions');
  expect([10, 11]).toContain(session?.minutes);
});

test('the clock pauses and resumes, and starting another offers to stop the first', async ({
  baker,
}) => {
  await baker.seed(bakingFor(20 * MINUTE_MS));
  const phone = await baker.openPhone({ viewport: { width: 320, height: 640 } });
  await phone.tap(/Baking · Lemon drizzle/);
  await phone.set({ offline: true });
  await phone.tap('Pause');
  await expect(phone.text('Paused')).toBeVisible();
  const pausedAt = (await phone.role('timer').getAttribute('aria-label'))!;
  await phone.advanceClock(HOUR_MS);
  await phone.tap('Resume');
  await expect(phone.role('timer')).not.toHaveAccessibleName(pausedAt);
  await expect(phone.role('timer')).toHaveAccessibleName(/^2\d:\d\d$/);

  await phone.tap('Order: Lemon drizzle');
  await phone.dialog.tap(/Carrot cake/);
  await phone.tap('Stop it and start baking');
  await expect(phone.control('Order: Carrot cake')).toBeVisible();
  await expect(phone.control(/^Lemon drizzle Baking .* 2\d min$/)).toBeVisible();

  await phone.tap('Stop');
  await phone.tap('Discard it');
  await expect(phone.control('Start')).toBeVisible();
  await expect(phone.control(/^Carrot cake Baking/)).toBeHidden();
});

test('a timer left on overnight asks first, and can be corrected', async ({ baker }) => {
  await baker.seed(bakingFor(17 * HOUR_MS));
  const phone = await baker.openPhone();
  await phone.tap('Stop timer');
  await expect(phone.text(/^Did you work 17 h/)).toBeVisible();
  await phone.tap('Correct the time');
  await phone.fill('Time spent', '1h 15');
  await phone.tap('Save time');
  await baker.expectOnServer('timeSessions').toMatchObject([{ minutes: 75, confirmed: false }]);
});

test('time added, edited and deleted by hand changes the order’s labour', async ({ baker }) => {
  await baker.seed(bakery);
  const phone = await baker.openPhone();
  await phone.tap(/^Lemon drizzle/);
  await phone.tap('Add time');
  await phone.fill('Time spent', '3');
  await phone.tap('Save time');
  await expect(phone.text('Hours or minutes? Enter 3 h or 3 min')).toBeVisible();
  await phone.expectSoundScreen();
  await phone.fill('Time spent', '1:30');
  await phone.tap('Save time');
  await expect(phone.text('1 h 30 min of 2 h estimated')).toBeVisible();
  await expect(phone.text('Labour is £22.50, on the time tracked.')).toBeVisible();

  await phone.tap('Baking');
  await phone.fill('Time spent', '17 h');
  await phone.tap('Save time');
  await phone.tap('Yes, save it all');
  await expect(phone.text('15 h over')).toBeVisible();

  await phone.tap('Baking');
  await phone.dialog.tap('Delete');
  await expect(phone.text('Labour is £30.00, on your estimate.')).toBeVisible();
});
