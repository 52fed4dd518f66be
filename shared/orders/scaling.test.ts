import { scaleForServings, scaleForTin, servingsAt, servingsIfShort, type Tin } from './scaling';

const roundTin = (inches: number): Tin => ({ shape: 'round', inches });
const squareTin = (inches: number): Tin => ({ shape: 'square', inches });

test.each([
  [roundTin(6), roundTin(10), '2.78'],
  [squareTin(6), squareTin(10), '2.78'],
  [roundTin(10), roundTin(6), '0.36'],
  [roundTin(8), squareTin(8), '1.27'],
  [squareTin(8), roundTin(9), '0.99'],
  [roundTin(8), roundTin(8), '1'],
])('from %j to %j is × %s', (from, to, scale) => {
  expect(scaleForTin(from, to)).toBe(scale);
});

test('scales by servings, and never down to nothing', () => {
  expect(scaleForServings(30, 12)).toBe('2.5');
  expect(scaleForServings(20, 12)).toBe('1.67');
  expect(servingsAt('1.67', 12)).toBe(20);
  expect(scaleForServings(1, 500)).toBe('0.01');
});

test.each([
  [[['1', 12]], 80, 12],
  [[['6.67', 12]], 100, 80],
  [[['6.67', 12]], 80, null],
  [
    [
      ['4', 12],
      ['2', 16],
    ],
    80,
    null,
  ],
  [[['0.33', 300]], 100, null],
  [[], 80, null],
])('recipes at %j for %d servings fall short at %p', (lines, wanted, served) => {
  const scaled = lines.map(([scale, yieldServings]) => ({ scale, yieldServings }));
  expect(servingsIfShort(scaled, wanted)).toBe(served);
});
