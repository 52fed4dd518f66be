import fc from 'fast-check';
import { COMMON_INGREDIENTS } from '../pantry/commonIngredients';
import { ingredientKey, pantryMatcher } from './matching';

const matchIn = (names: string[], name: string) =>
  pantryMatcher(names.map(item => ({ name: item })))(name);

describe('matching a pasted name to the pantry', () => {
  it.each([
    ['unsalted butter', 'Butter, unsalted'],
    ['butter', 'Butter, unsalted'],
    ['softened unsalted butter', 'Butter'],
    ['large eggs', 'Eggs, large'],
    ['EGG', 'Eggs, large'],
    ['large free-range eggs', 'Eggs'],
    ['all-purpose flour', 'Flour (plain) 1.5kg'],
    ['self rising flour', 'Flour, self-raising'],
    ["confectioners' sugar", 'Icing sugar'],
    ['icing sugar', 'Powdered Sugar'],
    ['baking soda', 'Bicarbonate of soda'],
    ['creme fraiche', 'Crème fraîche'],
    ['semi-sweet chocolate', 'Dark chocolate 54%'],
    ['milk chocolate', 'Chocolate, milk'],
    ['red food coloring', 'Food colouring, red'],
    ['freeze-dried raspberry', 'Raspberries, freeze dried'],
  ])('finds %s as %s', (pasted, stocked) => {
    expect(matchIn(['Salt', stocked, 'Peanut butter'], pasted).match).toEqual({ name: stocked });
  });

  it.each([
    ['butter', 'Buttermilk'],
    ['butter', 'Peanut butter'],
    ['salted butter', 'Butter, unsalted'],
    ['caster sugar', 'Icing sugar'],
    ['caster sugar', 'Granulated sugar'],
    ['sugar', 'Icing sugar'],
    ['flour', 'Self-raising flour'],
    ['flour', 'Flour (gluten-free)'],
    ['baking soda', 'Baking powder'],
    ['egg yolks', 'Eggs'],
    ['large eggs', 'Eggs, medium'],
    ['milk', 'Coconut milk'],
    ['chocolate milk', 'Milk chocolate'],
    ['hot chocolate', 'Chocolate'],
    ['cream', 'Cream cheese'],
    ['fresh ginger', 'Ground ginger'],
    ['almonds', 'Ground almonds'],
  ])('keeps %s apart from %s', (one, other) => {
    expect(matchIn([other], one).match).toBeNull();
    expect(matchIn([one], other).match).toBeNull();
  });

  it('leaves the choice to the baker when several fit', () => {
    expect(matchIn(['Butter, salted', 'Butter, unsalted', 'Peanut butter'], 'butter')).toEqual({
      match: null,
      candidates: [{ name: 'Butter, salted' }, { name: 'Butter, unsalted' }],
      ambiguous: true,
    });
  });

  it('prefers the closer of two that fit', () => {
    expect(matchIn(['Butter', 'Unsalted butter'], 'butter').match?.name).toBe('Butter');
    expect(matchIn(['Eggs', 'Eggs, large'], 'large egg').match?.name).toBe('Eggs, large');
  });

  it('offers near misses when nothing fits', () => {
    expect(matchIn(['Icing sugar', 'Caster sugar', 'Eggs'], 'golden caster sugar')).toEqual({
      match: null,
      candidates: [{ name: 'Caster sugar' }],
      ambiguous: false,
    });
  });

  it('never takes one common ingredient for another', () => {
    const anyPantry = fc.shuffledSubarray([...COMMON_INGREDIENTS]);
    fc.assert(
      fc.property(anyPantry, fc.constantFrom(...COMMON_INGREDIENTS), (pantry, item) => {
        const { match } = pantryMatcher(pantry)(item.name.toUpperCase());
        expect(match).toBe(pantry.includes(item) ? item : null);
      }),
    );
  });
});

it('gives one key to names that should become one ingredient', () => {
  expect(ingredientKey('Powdered sugar')).toBe(ingredientKey('sifted icing sugar'));
  expect(ingredientKey('tonka beans')).toBe(ingredientKey('Tonka bean'));
  expect(ingredientKey('butter')).not.toBe(ingredientKey('buttermilk'));
});
