import sharp from 'sharp';
import { Baker } from './support/Baker';
import { expect, test } from './support/fixtures';
import { freshEmail } from './support/stack';

const widePhoto = () =>
  sharp({ create: { width: 1200, height: 600, channels: 3, background: '#7B2D5B' } })
    .jpeg()
    .toBuffer();

test('Business Setup saves every field as the baker typed it', async ({ phones }) => {
  const baker = await Baker.signIn(freshEmail(), phones);
  const phone = await baker.openPhone({ colorScheme: 'dark' });
  const logoSize = () =>
    phone.page
      .getByAltText('Your logo')
      .last()
      .evaluate((logo: HTMLImageElement) => [logo.naturalWidth, logo.naturalHeight]);

  await phone.tap('Continue');
  await expect(phone.role('alert')).toHaveText('Enter a name');
  await phone.fill('Business name', ' Wren & Whisk ');
  await phone.pickPhotos('Pick without cropping', await widePhoto());
  await expect.poll(logoSize).toEqual([512, 256]);
  await phone.pickPhotos('Change logo', await widePhoto());
  await expect.poll(logoSize).toEqual([512, 512]);
  await phone.tap('Continue');

  await phone.tap('Currency: British Pound');
  await phone.dialog.fill('Search', 'naira');
  await phone.dialog.tap(/^Nigerian Naira/);
  await phone.fill('Hourly rate', '1,500');
  await expect(phone.text('Read as 1500')).toBeVisible();
  await phone.fill('Default margin', '95');
  await phone.tap('Continue');
  await expect(phone.role('alert')).toHaveText('Enter 0 to 90%');
  await phone.fill('Default margin', '35%');

  await phone.tap('Back');
  await phone.fill('Address', '4 Orchard Row, Bath');
  await phone.tap('Continue');
  await expect(phone.field('Hourly rate')).toHaveValue('1,500');
  await phone.tap('Continue');

  await phone.fill('Bank details', 'Wren & Whisk\n12-34-56');
  await phone.fill('Payment link', 'https://pay.example/wren');
  await phone.fill('PayPal link', 'paypal.me/wren');
  await phone.tap('Continue');
  await phone.tap('Start from suggested wording');
  await phone.tap('Finish setup');

  await phone.tap('Business');
  await expect(phone.text('Free trial · 7 days left')).toBeVisible();
  await baker.expectOnServer('businesses').toMatchObject([
    {
      name: 'Wren & Whisk',
      logoUrl: expect.stringMatching(/^\/media\//),
      address: '4 Orchard Row, Bath',
      phoneCountry: 'GB',
      currency: 'NGN',
      hourlyRate: '1500',
      defaultMarginPct: '35',
      bankDetails: 'Wren & Whisk\n12-34-56',
      paymentLink: 'https://pay.example/wren',
      paypalLink: 'https://paypal.me/wren',
      terms: expect.stringContaining('deposit'),
    },
  ]);
});

test('a name and a rate are enough, outlive a restart offline, and sync on reconnect', async ({
  phones,
}) => {
  const baker = await Baker.signIn(freshEmail(), phones);
  const phone = await baker.openPhone({ locale: 'de-DE', switches: { photosDenied: true } });

  await expect(phone.control('Open settings')).toBeVisible();
  await expect(phone.control('Choose a logo')).toBeHidden();
  await phone.set({ photosDenied: false, offline: true });
  await expect(phone.control('Choose a logo')).toBeVisible();

  await phone.fill('Business name', 'Süße Stunde');
  await phone.tap('Continue');
  await phone.fill('Hourly rate', '17,50');
  await phone.tap('Continue');
  await expect(phone.text('Getting paid')).toBeVisible();

  await phone.openApp();
  for (const step of ['Your bakery', 'Your prices', 'Getting paid']) {
    await expect(phone.role('heading', step)).toBeVisible();
    await phone.tap('Continue');
  }
  await phone.tap('Finish setup');
  await expect(phone.text('Offline · 1 change to sync')).toBeVisible();

  await phone.set({ offline: false });
  await baker.expectOnServer('businesses').toMatchObject([
    {
      name: 'Süße Stunde',
      currency: 'EUR',
      hourlyRate: '17.5',
      defaultMarginPct: '30',
      logoUrl: null,
    },
  ]);
  await expect(phone.text(/to sync/)).toBeHidden();
});
