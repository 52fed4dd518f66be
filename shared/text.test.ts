import { fold, initialsOf, listOf, searchFor } from './text';

test('search ignores case, accents, curly quotes and word order', () => {
  expect(searchFor('zurek LUCJA')(fold('Łucja Żurek'))).toBe(true);
  expect(searchFor('Zoë')(fold('zoe martin'))).toBe(true);
  expect(searchFor('o’neill')(fold("Sam O'Neill"))).toBe(true);
  expect(searchFor('zoe smith')(fold('Zoë Martin'))).toBe(false);
});

test('initials skip whatever is not a letter', () => {
  expect(['Wren & Whisk', '🎂 élodie', '!!'].map(initialsOf)).toEqual(['WW', 'É', '']);
});

test('a list reads as a sentence', () => {
  expect(listOf(['flour'])).toBe('flour');
  expect(listOf(['flour', 'butter', 'eggs'])).toBe('flour, butter and eggs');
  expect(listOf(['flour', 'butter', 'eggs', 'milk'], 2)).toBe('flour, butter and 2 more');
});
