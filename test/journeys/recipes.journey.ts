import {
  aCustomer,
  anIngredient,
  anOrder,
  anOrderRecipe,
  aRecipe,
  aRecipeLine,
} from '../support/records';
import { momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function startRecipe(phone: Phone, name: string) {
  await phone.tap('Recipes');
  await phone.tap('Add a recipe');
  await phone.fill('Name', name);
  await phone.fill('Servings per batch', '10');
  await phone.tap('Add ingredient');
}

async function chooseUnit(phone: Phone, unit: string) {
  await phone.tap(/^Unit: /);
  await phone.tap(unit);
}

async function expectCosts(phone: Phone, batch: string, serving: string) {
  await expect(phone.text('Cost per batch').locator('..')).toContainText(batch);
  await expect(phone.text('Cost per serving').locator('..')).toContainText(serving);
}

test('acceptance 1: a recipe is costed from pantry prices', async ({ baker }) => {
  await baker.seed({
    ingredients: [anIngredient({ name: 'Flour', packSize: '1000', packPrice: '2.00' })],
  });
  const phone = await baker.openPhone();
  await startRecipe(phone, 'Sponge');
  await phone.dialog.tap('Flour');
  await phone.fill('Amount', '500');
  await phone.tap('Add to recipe');
  await expectCosts(phone, '£1.00', '£0.10');

  await phone.tap('Save recipe');
  await expect(phone.role('heading', 'Sponge')).toBeVisible();
  await expectCosts(phone, '£1.00', '£0.10');
  await baker
    .expectOnServer('recipes')
    .toMatchObject([{ name: 'Sponge', yieldServings: 10, source: 'manual' }]);
  await baker.expectOnServer('recipeLines').toMatchObject([{ qty: '500', unit: 'g' }]);
});

test('an ingredient is made in place, and its unit mismatch is put right there', async ({
  baker,
}) => {
  const phone = await baker.openPhone();
  await startRecipe(phone, 'Glaze');
  await phone.dialog.fill('Search', 'Butter');
  await phone.tap('New ingredient “Butter”');
  await phone.fill('Pack size', '250');
  await phone.fill('Pack price', '2.40');
  await phone.tap('Save ingredient');

  await phone.fill('Amount', '3');
  await chooseUnit(phone, 'Pieces');
  await expect(phone.role('alert')).toContainText('give this amount by weight');
  await expect(phone.control('Add to recipe')).toBeDisabled();
  await chooseUnit(phone, 'Tablespoons');
  await expect(phone.role('alert')).toContainText('add what a cup weighs');
  await phone.expectSoundScreen();

  await phone.tap('Use 227 g');
  await phone.tap('Add to recipe');
  await expectCosts(phone, '£0.41', '£0.04');
  await phone.tap('Save recipe');
  await baker.expectOnServer('ingredients').toMatchObject([{ name: 'Butter', gramsPerCup: '227' }]);
});

test('a recipe opens at its order’s scale, and deleting it names that order', async ({ baker }) => {
  const [priya, flour] = [aCustomer(), anIngredient({ stockQty: '600' })];
  const sponge = aRecipe({ method: '1. Mix well.\n2. Bake.' });
  const order = anOrder({ customerId: priya.id, status: 'confirmed', dueAt: momentIn(3) });
  await baker.seed({
    customers: [priya],
    ingredients: [flour],
    recipes: [sponge],
    recipeLines: [aRecipeLine({ recipeId: sponge.id, ingredientId: flour.id })],
    orders: [order],
    orderRecipes: [anOrderRecipe({ orderId: order.id, recipeId: sponge.id, scale: '2.5' })],
  });
  const phone = await baker.openPhone({ viewport: { width: 320, height: 640 } });
  await phone.tap('Orders');
  await phone.tap(/^Lemon drizzle/);
  await phone.tap(/^Vanilla sponge/);
  await expect(phone.text('Serves 25 · × 2.5 for this order')).toBeVisible();
  await expect(phone.role('checkbox', 'Flour Only 600 g in stock 1,250 g')).toBeVisible();
  await expect(phone.text('Mix well.')).toBeVisible();
  await phone.tap('× 0.5');
  await expect(phone.role('checkbox', 'Flour 250 g')).toBeVisible();

  await phone.tap('Delete recipe');
  await expect(phone.text(/used in the open order Lemon drizzle/)).toBeVisible();
  await phone.dialog.tap('Delete recipe');
  await phone.tap(/^Vanilla sponge \(archived\)/);
  await phone.tap('Restore recipe');
  await phone.tap('Duplicate');
  await expect(phone.role('heading', 'Vanilla sponge (copy)')).toBeVisible();
});
