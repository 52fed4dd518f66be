import { newEntry } from '../recipes/plan';
import { pasteRefusal, recipeForm, recipeValues } from './recipeForm';
import { lineValues, readLine } from './recipeLineForm';

test.each([
  ['', 'Enter how many one batch serves'],
  ['0', 'Enter 1 or more'],
  ['2.5', 'Enter a whole number'],
])('a yield of "%s" is refused', (yieldServings, message) => {
  const values = { ...recipeValues({ name: 'Sponge' }), yieldServings };
  expect(recipeForm('en-GB').safeParse(values).error?.issues[0]?.message).toBe(message);
});

test('20,000 characters can be read, and one more is refused with both figures', () => {
  expect(pasteRefusal('a'.repeat(20_000), 'en-GB')).toBeNull();
  expect(pasteRefusal('a'.repeat(20_001), 'en-GB')).toContain('20,001 of 20,000');
});

test.each([
  ['0.66666667', 'en-GB', '⅔'],
  ['0.333', 'en-GB', '0.333'],
  ['1.5', 'de-DE', '1½'],
  ['1.375', 'de-DE', '1,375'],
  ['0', 'en-GB', ''],
])('%s cups opens in %s as "%s" and saves unchanged', (qty, locale, shown) => {
  const entry = { ...newEntry('flour', 'cup'), qty };
  const values = lineValues(entry, locale);
  expect(values.qty).toBe(shown);
  expect(readLine(entry, values, locale)).toEqual({ entry, errors: {} });
});
