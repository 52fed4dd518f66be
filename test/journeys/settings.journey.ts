import { demoPicture } from '../../dev/demo/stockDemo';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/steps';

test('each page saves only what was edited on it, and a new currency is asked about', async ({
  baker,
}) => {
  const phone = await baker.openPhone();
  await openSettings(phone);

  await phone.tap('Payment details');
  await phone.fill('PayPal link', 'paypal.me/rye');
  await baker.updateBusiness({ bankDetails: 'From the tablet' });
  await phone.sync();
  await phone.tap('Save changes');

  await phone.tap('Pricing');
  await phone.tap('Currency: British Pound');
  await phone.dialog.tap(/^Euro/);
  await phone.tap('Save changes');
  await expect(phone.dialog.text(/Nothing is converted.*£50.00 becomes €50.00/)).toBeVisible();
  await phone.dialog.tap('Change currency');
  await expect(phone.text('€15.00 an hour · 30% margin')).toBeVisible();

  await baker.expectOnServer('businesses').toMatchObject([
    {
      currency: 'EUR',
      hourlyRate: '15',
      paypalLink: 'https://paypal.me/rye',
      bankDetails: 'From the tablet',
    },
  ]);
});

test('denied photos hide the logo picker behind a prompt, and nothing typed is lost', async ({
  baker,
}) => {
  const phone = await baker.openPhone({ switches: { photosDenied: true } });
  await openSettings(phone, 'Profile');
  await phone.tap('Country: United Kingdom');
  await phone.dialog.fill('Search', 'ireland');
  await phone.dialog.tap(/^Ireland/);

  await expect(phone.control('Choose a logo')).toBeHidden();
  await phone.tap('Open settings');
  await phone.expectState('openedLinks').toEqual(['app-settings:']);
  await phone.set({ photosDenied: false });
  await phone.pickPhotos('Choose a logo', await demoPicture('logo'));
  await expect(phone.control('Change logo')).toBeVisible();
  await phone.tap('Save changes');
  await baker
    .expectOnServer('businesses')
    .toMatchObject([{ phoneCountry: 'IE', logoUrl: expect.stringMatching(/^\/media\//) }]);
});

test('a message is worded with details, shown as it will read, checked and reset', async ({
  baker,
}) => {
  await baker.updateBusiness({ invoiceMessage: 'Pay up, {name}' });
  const phone = await baker.openPhone();
  await openSettings(phone, 'Messages');

  await phone.tap('Birthday');
  await phone.fill('Your wording', 'Happy day {nmae}!');
  await phone.tap('Invoice');
  await phone.tap('Reset to the usual wording');
  await phone.tap('Save changes');
  await expect(phone.role('alert')).toContainText('{nmae} can’t be filled in');

  await phone.fill('Your wording', 'Happy day!');
  await phone.field('Your wording').press('ArrowLeft');
  await phone.tap('Add first name');
  await expect(phone.text('Happy day Alex!')).toBeVisible();
  await phone.tap('Save changes');
  await baker
    .expectOnServer('businesses')
    .toMatchObject([
      { birthdayMessage: 'Happy day {first name}!', invoiceMessage: null, quoteMessage: null },
    ]);
});

test('the booking form is set up offline, and its link copied, shared and opened', async ({
  baker,
}) => {
  const { bookingUrl } = baker.account;
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await phone.tap('Business');
  await phone.tap('Booking form');
  await expect(phone.text(/take effect once you’re connected/)).toBeVisible();
  await phone.tap('Start taking bookings');
  await phone.tap('Flavours');
  await phone.tap('Reference photos');
  await phone.tap('Share link');
  await phone.tap('Copy link');
  await phone.expectState('clipboard').toBe(bookingUrl);
  await phone
    .expectState('shares')
    .toMatchObject([{ text: `Order a cake from Rye & Rose: ${bookingUrl}` }]);

  await phone.set({ offline: false });
  await phone.tap('Open form');
  await phone.expectState('openedLinks').toEqual([bookingUrl]);
  await baker
    .expectOnServer('businesses')
    .toMatchObject([
      { bookingEnabled: true, bookingFields: ['cakeType', 'servings', 'designNotes', 'allergies'] },
    ]);
});
