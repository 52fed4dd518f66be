import { dayIn } from './support/days';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { freshEmail } from './support/stack';
import { chooseDay, openTheOrder, previewSaying, signIn } from './support/steps';

async function expectTheSentQuote(phone: Phone) {
  await phone.tap('Recipes');
  await expect(phone.control(/^Butter sponge/)).toContainText('£4.80');
  await openTheOrder(phone);
  await expect(phone.control('Mark confirmed')).toBeVisible();
  await expect(phone.text('£14.91')).toBeVisible();
  await phone.tap(/^Quote Q-0001/);
  await expect(previewSaying(phone, /Rye & Rose.*Q-0001.*Priya Raman.*£49\.71/)).toBeVisible();
  await expect(phone.text('Sent')).toBeVisible();
}

test('a new baker prices a cake and shares its quote offline, and a second phone shows it', async ({
  phones,
}) => {
  test.slow();
  const email = freshEmail();
  const phone = await phones.open({ reducedMotion: 'no-preference' });
  await signIn(phone, email);
  await expect(phone.role('heading', 'Business setup')).toBeVisible();
  await phone.set({ offline: true });

  await test.step('she sets up her business', async () => {
    await phone.fill('Business name', 'Rye & Rose');
    await phone.tap('Continue');
    await phone.fill('Hourly rate', '15');
    await phone.tap('Continue');
    await expect(phone.text('Getting paid')).toBeVisible();
    await phone.tap('Continue');
    await phone.tap('Finish setup');
  });

  await test.step('she adds an ingredient and costs a recipe', async () => {
    await phone.tap('Pantry');
    await phone.tap('New ingredient');
    await phone.fill('Name', 'Farm butter');
    await phone.fill('Pack size', '250');
    await phone.fill('Pack price', '2.40');
    await phone.tap('Save ingredient');

    await phone.tap('Recipes');
    await phone.tap('New recipe');
    await phone.fill('Name', 'Butter sponge');
    await phone.fill('Servings per batch', '12');
    await phone.tap('Add ingredient');
    await phone.dialog.tap(/^Farm butter/);
    await phone.fill('Amount', '500');
    await phone.tap('Add to recipe');
    await phone.tap('Save recipe');
    await expect(phone.role('heading', 'Butter sponge')).toBeVisible();
    await expect(phone.text('£0.40')).toBeVisible();
    await phone.tap('Back');
  });

  await test.step('she prices an order for a new customer', async () => {
    await phone.tap('Home');
    await phone.tap('Take your first order');
    await phone.tap(/^Customer:/);
    await phone.tap('New customer');
    await phone.dialog.fill('Name', 'Priya Raman');
    await phone.dialog.fill('Phone', '07700 900123');
    await phone.tap('Save customer');
    await phone.fill('Cake', 'Birthday sponge');
    await chooseDay(phone, 'Due date', dayIn(10));
    await phone.tap('Add recipe');
    await phone.dialog.tap(/^Butter sponge/);
    await phone.fill('Estimated hours', '2');
    await phone.tap('Price this cake');
    await phone.tap(/Use this price/);
    await expect(phone.field('Your price')).toHaveValue('49.71');
  });

  await test.step('she shares the quote', async () => {
    await phone.dialog.tap('Create quote PDF');
    await expect(previewSaying(phone, /Q-0001/)).toBeVisible();
    await phone.tap('WhatsApp');
    await expect(phone.text('Sent')).toBeVisible();
    expect((await phone.sharedPdf('Q-0001.pdf')).text).toMatch(/Birthday sponge[^]*£49\.71/);
  });

  await test.step('it survives a restart, still offline', async () => {
    await phone.openApp();
    await expect(phone.text(/^Offline · \d+ changes to sync/)).toBeVisible();
    await expectTheSentQuote(phone);
  });

  await test.step('it syncs on reconnect, and reaches a second phone', async () => {
    await phone.sync(() => phone.set({ offline: false }));
    const second = await phones.open();
    await signIn(second, email);
    await expectTheSentQuote(second);
  });
});
