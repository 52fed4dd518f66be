import { DEMO_EMAIL } from '../../dev/demo/login';
import { aCustomer } from '../support/records';
import { expect, test } from './support/fixtures';
import { appUrl } from './support/stack';

test('a wide window opens the demo bakery in a phone-sized frame', async ({ phones }) => {
  const desk = await phones.open({ viewport: { width: 1280, height: 900 } });
  await desk.sync(() => desk.tap('Open the demo bakery'));

  const { account } = await desk.state();
  expect(account).toMatchObject({ email: DEMO_EMAIL, subscriptionStatus: 'active' });
  await expect(desk.control('Booking form')).toHaveAttribute('href', account!.bookingUrl);
  const app = desk.page.frameLocator('iframe').locator('body');
  expect(await app.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([390, 844]);
});

test('the trial switch expires the account on the server, and puts it back', async ({ baker }) => {
  const phone = await baker.openPhone({ switches: { handleHidden: false } });
  await phone.tap('Developer panel');
  await phone.sync(() => phone.tap('Trial expired'));
  await expect(baker.seed({ customers: [aCustomer()] })).rejects.toMatchObject({
    reply: { code: 'trial_expired' },
  });

  await phone.sync(() => phone.openApp());
  await phone.tap('Developer panel');
  await expect(phone.control('Trial expired')).toBeChecked();
  await phone.sync(() => phone.tap('Trial expired'));
  await phone.expectState('account').toEqual(baker.account);
  await baker.seed({ customers: [aCustomer({ name: 'Tom Okafor' })] });
  await baker.expectOnServer('customers').toMatchObject([{ name: 'Tom Okafor' }]);
});

test('the offline switch outlives a restart and lets no request out', async ({ baker }) => {
  const phone = await baker.openPhone({ switches: { handleHidden: false } });
  await phone.set({ offline: true });
  await phone.closeApp();
  const requests: string[] = [];
  phone.page.on(
    'request',
    request => request.url().startsWith(appUrl('/api/')) && requests.push(request.url()),
  );

  await phone.openApp();
  await phone.tap('Developer panel');
  await expect(phone.dialog.control('Offline')).toBeChecked();
  await phone.expectSoundScreen();
  expect(requests).toEqual([]);

  await phone.sync(() => phone.dialog.tap('Offline'));
  expect(requests).not.toEqual([]);
});

test('a second tab takes the app over from the first', async ({ phones }) => {
  const phone = await phones.open();
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(appUrl());
  await expect(phone.text('Open in another tab')).toBeVisible();
});
