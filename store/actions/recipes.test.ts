import type { ExtractedLine } from '../../shared/contract';
import { describeRecipeDeletion } from '../../shared/recipes/library';
import { newEntry, withLineAt, type LineEntry } from '../../shared/recipes/plan';
import { decidedAs, linesToReview } from '../../shared/recipes/review';
import type { Ingredient, Unit } from '../../shared/records/pantry';
import { openTestBakery, type TestPhone } from '../../test/support/phone';
import {
  anIngredient,
  anOrder,
  anOrderRecipe,
  aRecipe,
  aRecipeLine,
} from '../../test/support/records';
import { selectOrderPricing, selectPriceBook } from '../selectors/costs';
import {
  selectFoundRecipes,
  selectOrdersUsing,
  selectRecipeDetails,
  selectStockWarnings,
} from '../selectors/recipes';
import { selectIngredients, selectLinesByRecipe, selectRecipes } from '../selectors/relations';
import { createRecipe, deleteRecipe, duplicateRecipe, editRecipe } from './recipes';

const flour = anIngredient({ name: 'Flour, plain' });
const butter = anIngredient({ name: 'Butter, unsalted', packSize: '250', packPrice: '2.40' });
const sponge = aRecipe();
const saved = {
  ingredients: [flour, butter],
  recipes: [sponge],
  recipeLines: [
    aRecipeLine({ recipeId: sponge.id, ingredientId: flour.id }),
    aRecipeLine({ recipeId: sponge.id, ingredientId: butter.id, qty: '250', position: 1 }),
  ],
};

const creating = (lines: LineEntry[]) =>
  createRecipe({ name: 'Cake', yieldServings: 10, method: '', lines }, 'ai');
const pasted = (qty: number | null, unit: Unit | null, name: string): ExtractedLine => ({
  qty,
  unit,
  name,
  text: name,
});
const batchCost = (phone: TestPhone, recipeId: string) =>
  selectPriceBook(phone.state).recipeCost(recipeId)?.batch.toFixed(2);
const amounts = (phone: TestPhone, recipeId: string) =>
  selectLinesByRecipe(phone.state)
    .of(recipeId)
    .map(({ qty }) => qty);

function opened(phone: TestPhone, recipeId: string) {
  const details = selectRecipeDetails(phone.state, recipeId);
  if (!details) throw new Error('No such recipe');
  return details;
}

describe('a unit mismatch', () => {
  const spoons = { ...newEntry(butter.id, 'tbsp'), qty: '3' };

  it('blocks saving', async () => {
    const { phone } = await openTestBakery({ ingredients: [butter] });
    expect(() => phone.act(creating([spoons]))).toThrow('add what a cup weighs');
    expect(() => phone.act(creating([{ ...spoons, unit: 'each' }]))).toThrow('by weight too');
    expect(selectRecipes(phone.state)).toEqual([]);
  });

  it('is settled for every line by the cup weight given last', async () => {
    const { phone } = await openTestBakery({ ingredients: [butter] });
    const lines = withLineAt([{ ...spoons, gramsPerCup: '200' }, spoons], 2, {
      ...spoons,
      gramsPerCup: '227',
    });
    const { recipe } = phone.act(creating(lines));
    expect(selectIngredients(phone.state)).toMatchObject([{ gramsPerCup: '227' }]);
    expect(batchCost(phone, recipe.id)).toBe('1.23');
  });
});

