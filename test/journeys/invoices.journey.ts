import { momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import { seedEnquiry } from './support/orders';
import { openTheOrder, previewSaying } from './support/steps';

const PAYPAL = 'https://paypal.me/ryeandrose';

test('acceptance 5: a Modern invoice has a PayPal button and no payment-link row', async ({
  baker,
}) => {
  await baker.updateBusiness({ paypalLink: PAYPAL });
  await seedEnquiry(baker, { status: 'confirmed' });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap('Create invoice');
  await phone.role('radio', 'Modern').click();
  await phone.role('link', PAYPAL).click();
  await phone.expectState('openedLinks').toEqual([PAYPAL]);

  await phone.tap('Share');
  const { text, links } = await phone.sharedPdf('INV-0001.pdf');
  expect(links).toEqual([{ url: PAYPAL, label: expect.stringContaining('PayPal') }]);
  expect(text).not.toMatch(/pay online|bank transfer/i);
  await baker
    .expectOnServer('documents')
    .toMatchObject([{ status: 'sent', content: { template: 'modern' } }]);
});

test('a sent invoice is replaced when the price changes, chased, and marked paid', async ({
  baker,
}) => {
  await seedEnquiry(baker, { status: 'ready', dueAt: momentIn(-2) });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap('Create invoice');
  await phone.tap('Options');
  await phone.tap('Mark as sent');
  await phone.within(phone.labelled('Mark INV-0001 as sent?')).tap('Mark as sent');
  await expect(phone.role('radio', 'Modern')).toBeHidden();
  await phone.tap('Back');

  const [order] = await baker.onServer('orders');
  await baker.seed({ orders: [{ ...order!, price: '75', updatedAt: new Date().toISOString() }] });
  await phone.sync();
  await expect(phone.text(/INV-0001 says £60.00, but this order is now £75.00/)).toBeVisible();
  await phone.tap('Make a new invoice');
  await expect(previewSaying(phone, /INV-0002.*£75\.00/)).toBeVisible();
  await phone.tap('Share');
  await expect(phone.control('Mark paid')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.control(/INV-0001.*Replaced/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Business');
  await phone.tap(/Quotes & invoices/);
  await phone.tap('Follow up INV-0002');
  await phone
    .expectState('openedLinks')
    .toEqual([expect.stringMatching(/^https:\/\/wa\.me\/447700900123\?text=.*75\.00.*INV-0002/)]);
  await phone.tap(/Priya Raman/);
  await phone.tap('Mark paid');
  await phone.dialog.tap('Cash');
  await expect(phone.text('Paid')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Nothing to follow up')).toBeVisible();
  await baker.expectOnServer('payments').toMatchObject([{ amount: '75', method: 'cash' }]);
});

test('after the trial, a sent invoice is shared again as it was, with no write', async ({
  baker,
}) => {
  await seedEnquiry(baker, { status: 'confirmed' });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap('Create invoice');
  await phone.tap('Share');
  const first = await phone.sharedFile('INV-0001.pdf');
  await baker.expectOnServer('documents').toMatchObject([{ status: 'sent' }]);
  await baker.endTrialIn(-1);
  await phone.sync();

  await phone.tap('Email');
  await phone.expectState('shares').toHaveLength(2);
  expect((await phone.sharedFile('INV-0001.pdf')).bytes.equals(first.bytes)).toBe(true);
  await expect(phone.control('Make a new invoice')).toBeVisible();
});
