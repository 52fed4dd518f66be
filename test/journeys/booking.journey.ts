import type { Page } from '@playwright/test';
import { demoPicture } from '../../dev/demo/stockDemo';
import { dayIn, momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import { expectSoundScreen } from './support/soundScreen';
import { mailTo } from './support/stack';

const aFile = async (name: string, bytes?: Uint8Array) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(bytes ?? (await demoPicture('sketch'))),
});

async function fillIn(page: Page, answers: Record<string, string>) {
  for (const [label, text] of Object.entries(answers)) await page.getByLabel(label).fill(text);
}

const send = (page: Page) => page.getByRole('button', { name: 'Send enquiry' }).click();
const thanks = (page: Page) => page.getByRole('heading', { name: 'Thank you!' });

test.beforeEach(async ({ baker, page }) => {
  await baker.updateBusiness({ bookingEnabled: true });
  await page.goto(baker.account.bookingUrl);
});

test('acceptance 10: the booking form makes an enquiry and emails the baker', async ({
  baker,
  page,
}) => {
  await fillIn(page, {
    'Your name': 'Imogen Clarke',
    'Email or phone': 'imogen@example.com or 07700 900123',
    'Event date': dayIn(21),
    Servings: 'about 30',
    'Cake type': 'Baby shower cake',
    Flavours: 'Vanilla and raspberry',
    'Design notes': 'Sage and cream, with daisies',
    Allergies: 'No nuts',
  });
  const photos = page.getByLabel('Reference photos');
  await photos.setInputFiles([
    await aFile('first.jpg'),
    await aFile('huge.jpg', new Uint8Array(6e6)),
  ]);
  await expect(photos).toHaveAccessibleDescription(/“huge.jpg”. Choose a photo of at most 5 MB/);
  await photos.setInputFiles([
    await aFile('second.jpg'),
    await aFile('third.jpg'),
    await aFile('fourth.jpg'),
  ]);
  await expect(page.getByText('“fourth.jpg”. Choose at most 3 photos.')).toBeVisible();
  await page.getByRole('button', { name: 'Remove second.jpg' }).click();
  await expect(page.getByRole('img', { name: /\.jpg$/ })).toHaveCount(2);
  await expectSoundScreen(page);
  await send(page);
  await expect(thanks(page)).toBeVisible();
  await page.reload();
  await expectSoundScreen(page);

  expect(await baker.onServer('orders')).toMatchObject([
    { status: 'enquiry', source: 'booking_form', servings: 30, dueAt: momentIn(21, '12:00') },
  ]);
  const mail = await mailTo(baker.account.email, /^New enquiry from Imogen Clarke/);
  expect(mail.replyTo).toEqual([{ name: 'Imogen Clarke', address: 'imogen@example.com' }]);
  expect(mail.text).toContain('Sage and cream, with daisies');

  const phone = await baker.openPhone();
  await phone.tap('Orders');
  await phone.tap('Enquiry');
  await phone.tap(/Baby shower cake/);
  await expect(phone.text('Booking form')).toBeVisible();
  await expect(phone.text('Allergies: No nuts')).toBeVisible();
  await expect(phone.text(/about 30.*raspberry.*daisies.*Imogen Clarke.*900123/s)).toBeVisible();
  await expect(phone.control(/View photo/)).toHaveCount(2);
});

test.describe('with JavaScript off', () => {
  test.use({ javaScriptEnabled: false });

  test('a refused booking keeps what was typed, and goes once it is put right', async ({
    baker,
    page,
  }) => {
    const typed = {
      'Your name': 'Tom Okafor',
      'Email or phone': 'tom@example',
      'Event date': dayIn(7),
      'Design notes': 'A tractor.\n  Green, please.',
    };
    await fillIn(page, typed);
    const photos = page.getByLabel('Reference photos');
    await photos.setInputFiles(await aFile('notes.jpg', Buffer.from('A tractor')));
    await send(page);

    await expect(page.getByRole('alert')).toBeFocused();
    await expect(page.getByLabel('Email or phone')).toHaveAccessibleDescription(
      /Enter a full email/,
    );
    await expect(photos).toHaveAccessibleDescription(
      /“notes.jpg”. Choose a JPEG or PNG photo. Please attach your photos again/,
    );
    for (const [label, text] of Object.entries(typed))
      await expect(page.getByLabel(label)).toHaveValue(text);

    await fillIn(page, { 'Email or phone': '07700 900456' });
    await send(page);
    await expect(thanks(page)).toBeVisible();
    expect(await baker.onServer('customers')).toMatchObject([
      { name: 'Tom Okafor', phone: '07700 900456' },
    ]);
    expect(await baker.onServer('orders')).toMatchObject([{ referencePhotoUrls: [] }]);
  });
});

test('markup, line breaks and long words in a booking stay text in the app', async ({
  baker,
  page,
}) => {
  const marked = (word: string) => `<mark>${word}</mark> &amp; ${'w'.repeat(120)}`;
  const answers = {
    'Your name': marked('name'),
    'Email or phone': `al@example.com ${marked('contact')}`,
    Servings: marked('servings'),
    'Cake type': marked('cake'),
    Flavours: marked('flavours'),
    'Design notes': `${marked('design')}\n`.repeat(30).trim(),
    Allergies: `${marked('allergies')}\nand eggs`,
  };
  await fillIn(page, { ...answers, 'Event date': dayIn(7) });
  await send(page);
  await expect(thanks(page)).toBeVisible();

  const phone = await baker.openPhone({ viewport: { width: 320, height: 640 } });
  await phone.tap('Orders');
  await phone.tap('Enquiry');
  await phone.tap(/<mark>cake/);
  await expect(phone.text('Private notes')).toBeVisible();
  const shown = await phone.page.locator('body').innerText();
  for (const answer of Object.values(answers)) expect(shown).toContain(answer);
  await expect(phone.page.locator('mark')).toHaveCount(0);
  await phone.expectSoundScreen();
});
