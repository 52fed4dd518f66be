import { DAY_MS } from '../../shared/time/days';
import { expect, test } from './support/fixtures';
import { seedEnquiry } from './support/orders';
import { openSettings, openTheOrder, saveDeposit } from './support/steps';

const PROMPT = 'Your free trial has ended';

test('acceptance 12: after the trial, a new order opens the upgrade prompt and data stays readable', async ({
  baker,
}) => {
  await seedEnquiry(baker);
  await baker.updateBusiness({ bankDetails: 'Account 12345678' });
  await baker.endTrialIn(-1);
  const phone = await baker.openPhone();

  await phone.tap('Orders');
  await phone.control('New order').first().click();
  await expect(phone.role('heading', PROMPT)).toBeVisible();
  await phone.expectSoundScreen();
  await phone.tap('Back');

  await openTheOrder(phone);
  await expect(phone.role('heading', 'Lemon drizzle')).toBeVisible();
  await phone.tap(/^Price £60.00/);
  await expect(phone.dialog.text('Cost to you')).toBeVisible();
  await expect(phone.role('textbox')).toHaveCount(0);
  await phone.dialog.tap('Close');
  await phone.tap('Back');

  await openSettings(phone, 'Payment details');
  await expect(phone.text('Account 12345678')).toBeVisible();
  await expect(phone.role('textbox')).toHaveCount(0);
});

test('a trial ends offline, and upgrading past every setback sends what was waiting', async ({
  baker,
}) => {
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await saveDeposit(phone, '25');
  await phone.tap('Your plan');
  await expect(phone.text('7 days left in your trial')).toBeVisible();

  await baker.endTrialIn(-1);
  await phone.advanceClock(8 * DAY_MS);
  await expect(phone.text('1 change will sync once you upgrade')).toBeVisible();
  await expect(phone.control('Upgrade')).toBeDisabled();

  await phone.sync(() => phone.set({ offline: false, billing: 'cancels' }));
  await phone.tap('Upgrade');
  await expect(phone.text('Nothing was charged')).toBeVisible();
  await phone.tap('Restore purchase');
  await expect(phone.text('No purchase to restore')).toBeVisible();
  await phone.set({ billing: 'fails' });
  await phone.tap('Upgrade');
  await expect(phone.role('alert')).toContainText('That didn’t go through');

  await phone.set({ billing: 'buys' });
  await phone.page.route('**/me/subscription', route => route.abort(), { times: 1 });
  await phone.tap('Upgrade');
  await expect(phone.text('Paid, but not unlocked yet')).toBeVisible();
  expect(await baker.onServer('businesses')).toMatchObject([{ depositPct: '50' }]);

  await phone.tap('Finish upgrading');
  await expect(phone.text('You’re subscribed')).toBeVisible();
  await baker.expectOnServer('businesses').toMatchObject([{ depositPct: '25' }]);
});

test('a purchase cut short by the app closing is finished, not sold again', async ({ baker }) => {
  await baker.endTrialIn(-1);
  const phone = await baker.openPhone();
  await phone.page.route('**/me/subscription', route => route.abort(), { times: 1 });
  await phone.tap(PROMPT);
  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.tap('Upgrade')]);

  await phone.openApp();
  await phone.tap(PROMPT);
  await expect(phone.text('You have already subscribed')).toBeVisible();
  await expect(phone.control('Upgrade')).toBeHidden();
  await phone.tap('Finish upgrading');
  await phone.tap('Back to baking');
  await phone.control('New order').first().click();
  await expect(phone.control('Save order')).toBeVisible();
});

test('a build with no billing says so, and offers nothing to buy', async ({ baker }) => {
  const phone = await baker.openPhone({ switches: { billing: 'none' } });
  await openSettings(phone, 'Your plan');
  await expect(phone.text('Upgrading isn’t available in this version')).toBeVisible();
  await expect(phone.control('Upgrade')).toBeHidden();
});
