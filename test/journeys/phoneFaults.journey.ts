import { aCustomer } from '../support/records';
import { Baker } from './support/Baker';
import { expect, test } from './support/fixtures';
import { freshEmail } from './support/stack';
import { openSettings, saveDeposit, signIn } from './support/steps';

test('signing out warns of unsent changes, which wait for their own account', async ({
  baker,
  phones,
}) => {
  const other = await Baker.signIn(freshEmail(), phones);
  await other.updateBusiness({ name: 'Other Oven' });
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await saveDeposit(phone, '25');
  await expect(phone.text(/^25% deposit/)).toBeVisible();
  await phone.openApp();
  await openSettings(phone, 'Sign out');
  await expect(phone.dialog.text(/1 change still to sync/)).toBeVisible();
  await phone.dialog.tap('Sign out');
  await expect(phone.control('Email me a code')).toBeVisible();
  await phone.set({ offline: false });

  await signIn(phone, other.account.email);
  await openSettings(phone);
  await expect(phone.text(/^50% deposit/)).toBeVisible();
  await phone.tap('Sign out');
  await phone.dialog.tap('Sign out');

  await signIn(phone, baker.account.email);
  await baker.expectOnServer('businesses').toMatchObject([{ depositPct: '25' }]);
  expect(await other.onServer('businesses')).toMatchObject([{ depositPct: '50' }]);
});

test('a forced sign-out says why, and loses nothing', async ({ baker }) => {
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await saveDeposit(phone, '25');
  await expect(phone.text(/^25% deposit/)).toBeVisible();
  const json = { statusCode: 401, code: 'unauthorized', message: 'Sign in again.' };
  await phone.page.route(/\/(sync\/(push|pull)|auth\/refresh)($|\?)/, route =>
    route.fulfill({ status: 401, json }),
  );
  await phone.set({ offline: false });
  await expect(phone.text('Please sign in again')).toBeVisible();

  await phone.page.unrouteAll();
  await signIn(phone, baker.account.email);
  await baker.expectOnServer('businesses').toMatchObject([{ depositPct: '25' }]);
});

test('a full disk refuses a save, keeps the form, and says what to do', async ({ baker }) => {
  const phone = await baker.openPhone();
  await phone.tap('Business');
  await phone.set({ diskFull: true });
  await phone.tap('Phone storage is full');
  await expect(phone.role('heading', 'This phone is out of space')).toBeVisible();
  await phone.tap('Back');

  await saveDeposit(phone, '25');
  await expect(phone.text(/^Not saved: this phone is out of space/)).toBeVisible();
  await phone.set({ diskFull: false });
  await phone.tap('Save changes');
  await baker.expectOnServer('businesses').toMatchObject([{ depositPct: '25' }]);
  await expect(phone.text('Everything is synced')).toBeVisible();
});

test('a locked keychain holds changes back without signing the baker out', async ({ baker }) => {
  const phone = await baker.openPhone();
  await phone.tap('Business');
  await phone.set({ keychainLocked: true });
  await phone.openApp();
  await saveDeposit(phone, '25');
  await phone.tap('Sync status');
  await expect(phone.role('heading', 'Unlock your phone to sync')).toBeVisible();
  await expect(phone.text('1 change')).toBeVisible();
  await expect(phone.text('Rye & Rose')).toBeVisible();

  await phone.set({ keychainLocked: false });
  await expect(phone.role('heading', 'Everything is synced')).toBeVisible();
  expect(await baker.onServer('businesses')).toMatchObject([{ depositPct: '25' }]);
});

test('a record that the server rejects is named, and opens in its editor', async ({ baker }) => {
  const priya = aCustomer();
  await baker.seed({ customers: [priya] });
  const phone = await baker.openPhone();
  // The phone checks what the server does, so only a stricter server would reject a record.
  await phone.page.route(
    '**/sync/push',
    async route => {
      const response = await route.fetch({ postData: { changes: {} } });
      const rejected = [{ table: 'customers', id: priya.id, reason: 'name: Too long' }];
      await route.fulfill({ json: { ...(await response.json()), rejected } });
    },
    { times: 1 },
  );
  for (const control of ['Business', 'Customers', /Priya/, 'Edit']) await phone.tap(control);
  await phone.fill('Name', 'Priya Raman-Okafor');
  await phone.tap(/^Save/);
  await expect(phone.control('Edit')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('1 change couldn’t sync');
  await phone.expectSoundScreen();
  await phone.tap(/Priya Raman-Okafor.*Customer, name: Too long/);
  await phone.dialog.tap('Open and fix');
  await phone.fill('Name', 'Priya Okafor');
  await phone.tap(/^Save/);
  await expect(phone.role('heading', 'Everything is synced')).toBeVisible();
  expect(await baker.onServer('customers')).toMatchObject([{ name: 'Priya Okafor' }]);
});
