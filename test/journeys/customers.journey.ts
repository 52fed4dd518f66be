import { aCustomer, aDelivery, anOrder, aPayment } from '../support/records';
import { momentIn } from './support/days';
import { expect, test } from './support/fixtures';

const priya = aCustomer({
  phone: '07700 900123',
  email: 'priya@example.com',
  anniversary: '2015-06-20',
});

test('a customer is added with a birthday of no known year, and a known phone offers its owner', async ({
  baker,
}) => {
  await baker.seed({ customers: [priya] });
  const phone = await baker.openPhone();
  await phone.tap('Business');
  await phone.tap('Customers');
  await phone.tap('New customer');
  await phone.fill('Phone', 'ask Sam');
  await phone.tap('Save customer');
  await expect(phone.role('alert')).toHaveText(['Enter a name', /whole phone number/]);

  await phone.fill('Name', 'Tom Okafor');
  await phone.fill('Phone', '07700 900456');
  await phone.tap('Birthday: Not set');
  await phone.dialog.tap('Feb');
  await phone.dialog.tap('29');
  await phone.dialog.tap('Done');
  await phone.tap('Save customer');
  await expect(phone.role('heading', 'Tom Okafor')).toBeVisible();
  await expect(phone.text('29 Feb')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('New customer');
  await phone.fill('Name', 'Priya R');
  await phone.fill('Phone', '+44 7700-900-123');
  await expect(phone.text('Priya Raman is already a customer')).toBeVisible();
  await phone.tap('Save customer');
  await phone.tap('Use existing customer');
  await expect(phone.role('heading', 'Priya Raman')).toBeVisible();
  await phone.sync();
  await baker.expectOnServer('customers').toHaveLength(2);
});

test('a customer is reached, greeted, edited, deleted and restored', async ({ baker }) => {
  const order = anOrder({
    customerId: priya.id,
    status: 'delivered',
    price: '60',
    dueAt: momentIn(-3),
  });
  await baker.seed({
    customers: [priya],
    orders: [order],
    deliveries: [aDelivery({ orderId: order.id })],
    payments: [aPayment({ orderId: order.id, amount: '45' })],
  });
  await baker.updateBusiness({ anniversaryMessage: 'Cheers, {first name}! From {business}' });
  const phone = await baker.openPhone();
  await phone.tap('Business');
  await phone.tap('Customers');
  await phone.fill(/^Search name/, '900123');
  await phone.tap('Priya Raman');
  await expect(phone.text('Lifetime value').locator('..')).toContainText('£60.00');
  await expect(phone.text('Still owed').locator('..')).toContainText('£15.00');

  for (const way of ['WhatsApp', 'Call', 'Email']) await phone.tap(way);
  await phone
    .expectState('openedLinks')
    .toEqual(['https://wa.me/447700900123', 'tel:+447700900123', 'mailto:priya@example.com']);

  await test.step('a greeting starts from the baker’s wording, and survives a slip or a dismissed share', async () => {
    await phone.set({ shareOutcome: 'dismissed' });
    await phone.tap('Send greeting');
    await expect(phone.field('Message')).toHaveValue('Cheers, Priya! From Rye & Rose');
    await phone.fill('Message', 'Cheers to you both!');
    for (const step of ['Birthday', 'Close', 'Keep editing', 'Anniversary']) await phone.tap(step);
    await phone.tap('Share greeting');
    await phone.expectState('shares').toHaveLength(1);
    await phone.set({ shareOutcome: 'sent' });
    await phone.tap('Share greeting');
    await expect(phone.text('Greeting sent')).toBeVisible();
    await phone.expectState('shares').toMatchObject([{}, { text: 'Cheers to you both!' }]);
  });

  await test.step('an edit keeps what another device changed meanwhile', async () => {
    await phone.tap('Edit');
    await phone.fill('Notes', 'Loves citrus');
    await baker.seed({
      customers: [{ ...priya, email: 'new@example.com', updatedAt: momentIn(-1) }],
    });
    await phone.sync();
    await phone.tap('Save customer');
    await baker
      .expectOnServer('customers')
      .toMatchObject([{ notes: 'Loves citrus', email: 'new@example.com' }]);
  });

  await phone.tap('Delete customer');
  await expect(
    phone.dialog.text(/1 order, which will stay on record.*still owe £15.00/),
  ).toBeVisible();
  await phone.dialog.tap('Delete customer');
  await expect(phone.text('Nothing found')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Priya Raman');
  await phone.tap('New order');
  await expect(phone.control('Customer: Priya Raman')).toBeVisible();
});
