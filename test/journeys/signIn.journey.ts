import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { codeSentTo, freshEmail } from './support/stack';

const UNREACHABLE = /Check your connection and try again/;

async function askForCode(phone: Phone, email: string) {
  await phone.fill('Email', email);
  await phone.tap('Email me a code');
  await expect(phone.text('Check your email')).toBeVisible();
}

test('a new baker signs in past a mistyped email and a wrong code', async ({ phones }) => {
  const email = freshEmail();
  const phone = await phones.open({ viewport: { width: 320, height: 568 } });

  await phone.fill('Email', 'wren@example');
  await phone.tap('Email me a code');
  await expect(phone.role('alert')).toContainText('Enter an email address');
  await phone.expectSoundScreen();

  await askForCode(phone, ` ${email.toUpperCase()} `);
  const first = await codeSentTo(email);
  await phone.fill('Sign-in code', first === '000000' ? '111111' : '000000');
  await expect(phone.role('alert')).toContainText('wrong or has expired');
  await phone.expectSoundScreen();

  await phone.tap('Send a new code');
  const second = await codeSentTo(email);
  await phone.fill('Sign-in code', ` ${second.slice(0, 3)} ${second.slice(3)} `);
  await expect(phone.role('heading', 'Business setup')).toBeVisible();

  await phone.tap('Sign out');
  await phone.dialog.tap('Sign out');
  await expect(phone.control('Email me a code')).toBeVisible();
});

test('each step of signing in can be retried when the server is out of reach', async ({
  baker,
  phones,
}) => {
  const { email } = baker.account;
  const phone = await phones.open({ switches: { offline: true } });

  await phone.fill('Email', email);
  await phone.tap('Email me a code');
  await expect(phone.role('alert')).toContainText(UNREACHABLE);
  await phone.set({ offline: false });
  await askForCode(phone, email);

  await phone.set({ offline: true });
  await phone.fill('Sign-in code', await codeSentTo(email));
  await expect(phone.role('alert')).toContainText(UNREACHABLE);
  await phone.set({ offline: false });

  await phone.page.route('**/sync/pull*', route => route.abort());
  await phone.tap('Sign in');
  await expect(phone.role('heading', 'Getting your bakery ready')).toBeVisible();
  await expect(phone.role('alert')).toContainText(UNREACHABLE);
  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.tap('Try again')]);

  await phone.page.unrouteAll();
  await phone.set({});
  await phone.tap('Business');
  await expect(phone.control('Rye & Rose')).toBeVisible();
});
