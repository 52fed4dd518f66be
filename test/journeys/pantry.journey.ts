import { ordersUsing } from '../support/pantry';
import {
  aCustomer,
  anIngredient,
  anOrder,
  anOrderSupply,
  aStockAdjustment,
  aSupply,
} from '../support/records';
import { momentIn } from './support/days';
import { expect, test } from './support/fixtures';

test('acceptance 7: the shopping list shows the need less the stock, and ticking adds stock', async ({
  baker,
}) => {
  const flour = anIngredient({ packSize: '1500', packPrice: '1.35', stockQty: '300' });
  await baker.seed(ordersUsing(flour, [{ qty: '800', dueAt: momentIn(3) }]));
  const phone = await baker.openPhone();
  await phone.tap('Pantry');
  await expect(phone.control(/^Flour/)).toContainText('500 g short');

  await phone.tap(/^Shopping list · 1 item/);
  await expect(phone.text('Flour 500 g')).toBeVisible();
  const line = phone.role('checkbox', /^Flour 500 g/);
  await expect(line).toContainText('Buy 1 pack of 1.5 kg · £1.35');
  await phone.tap('Share list');
  await phone
    .expectState('shares')
    .toMatchObject([{ text: expect.stringContaining('Flour 500 g') }]);

  await line.click();
  await expect(line).toBeChecked();
  await line.click();
  await expect(line).not.toBeChecked();
  await phone.tap('Change amount of Flour');
  await phone.dialog.tap(/^Increase Packs/);
  await phone.dialog.tap('Tick off');
  await expect(line).toContainText('Bought 2 packs');

  await phone.tap('14 days');
  await phone.tap('Back');
  await expect(phone.control(/^Flour/)).toContainText('3.3 kg');
  await phone.sync();
  await phone.openApp();
  await phone.tap('Pantry');
  await expect(phone.text('Nothing to buy for the next 14 days')).toBeVisible();
});

