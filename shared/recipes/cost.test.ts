import fc from 'fast-check';
import { anIngredient } from '../../test/support/records';
import { toMoneyText } from '../money/money';
import { toDecimalText } from '../numbers/decimal';
import { formatAmount, formatStock } from '../pantry/amounts';
import { costLine, costRecipe } from './cost';

const pounds = amount => toMoneyText(amount, 'GBP');
const lineOf = (ingredient, qty, unit) => ({ ingredientId: ingredient.id, qty, unit });
const cost = (ingredient, qty, unit) => costLine(lineOf(ingredient, qty, unit), ingredient);
const butter = anIngredient({ packSize: '250', packPrice: '2.40', gramsPerCup: '227' });

test('600 g from a 1.5 kg pack at 1.35 costs 0.54, and 0.09 for each of six', () => {
  const flour = anIngredient({ packSize: '1500', packPrice: '1.35' });
  const { batch, serving } = costRecipe([lineOf(flour, '0.6', 'kg')], 6, () => flour);
  expect([pounds(batch), pounds(serving)]).toEqual(['0.54', '0.09']);
});

test('spoons become grams through the cup weight', () => {
  const line = cost(butter, '3', 'tbsp');
  expect([toDecimalText(line.amount), pounds(line.cost)]).toEqual(['42.5625', '0.41']);
});

test('a unit that cannot be converted is a mismatch, never a cost of zero', () => {
  const mismatch = { cost: null, gap: 'unitMismatch' };
  expect(cost({ ...butter, gramsPerCup: null }, '3', 'tbsp')).toMatchObject(mismatch);
  expect(cost(butter, '3', 'each')).toMatchObject(mismatch);
  expect(cost({ ...butter, unit: 'each' }, '3', 'g')).toMatchObject(mismatch);
});

test('an ingredient that needs a price leaves the recipe incomplete', () => {
  const cordial = anIngredient({ packPrice: '0', needsPrice: true });
  expect(costRecipe([lineOf(cordial, '50', 'g')], 1, () => cordial).isComplete).toBe(false);
});

test('the same amount costs the same in any unit', () => {
  const sameAmounts = fc.constantFrom(
    ['kg', 'g', 1000],
    ['lb', 'oz', 16],
    ['cup', 'tsp', 48],
    ['l', 'ml', 1000],
  );
  fc.assert(
    fc.property(fc.nat(500), sameAmounts, (qty, [large, small, perLarge]) => {
      expect(pounds(cost(butter, String(qty), large).cost)).toBe(
        pounds(cost(butter, String(qty * perLarge), small).cost),
      );
    }),
  );
});

test('amounts read as a baker says them', () => {
  expect(formatAmount('1.5', 'cup', 'en-GB')).toBe('1½ cups');
  expect(formatAmount('0.66666667', 'cup', 'en-GB')).toBe('⅔ cup');
  expect(formatStock('1500', { unit: 'g' }, 'de-DE')).toBe('1,5 kg');
  expect(formatStock('750', { unit: 'g', packUnit: 'kg' }, 'en-GB')).toBe('750 g');
  expect(formatStock('2267.96185', { unit: 'g', packUnit: 'lb' }, 'en-US')).toBe('5 lb');
  expect(formatStock(12, { unit: 'each' }, 'en-GB')).toBe('12');
});
