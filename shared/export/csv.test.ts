import fc from 'fast-check';
import Papa from 'papaparse';
import { toCsv } from './csv';

const csvOf = (cell: string | number | null, locale = 'en-GB') =>
  toCsv([cell], locale, { Cell: value => value, Next: () => 'end' });
const lineOf = (cell: string | number | null, locale?: string) => csvOf(cell, locale).slice(12, -2);

test('a file starts with a byte order mark, and every line ends with CRLF', () => {
  expect(csvOf('Zoë')).toBe('\uFEFFCell,Next\r\nZoë,end\r\n');
  expect(toCsv([], 'en-GB', { Cell: () => '' })).toBe('\uFEFFCell\r\n');
});

test.each([
  '=1+1',
  '+44 7700 900123',
  '-2+3',
  '- no nuts',
  '@SUM(A1)',
  '\t=1',
  '\r=1',
  '  =1+1',
  '＝1+1',
  '=1+1\nsecond line',
  '-5\n+cmd',
  '07700900123',
  '447700900123',
])('%j is marked as text', text => {
  expect(lineOf(text)).toBe(`"'${text}",end`);
});

test('a refund stays a number, written as the locale’s spreadsheets expect', () => {
  expect(lineOf(-12.5)).toBe('-12.5,end');
  expect(lineOf(-12.5, 'de-DE')).toBe('-12,5;end');
  expect(lineOf(-12, 'de-DE')).toBe('-12;end');
  expect(lineOf(0.05, 'fr-FR')).toBe('0,05;end');
  expect(lineOf(125_000_000_000, 'de-DE')).toBe('125000000000;end');
  expect(lineOf(null)).toBe(',end');
});

test('any text comes back whole in one cell, and never as a formula', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ",;\'01aé🎂') });
  const locales = fc.constantFrom(['en-GB', ','], ['de-DE', ';']);
  fc.assert(
    fc.property(awkward, locales, (text, [locale, delimiter]) => {
      const { data } = Papa.parse<string[]>(csvOf(text, locale), { delimiter, newline: '\r\n' });
      const [cell = '', next] = data[1]!;
      expect([text, `'${text}`]).toContain(cell);
      expect(next).toBe('end');
      if (/^\s*[=+\-@]/.test(cell)) expect(Number(cell.replace(',', '.'))).not.toBeNaN();
    }),
    { numRuns: 500 },
  );
});