test('acceptance 8: delivering an order takes its box from stock, which shows as low', async ({
  baker,
}) => {
  const customer = aCustomer();
  const box = aSupply({ stockQty: 2, lowStockAt: 2 });
  const order = anOrder({
    customerId: customer.id,
    status: 'ready',
    dueAt: momentIn(1),
    price: '60',
  });
  await baker.seed({
    customers: [customer],
    supplies: [box],
    orders: [order],
    orderSupplies: [anOrderSupply({ orderId: order.id, supplyId: box.id })],
  });
  const phone = await baker.openPhone();
  await phone.tap('Orders');
  await phone.tap(/Lemon drizzle/);
  await phone.tap('Mark delivered');
  await phone.dialog.tap('Confirm delivery');
  await expect(phone.text(/Running low on Cake box/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Pantry, 1 running low');
  await phone.tap('Supplies');
  const row = phone.within(phone.control(/^Cake box/));
  await expect(row.text('1')).toBeVisible();
  await expect(row.text('Low stock')).toBeVisible();

  await phone.tap(/^Cake box/);
  await expect(phone.control('Open Lemon drizzle')).toBeVisible();
  await expect(phone.text('1 left')).toBeVisible();
});

test('an empty pantry adds several basics at once, then steps through their prices', async ({
  baker,
}) => {
  const phone = await baker.openPhone({ locale: 'de-DE' });
  await phone.tap('Pantry');
  await phone.tap('Start with the basics');
  await phone.tap('Choose none');
  await phone.tap('Unsalted butter');
  await phone.tap('Eggs');
  await phone.tap('Add 2 ingredients');

  await phone.tap('Skip');
  await expect(phone.role('heading', 'Unsalted butter')).toBeVisible();
  await phone.fill('Pack size', '250');
  await phone.fill('Pack price', '2,35');
  await phone.tap('Save and finish');
  await phone.tap('Done');
  await expect(phone.control(/^Unsalted butter/)).toContainText('2,35 £ per 250 g');
  await expect(phone.control(/^Eggs/)).toContainText('Needs price');

  await phone.tap('New ingredient');
  await phone.fill('Name', 'eggs');
  await phone.fill('Pack size', '300');
  await phone.tap('Save ingredient');
  await expect(phone.role('alert')).toHaveText('Eggs is already in your pantry');
  await phone.fill('Name', 'butterm');
  await phone.tap('Buttermilk');
  await phone.tap('Save ingredient');
  await baker.expectOnServer('ingredients').toContainEqual(
    expect.objectContaining({
      name: 'Buttermilk',
      unit: 'ml',
      gramsPerCup: expect.any(String),
      needsPrice: true,
    }),
  );
});

test('an item keeps a long history, forgives a mistake, and says what a price or deleting it touches', async ({
  baker,
}) => {
  const butter = anIngredient({ name: 'Butter', packSize: '250', packPrice: '2' });
  await baker.seed({
    ...ordersUsing(butter, [{ qty: '500', price: '6', dueAt: momentIn(3) }]),
    stockAdjustments: Array.from({ length: 300 }, () =>
      aStockAdjustment({ itemId: butter.id, reason: 'bought', qty: '3' }),
    ),
  });
  const phone = await baker.openPhone();
  await phone.tap('Pantry');
  await phone.tap(/^Butter/);
  await expect(phone.text('900 g left')).toBeVisible();
  expect(await phone.role('button', /^Remove/).count()).toBeLessThan(50);

  await phone.tap('Waste');
  await phone.dialog.fill('Amount wasted', '600');
  await phone.dialog.tap('Take from stock');
  await expect(phone.text(/^200 g short for/)).toBeVisible();
  await phone.tap('Remove: Wasted −600 g');
  await expect(phone.text(/^200 g short for/)).toBeHidden();

  await phone.tap('Edit');
  await phone.fill('Pack price', '2.40');
  await expect(phone.text('Margin 33.3% → 20%')).toBeVisible();
  await expect(phone.text('Under 30%')).toBeVisible();
  await phone.tap('Unit: Grams');
  await phone.dialog.tap(/^Pieces/);
  await expect(phone.role('alert')).toContainText('it is used in Vanilla sponge');
  await phone.tap('Unit: Pieces');
  await phone.dialog.tap(/^Grams/);
  await phone.tap('Save ingredient');
  await expect(phone.text('£2.40 per 250 g · £9.60 per kg')).toBeVisible();
  await expect(phone.text('Counted')).toBeHidden();

  await phone.tap('Delete ingredient');
  await expect(phone.text(/used in the recipe Vanilla sponge/)).toBeVisible();
  await phone.dialog.tap('Delete ingredient');
  await expect(phone.text('No ingredients yet')).toBeVisible();
});

test('a stock take saves every count at once and leaves blank items alone', async ({ baker }) => {
  await baker.seed({
    ingredients: [
      anIngredient({ stockQty: '3000' }),
      anIngredient({ name: 'Cocoa', stockQty: '80' }),
    ],
    orders: [anOrder()],
    supplies: [aSupply({ name: 'Cake stand', category: 'equipment', stockQty: 3, lowStockAt: 0 })],
  });
  const phone = await baker.openPhone();
  await phone.tap('Pantry');
  await phone.tap('Stock take');
  await phone.fill('Count of Flour', '1,5');
  await expect(phone.text('Expected 3 kg · 1.5 kg under')).toBeVisible();
  await phone.page.keyboard.press('Enter');
  await expect(phone.field('Count of Cake stand')).toBeFocused();
  await phone.fill('Count of Cake stand', 'none');
  await phone.tap('Save 2 counts');
  await expect(phone.text('Check the count of Cake stand')).toBeVisible();
  await phone.expectSoundScreen();
  await phone.fill('Count of Cake stand', '0');
  await phone.tap('Save 2 counts');
  await expect(phone.control(/^Flour/)).toContainText('1.5 kg');
  await expect(phone.control(/^Cocoa/)).toContainText('80 g');

  // The Dashboard's warning must show its item, whatever was left in the search.
  await phone.role('searchbox').fill('flour');
  await phone.tap('Home');
  await phone.tap(/^1 item is running low/);
  await phone.tap('Ingredients');
  await phone.tap('Home');
  await phone.tap(/^1 item is running low/);
  await phone.tap(/^Cake stand/);
  await phone.tap('Returned');
  await phone.dialog.tap('Put back in stock');
  await expect(phone.text('1 in stock now')).toBeVisible();
});

test('a search from far down the pantry starts at its first match', async ({ baker }) => {
  const ingredients = Array.from({ length: 80 }, (_, place) =>
    anIngredient({ name: `Sprinkles ${place + 10}` }),
  );
  await baker.seed({ ingredients });
  const phone = await baker.openPhone();
  await phone.tap('Pantry');
  const first = phone.control(/^Sprinkles 10/);
  await first.hover();
  await phone.page.mouse.wheel(0, 3_000);
  await expect(first).toHaveCount(0);

  await phone.role('searchbox').fill('spr');
  await expect(first).toBeInViewport();
});
