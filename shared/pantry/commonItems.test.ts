import { COMMON_INGREDIENTS } from './commonIngredients';
import {
  familyOf,
  findCommonIngredient,
  starterIngredients,
  suggestIngredients,
  suggestSupplies,
} from './commonItems';

const names = (items: { name: string }[]) => items.map(item => item.name);

describe('common items', () => {
  it('finds each by its own name', () => {
    for (const item of COMMON_INGREDIENTS) expect(findCommonIngredient(item.name)).toBe(item);
  });

  it('finds a cup weight by an American or a looser name', () => {
    expect(findCommonIngredient('Flour, All Purpose')).toMatchObject({ gramsPerCup: '125' });
    expect(findCommonIngredient('butter')).toMatchObject({ unit: 'g', gramsPerCup: '227' });
    expect(findCommonIngredient('cocoa butter')).toBeUndefined();
  });

  it('can weigh every liquid', () => {
    expect(COMMON_INGREDIENTS.filter(item => item.unit === 'ml' && !item.gramsPerCup)).toEqual([]);
  });

  it('offers a dozen to start with', () => {
    expect(starterIngredients('en-GB')).toHaveLength(12);
    for (const { name, gramsPerCup } of starterIngredients('en-US'))
      expect(findCommonIngredient(name)).toMatchObject({ gramsPerCup });
  });

  it.each([
    ['Peanut butter', 'nuts'],
    ['Spelt flour', 'flour'],
    ['Sugar, coconut', 'sugar'],
    ['Ruby chocolate callets', 'chocolate'],
    ['Isomalt', 'other'],
  ])('puts %s with %s', (name, family) => {
    expect(familyOf(name)).toBe(family);
  });

  it('suggests names that start with the typed text before those that contain it', () => {
    expect(names(suggestIngredients(' CAST', 'en-GB'))).toEqual([
      'Caster sugar',
      'Golden caster sugar',
    ]);
    expect(names(suggestIngredients('flour, self r', 'en-GB'))).toEqual(['Self-raising flour']);
    expect(names(suggestIngredients('powdered s', 'en-GB'))).toEqual(['Icing sugar']);
    expect(names(suggestIngredients('powd', 'en-US'))[0]).toBe('Powdered sugar');
    expect(suggestIngredients(' ', 'en-GB')).toEqual([]);
  });

  it('suggests supplies with their category', () => {
    expect(suggestSupplies('drum')).toEqual([{ name: 'Cake drum, 12 inch', category: 'board' }]);
  });
});