describe('importing', () => {
  const american = [
    pasted(2, 'cup', 'all-purpose flour'),
    pasted(0.5, 'cup', 'unsalted butter'),
    pasted(2 / 3, 'cup', 'packed light brown sugar'),
    pasted(2, 'each', 'large eggs'),
    pasted(1, 'each', 'egg'),
    pasted(1.5, 'cup', 'mashed bananas'),
    pasted(1, 'cup', 'buttermilk'),
    pasted(null, null, 'butter'),
  ];

  async function importInto(ingredients: Ingredient[], lines = american) {
    const { phone } = await openTestBakery({ ingredients });
    return { phone, ...phone.act(creating(linesToReview(lines, ingredients))) };
  }

  it('makes each missing ingredient once, unpriced, in a unit that needs no converting', async () => {
    const { phone, recipe } = await importInto([]);
    const unpriced = { packPrice: '0', needsPrice: true, lowStockAt: null };
    expect(selectIngredients(phone.state)).toMatchObject([
      { name: 'All-purpose flour', unit: 'g', packSize: '1000', gramsPerCup: '125', ...unpriced },
      { name: 'Bananas', unit: 'ml', packSize: '1000', ...unpriced },
      { name: 'Buttermilk', unit: 'ml', ...unpriced },
      { name: 'Large eggs', unit: 'each', packSize: '1', ...unpriced },
      { name: 'Light brown sugar', unit: 'g', ...unpriced },
      { name: 'Unsalted butter', unit: 'g', ...unpriced },
    ]);
    expect(amounts(phone, recipe.id)).toEqual([
      '2',
      '0.5',
      '0.66666667',
      '2',
      '1',
      '1.5',
      '1',
      '0',
    ]);
  });

  it('gives a match the usual cup weight, but never replaces the baker’s own', async () => {
    const { phone, recipe, added } = await importInto([flour, { ...butter, gramsPerCup: '250' }]);
    expect(added).toHaveLength(4);
    // 250 g of flour at 2.00 a kilo, and 125 g of butter at 2.40 for 250 g.
    expect(batchCost(phone, recipe.id)).toBe('1.70');
  });

  it('leaves a match alone when the recipe goes by weight', async () => {
    const { phone } = await importInto([flour], [pasted(200, 'g', 'plain flour')]);
    expect(selectIngredients(phone.state)).toMatchObject([
      { gramsPerCup: null, updatedAt: flour.updatedAt },
    ]);
  });

  it('never joins two different new things through a vague name', async () => {
    const sugars = ['sugar', 'caster sugar', 'granulated sugar', 'icing sugar'];
    const { added } = await importInto(
      [],
      sugars.map(name => pasted(50, 'g', name)),
    );
    expect(added.map(({ name }) => name.toLowerCase())).toEqual(sugars);
  });

  it('asks once when several ingredients fit equally', async () => {
    const ingredients = [butter, anIngredient({ name: 'Butter, salted' })];
    const { phone } = await openTestBakery({ ingredients });
    const lines = [
      pasted(1, 'tsp', 'salt'),
      pasted(100, 'g', 'butter'),
      pasted(150, 'g', 'butter'),
    ];
    const entries = linesToReview(lines, ingredients);
    expect(() => phone.act(creating(entries))).toThrow('Which butter do you use?');
    expect(selectIngredients(phone.state)).toHaveLength(2);

    const { recipe } = phone.act(creating(decidedAs(butter, 'Butter', entries)));
    expect(batchCost(phone, recipe.id)).toBe('2.40');
  });
});

test('two phones that edit different lines both keep their change', async () => {
  const { phone, addPhone } = await openTestBakery(saved);
  const tablet = await addPhone();
  for (const [index, device] of [phone, tablet].entries()) {
    const before = opened(device, sponge.id);
    const lines = before.lines.map((line, at) => (at === index ? { ...line, qty: '1' } : line));
    device.wait(1000);
    device.act(editRecipe(sponge.id, { ...before, lines }, before));
  }
  for (const device of [phone, tablet, phone]) await device.sync();
  expect(amounts(phone, sponge.id)).toEqual(['1', '1']);
});

test('a duplicate has a free name and lines of its own', async () => {
  const { phone } = await openTestBakery(saved);
  const copy = phone.act(duplicateRecipe(sponge.id));
  expect(copy.name).toBe('Vanilla sponge (copy)');
  expect(phone.act(duplicateRecipe(copy.id)).name).toBe('Vanilla sponge (copy 2)');

  const before = opened(phone, copy.id);
  phone.act(editRecipe(copy.id, { ...before, lines: before.lines.slice(1) }, before));
  expect(amounts(phone, copy.id)).toEqual(['250']);
  expect(amounts(phone, sponge.id)).toEqual(['500', '250']);
});

test('deleting names the orders that use a recipe, and they keep their costs', async () => {
  const open = anOrder({ title: 'Dinosaur cake', status: 'confirmed' });
  const using = [open, anOrder({ status: 'cancelled' })];
  const { phone } = await openTestBakery({
    ...saved,
    orders: [...using, anOrder()],
    orderRecipes: using.map(({ id }) => anOrderRecipe({ orderId: id, recipeId: sponge.id })),
  });
  expect(describeRecipeDeletion(selectOrdersUsing(phone.state, sponge.id))).toContain(
    'the open order Dinosaur cake, and in 1 past order.',
  );

  phone.act(deleteRecipe(sponge.id));
  expect(selectRecipes(phone.state)).toEqual([]);
  expect(selectOrderPricing(phone.state, open.id)?.cost.toFixed(2)).toBe('3.40');
});

test('search finds a recipe by an ingredient, after those that it finds by name', async () => {
  const { phone } = await openTestBakery({
    ...saved,
    recipes: [sponge, aRecipe({ name: 'Whipped buttercream' }), aRecipe({ name: 'Meringue' })],
  });
  expect(selectFoundRecipes(phone.state, 'BUTTER').map(({ name }) => name)).toEqual([
    'Whipped buttercream',
    'Vanilla sponge',
  ]);
});

test('thirds that add up to the stock are not called short', async () => {
  const eggs = anIngredient({ name: 'Eggs', unit: 'each', stockQty: '2' });
  const twoThirds = aRecipeLine({
    recipeId: sponge.id,
    ingredientId: eggs.id,
    qty: '0.66666667',
    unit: 'each',
  });
  const { phone } = await openTestBakery({
    ingredients: [eggs],
    recipes: [sponge],
    recipeLines: [twoThirds],
  });
  expect(selectStockWarnings(phone.state, sponge.id, '3')).toEqual({});
  expect(selectStockWarnings(phone.state, sponge.id, '4')).toEqual({
    [eggs.id]: 'Only 2 in stock',
  });
});
