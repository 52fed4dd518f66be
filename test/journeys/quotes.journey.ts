import { demoPicture } from '../../dev/demo/stockDemo';
import { dayIn } from './support/days';
import { expect, test } from './support/fixtures';
import { seedEnquiry } from './support/orders';
import { chooseDay, openTheOrder, previewSaying } from './support/steps';

test('acceptance 4: sharing a quote marks it Sent and the enquiry quoted', async ({ baker }) => {
  await seedEnquiry(baker, { notes: 'Always haggles' });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap('Create quote PDF');
  await expect(previewSaying(phone, /Q-0001/)).toBeVisible();
  await expect(phone.text('Draft')).toBeVisible();

  await phone.fill('Message', 'Here you are, Priya!');
  await phone
    .control('WhatsApp')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(phone.text('Sent')).toBeVisible();

  const { text } = await phone.sharedPdf('Q-0001.pdf');
  for (const words of ['Q-0001', 'Priya Raman', 'Lemon drizzle', '£60.00'])
    expect(text).toContain(words);
  expect(text).not.toContain('haggles');
  expect(await phone.state()).toMatchObject({
    shares: [{ target: { app: 'whatsapp', phone: '447700900123' }, text: null }],
    clipboard: 'Here you are, Priya!',
  });
  await baker.expectOnServer('documents').toMatchObject([{ number: 'Q-0001', status: 'sent' }]);
  await baker.expectOnServer('orders').toMatchObject([{ status: 'quoted' }]);
});

test('offline, a bare enquiry is completed, dismissed, emailed and accepted', async ({ baker }) => {
  await seedEnquiry(baker, { title: '', dueAt: null, price: null, extraCost: '20', estHours: '2' });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.set({ offline: true, shareOutcome: 'dismissed' });
  await phone.tap('Create quote PDF');
  await expect(phone.field('Your price')).toHaveValue('71.43');
  await phone.tap('Preview quote');
  await expect(phone.text('Say what the cake is')).toBeVisible();
  await phone.fill('Cake', 'Unicorn 🦄 cake');
  await chooseDay(phone, 'Due date', dayIn(5));
  await phone.tap('Preview quote');
  await expect(phone.text('The PDF can’t print 🦄')).toBeVisible();

  await phone.tap('Share');
  await expect(phone.text('Not sent. It’s still a draft.')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.control('Already agreed')).toBeVisible();

  await phone.set({ shareOutcome: 'sent' });
  await phone.tap(/Quote Q-0001/);
  await phone.tap('Email');
  await expect(phone.text('Sent')).toBeVisible();
  expect(await phone.sharedFile('Q-0001.pdf')).toMatchObject({
    target: { address: 'priya@example.com', subject: 'Quote Q-0001 from Rye & Rose' },
    text: expect.stringMatching(/^Hi Priya, here is your quote/),
  });
  await phone.tap('Mark accepted');
  await phone.set({ offline: false });
  await baker.expectOnServer('documents').toMatchObject([{ status: 'sent', total: '71.43' }]);
  await baker.expectOnServer('orders').toMatchObject([{ status: 'confirmed' }]);
});

test('after a kill, the phone that was sharing asks whether it went', async ({ baker }) => {
  await seedEnquiry(baker);
  const phone = await openTheOrder(
    await baker.openPhone({ switches: { shareOutcome: 'unknown' } }),
  );
  await phone.tap('Create quote PDF');
  await phone.tap('Share');
  await expect(phone.text('Did you send it?')).toBeVisible();
  await phone.closeApp();

  await phone.openApp();
  await phone.tap('Yes, I sent it');
  await baker.expectOnServer('documents').toMatchObject([{ number: 'Q-0001', status: 'sent' }]);
  await baker.expectOnServer('orders').toMatchObject([{ status: 'quoted' }]);
});

test('a draft takes its own deposit and a photo, which it waits for', async ({ baker }) => {
  const photo = await baker.seedPhoto(await demoPicture('sketch'));
  await seedEnquiry(baker, { price: '128.45', referencePhotoUrls: [photo] });
  const phone = await baker.openPhone();
  await phone.set({ offline: true });
  await openTheOrder(phone);
  await phone.tap('Create quote PDF');
  await expect(previewSaying(phone, /£64\.23.*£64\.22/)).toBeVisible();

  await phone.tap('Options');
  await phone.tap('Edit quote');
  await phone.fill('Deposit', '20');
  await phone.role('radio', 'Photo 1').click();
  await phone.tap('Save changes');
  await expect(previewSaying(phone, /\(20%\).*£25\.69/)).toBeVisible();
  await phone.tap('WhatsApp');
  await expect(phone.text('Send without the photo?')).toBeVisible();
  await phone.tap('Not yet');

  await expect(phone.text('Waiting for the photo to download')).toBeVisible();
  await phone.set({ offline: false });
  await expect(phone.text('Waiting for the photo to download')).toBeHidden();
  await phone.tap('Options');
  await phone.tap('Discard draft');
  await phone.tap('Undo');
  await baker
    .expectOnServer('documents')
    .toMatchObject([{ depositPct: '20', photoUrl: photo, terms: null }]);
});
