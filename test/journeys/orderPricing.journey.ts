import { aTimeSession, LONG_AGO } from '../support/records';
import { dayIn } from './support/days';
import { expect, test } from './support/fixtures';
import { aCakeOrder } from './support/orders';
import { chooseDay, openTheOrder } from './support/steps';

test('acceptance 2: a cost of 20 and 2 h at 15, with a 30% margin, suggests 71.43', async ({
  baker,
}) => {
  await baker.seed({ customers: [aCakeOrder().customer] });
  const phone = await baker.openPhone();
  await phone.tap('Orders');
  await phone.control('New order').first().click();
  await phone.tap(/^Customer:/);
  await phone.dialog.tap(/Priya Raman/);
  await phone.fill('Cake', 'Lemon drizzle');
  await chooseDay(phone, 'Due date', dayIn(9));
  await phone.fill('Extra costs', '20');
  await phone.fill('Estimated hours', '2');
  await phone.tap('Price this cake');

  await expect(phone.dialog.text('Suggested price').locator('..')).toContainText('£71.43');
  await phone.tap('Use this price');
  await expect(phone.field('Your price')).toHaveValue('71.43');
  await expect(phone.dialog.text('Profit · 30%').locator('..')).toContainText('£21.43');

  await phone.dialog.tap('Create quote PDF');
  await expect(phone.role('heading', /Q-0001/)).toBeVisible();
  await baker.expectOnServer('orders').toMatchObject([{ title: 'Lemon drizzle', price: '71.43' }]);
  await phone.tap('Back');
  await expect(phone.control('Price £71.43, Profit £21.43, Margin 30%')).toBeVisible();
});

test('the price sheet stops at 0 and 90%, warns of a loss and refuses what is not a number', async ({
  baker,
}) => {
  const { order, records } = aCakeOrder({ targetMarginPct: '3' });
  const session = aTimeSession({ orderId: order.id, endedAt: LONG_AGO, minutes: 30 });
  await baker.seed({ ...records, timeSessions: [session] });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap(/^Price £60.00/);

  await phone.tap('Decrease Target margin');
  await expect(phone.dialog.text('0%')).toBeVisible();
  await expect(phone.control('Decrease Target margin')).toBeDisabled();
  await expect(phone.text('Only 30 min of 2 h is tracked so far')).toBeVisible();
  await phone.tap('Use £35.50');
  await expect(phone.field('Your price')).toHaveValue('35.50');

  await phone.control('Increase Target margin').click({ clickCount: 19 });
  await expect(phone.dialog.text('90%')).toBeVisible();
  await expect(phone.control('Increase Target margin')).toBeDisabled();

  await phone.fill('Your price', 'ten');
  await phone.tap('Save price');
  await expect(phone.dialog.role('alert')).toContainText('Enter just a number');
  await phone.fill('Your price', '10,50');
  await expect(phone.dialog.role('alert')).toHaveText('You lose £2.50 at this price');
  await phone.tap('Save price');
  await expect(phone.control('Price £10.50, Loss −£2.50')).toBeVisible();
  await baker.expectOnServer('orders').toMatchObject([{ price: '10.50', targetMarginPct: '90' }]);
});

test('the editor keeps archived records, and points out a missing price and extras over the price', async ({
  baker,
}) => {
  const { records, customer, sponge, box, butter } = aCakeOrder();
  await baker.seed({
    ...records,
    customers: [{ ...customer, deletedAt: LONG_AGO }],
    recipes: [{ ...sponge, deletedAt: LONG_AGO }],
    supplies: [{ ...box, deletedAt: LONG_AGO }],
    ingredients: [{ ...butter, packPrice: '0', needsPrice: true }],
  });
  const phone = await openTheOrder(await baker.openPhone());
  await expect(phone.control(/Cost incomplete.*Add a price for Butter/)).toBeVisible();

  await phone.tap('Edit');
  await expect(phone.control(/^Customer: Priya Raman/)).toBeVisible();
  await expect(phone.text('Vanilla sponge (archived)')).toBeVisible();
  await expect(phone.control('Cost incomplete £31.50')).toBeVisible();
  await phone.tap('Add extra');
  await phone.fill('Extra 1 amount', '75');
  await expect(phone.text('Extras come to £15.00 more than the price')).toBeVisible();
  await phone.tap('Save order');
  await expect(phone.text('Enter a name')).toBeVisible();
  await phone.expectSoundScreen();

  await phone.fill('Extra 1 name', 'Sugar flowers');
  await phone.tap('Mark status');
  await expect(phone.dialog.control(/^Mark in progress/)).toBeVisible();
  await baker
    .expectOnServer('orders')
    .toMatchObject([{ extras: [{ name: 'Sugar flowers', amount: '75.00' }] }]);
  await baker
    .expectOnServer('orderSupplies')
    .toMatchObject([{ supplyId: box.id, deletedAt: null }]);
});

test('a customer, a recipe and a supply are added on the way, without losing the form', async ({
  baker,
}) => {
  const phone = await baker.openPhone({ viewport: { width: 320, height: 640 } });
  await phone.control('New order').first().click();
  await phone.fill('Cake', 'Two dozen cupcakes');
  await phone.tap(/^Customer:/);
  await phone.tap('New customer');
  await phone.dialog.fill('Name', 'Zoë Martin');
  await phone.tap('Save customer');

  await phone.fill('Servings', '24');
  await phone.tap('Add recipe');
  await phone.fill('Search', 'Fairy cakes');
  await phone.tap(/^New recipe/);
  await phone.fill('Servings per batch', '12');
  await phone.tap('Save recipe');
  await phone.tap('Scale up to 24');
  await expect(phone.control('Change scale of Fairy cakes: × 2')).toBeVisible();

  await phone.tap('Add supply');
  await phone.fill('Search', 'Gold case');
  await phone.tap(/^New supply/);
  await phone.fill('Pack size', '50');
  await phone.fill('Pack price', '4');
  await phone.tap('Save supply');
  await phone.tap(/^Change quantity of Gold case/);
  await phone.fill('Quantity', '24');
  await phone.tap('Done');
  await phone.tap('Save order');

  await expect(phone.role('heading', 'Two dozen cupcakes')).toBeVisible();
  await expect(phone.text('Zoë Martin')).toBeVisible();
  await expect(phone.text('Cost to you').locator('..')).toContainText('£1.92');
});
