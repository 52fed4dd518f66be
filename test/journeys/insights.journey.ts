import { aCustomer, aDelivery, anOrder, aRecipe } from '../support/records';
import { expect, test } from './support/fixtures';

test('last year’s figures are set against the year before, and each row opens its subject', async ({
  baker,
}) => {
  const phone = await baker.openPhone();
  await phone.tap('Business');
  await phone.tap('Insights');
  await expect(phone.text('No sales yet')).toBeVisible();

  const year = new Date().getFullYear() - 1;
  const [priya, sponge] = [aCustomer(), aRecipe()];
  const sales = [
    { title: 'Wedding cake', price: '200', day: `${year}-06-15` },
    { title: 'Underpriced buns', price: '40', day: `${year}-03-15` },
    { title: 'First cake', price: '200', day: `${year - 1}-03-15` },
  ].map(({ day, ...fields }) => {
    const order = anOrder({ ...fields, customerId: priya.id, status: 'delivered' });
    const delivery = aDelivery({
      orderId: order.id,
      deliveredAt: `${day}T12:00:00.000Z`,
      ingredientCost: '50',
      recipeCosts: [{ recipeId: sponge.id, cost: '50' }],
    });
    return { order, delivery };
  });
  await baker.seed({
    customers: [priya],
    recipes: [sponge],
    orders: sales.map(({ order }) => order),
    deliveries: sales.map(({ delivery }) => delivery),
  });
  await phone.sync();

  await phone.tap('Year');
  await expect(phone.control('Next year')).toBeDisabled();
  await phone.tap('Previous year');
  await expect(phone.text(`20% up on ${year - 1}`)).toBeVisible();
  await expect(phone.text('June · £200.00')).toBeVisible();
  await phone.tap('March, £40.00');
  await expect(phone.text('March · £40.00')).toBeVisible();
  await expect(phone.control(/Underpriced buns/)).toContainText('−£10.00Loss');

  for (const [list, row, heading] of [
    ['recipes', /^Vanilla sponge £140.00/, 'Vanilla sponge'],
    ['customers', /Priya Raman.*£440.00/, 'Priya Raman'],
    ['orders', /Wedding cake.*£150.00/, 'Wedding cake'],
  ] as const) {
    await phone.tap(`See all ${list}`);
    await phone.tap(row);
    await expect(phone.role('heading', heading)).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Back');
  }

  await test.step('a quarter with no sales is still set against the one before', async () => {
    await phone.tap('Quarter');
    await phone.tap('Previous quarter');
    await expect(phone.text('Nothing came in during this period.')).toBeVisible();
    await expect(phone.text('Was £200.00')).toBeVisible();
  });
});
