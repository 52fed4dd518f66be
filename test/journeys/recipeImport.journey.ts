import { anIngredient } from '../support/records';
import type { Baker } from './support/Baker';
import { expect, test } from './support/fixtures';

const FAILURE = "Couldn't read that recipe — add ingredients by hand";
const MUFFINS = `Sunday muffins
Makes 12
2 cups all-purpose flour
1 stick butter, melted
2/3 cup buttermilk
1 cup blueberries
Sprinkles, to decorate
Stir everything together and bake for 20 minutes.`;

async function openImport(baker: Baker) {
  const phone = await baker.openPhone();
  await phone.tap('Recipes');
  await phone.tap('Import with AI');
  return phone;
}

test('acceptance 9: a pasted recipe is reviewed, and saved only on confirmation', async ({
  baker,
}) => {
  const names = ['Flour, plain', 'Butter, salted', 'Butter, unsalted', 'Mixed berries'];
  await baker.seed({ ingredients: names.map(name => anIngredient({ name })) });
  const phone = await openImport(baker);
  await phone.set({ clipboard: MUFFINS });
  await phone.tap('Paste from clipboard');
  await phone.tap('Import recipe');

  await expect(phone.text('Found 5 ingredients')).toBeVisible();
  await expect(phone.control(/^Flour, plain/)).toHaveAccessibleName(
    'Flour, plain 2 cups “2 cups all-purpose flour” In your pantry £0.50 A cup will be saved as 125 g',
  );
  await expect(phone.control(/^Buttermilk ⅔ cup/)).toContainText('New · needs price');

  await phone.tap('Back');
  await expect(phone.field('Recipe text')).toHaveValue(MUFFINS);
  await phone.tap('Import recipe');
  await phone.tap('Use Butter, unsalted');
  await phone.tap('Remove Sprinkles');
  await phone.tap(/^Blueberries/);
  await phone.dialog.tap(/^Blueberries/);
  await phone.tap('Mixed berries');
  await phone.fill('Amount', '1 1/2');
  await phone.tap('Done');
  await expect(phone.control(/^Mixed berries 1½ cups/)).toBeVisible();
  await phone.sync();
  expect(await baker.onServer('ingredients')).toHaveLength(names.length);

  await phone.tap('Save recipe');
  await expect(phone.role('heading', 'Sunday muffins')).toBeVisible();
  await expect(phone.text('Add a price for Buttermilk.')).toBeVisible();
  await phone.tap('Add prices');
  await expect(phone.field('Pack price')).toBeVisible();
  await baker.expectOnServer('recipes').toMatchObject([{ yieldServings: 12, source: 'ai' }]);
  await baker.expectOnServer('recipeLines').toHaveLength(4);
  const added = (await baker.onServer('ingredients')).filter(({ name }) => !names.includes(name));
  expect(added).toMatchObject([{ name: 'Buttermilk', packPrice: '0', needsPrice: true }]);
});

test('acceptance 9: when the reader fails, the message shows and the text is kept', async ({
  baker,
}) => {
  const phone = await openImport(baker);
  await phone.set({ recipeReaderFails: true });
  await phone.fill('Recipe text', MUFFINS);
  await phone.tap('Import recipe');
  await expect(phone.text(FAILURE)).toBeVisible();
  await expect(phone.field('Recipe text')).toHaveValue(MUFFINS);
  await phone.expectSoundScreen();

  await phone.tap('Add by hand');
  await expect(phone.field('Method')).toHaveValue(MUFFINS);
});

test('too much text, text with no recipe and being offline each say so', async ({ baker }) => {
  const phone = await openImport(baker);
  const tooLong = MUFFINS.padEnd(20_001, ' Enjoy.');
  await phone.fill('Recipe text', tooLong);
  await phone.tap('Import recipe');
  await expect(phone.role('alert')).toContainText('Too long: 20,001 of 20,000 characters');
  await expect(phone.field('Recipe text')).toHaveValue(tooLong);

  await phone.fill('Recipe text', 'Thank you so much, see you on Saturday!');
  await phone.tap('Import recipe');
  await expect(phone.text(FAILURE)).toBeVisible();

  await phone.set({ offline: true });
  await expect(phone.text(/Importing needs a connection/)).toBeVisible();
  await expect(phone.control('Import recipe')).toBeDisabled();
});
