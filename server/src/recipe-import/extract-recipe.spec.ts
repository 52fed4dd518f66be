import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { LIMITS } from '../../../shared/limits';
import { ingredientSchema } from '../../../shared/records/pantry';
import { recipeLineSchema, recipeSchema } from '../../../shared/records/recipe';
import { extractRecipe } from './extract-recipe';

const FOLDER = join(__dirname, '../../test/recipes');
const SAMPLES = readdirSync(FOLDER).map(file => {
  const [paste, expected] = readFileSync(join(FOLDER, file), 'utf8').split('=== reads as ===');
  return { file, paste: paste!, expected: expected!.trim() };
});

function summarise(paste: string) {
  const { title, yieldServings, lines } = extractRecipe(paste);
  return [
    ...(title ? [`title: ${title}`] : []),
    ...(yieldServings ? [`serves: ${yieldServings}`] : []),
    ...lines.map(({ qty, unit, name }) => (qty === null ? name : `${qty} ${unit} ${name}`)),
  ].join('\n');
}

describe.each(SAMPLES)('$file', ({ paste, expected }) => {
  it('is read', () => {
    expect(summarise(paste)).toBe(expected);
  });

  it('reads the same whatever its line ends, spaces and blank lines', () => {
    for (const variant of [
      paste.replaceAll('\n', '\r\n'),
      paste.replaceAll('\n', '\r'),
      paste.replaceAll('\n', ' \n\n  '),
      paste.replace(/\n+/g, '\n'),
      paste.replaceAll(' ', '\u00A0'),
      paste.replaceAll(' ', '  '),
      `\uFEFF${paste.normalize('NFD')}`,
    ]) {
      expect(extractRecipe(variant)).toEqual(extractRecipe(paste));
    }
  });

  it('reads the same whatever its capitals', () => {
    const spelledOut = paste.replaceAll(' t ', ' tsp ').replaceAll(' T ', ' tbsp ');
    expect(summarise(spelledOut.toUpperCase()).toLowerCase()).toBe(expected.toLowerCase());
    expect(summarise(spelledOut.toLowerCase())).toBe(expected.toLowerCase());
  });
});

it('returns each line as pasted, and the method without the notes', () => {
  const paste =
    'Oat bars\nServes 9\n• 200g Oats (jumbo)\nMethod\n1. Mix.\n2. Bake.\nNotes\nThey freeze well.';
  expect(extractRecipe(paste)).toEqual({
    title: 'Oat bars',
    yieldServings: 9,
    lines: [{ name: 'oats', qty: 200, unit: 'g', text: '• 200g Oats (jumbo)' }],
    method: '1. Mix.\n2. Bake.',
  });
});

it('finds a method that has no heading', () => {
  const paste = 'We make these every week.\n200g oats\n90g honey\nMix well.\nBake until golden.';
  expect(extractRecipe(paste).method).toBe('Mix well.\nBake until golden.');
});

it('does not take a tin size for a yield', () => {
  expect(extractRecipe('Makes 2 x 20cm layers\n3 eggs').yieldServings).toBeUndefined();
});

describe('whatever is pasted, the result can be saved', () => {
  const PIECES = [
    ...['1', '0', '999999', '½', '1/0', '2,5', ' x ', 'g', ' cup', ' minus ', ' plus ', ' or '],
    ...[' eggs', ' flour', 'cake', 'Serves ', 'Method', 'Ingredients', 'Mix ', 'a'.repeat(199)],
    ...[' ', '\n', '\n', '\t', '|', '(', ')', ',', ':', '.', '-', '*', '\0', '\uD83C', '𝐚', '🎂'],
  ];

  function expectSavable(paste: string) {
    const { lines, title = 'Untitled', yieldServings = 1, method } = extractRecipe(paste);
    const checks = [
      recipeSchema.shape.name.safeParse(title),
      recipeSchema.shape.yieldServings.safeParse(yieldServings),
      recipeSchema.shape.method.safeParse(method),
      ...lines.flatMap(({ name, qty, unit }) => [
        ingredientSchema.shape.name.safeParse(name),
        recipeLineSchema.shape.qty.safeParse(String(qty ?? 0)),
        recipeLineSchema.shape.unit.safeParse(unit ?? 'g'),
      ]),
    ];
    expect(checks.flatMap(check => check.error?.issues ?? [])).toEqual([]);
  }

  it('holds for jumbled text', () => {
    const jumble = fc.array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(jumble, pieces => expectSavable(pieces.join(''))),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('holds for one piece repeated up to the limit', () => {
    for (const piece of PIECES) expectSavable('1 g '.padEnd(LIMITS.recipeTextLength, piece));
  });
});
