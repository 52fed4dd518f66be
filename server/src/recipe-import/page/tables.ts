import { UNIT } from '../line/measures';
import { pattern } from '../words';
import { toLine, type Line } from './lines';

const CELL_BORDER = /[\t|]/;
const COLUMN_NAME =
  /^(?:ingredients?|item|name|count|amount|quantity|qty|units?|volume|weight|mass|grams?|g|metric|imperial|us|notes?|cost|price|%|baker|percent)\b/;
const UNIT_IN_HEADER = /\b(?:g|grams?|kg|ml|oz|ounces|cups)\b/;
const IGNORED_CELL = /^(?:[\d. -]*%|-*|n\/a|[£$€] ?[\d.]+)$/;
const UNIT_ONLY = pattern`^${UNIT}$`;
const NUMBER_ONLY = /^[\d ./-]+$/;

const isAmount = (cell: string): boolean => /^[~(]?\.?\d(?!\d*%|0 [a-z]*flour)/.test(cell);
const isUnit = (cell = ''): boolean => UNIT_ONLY.test(cell);

/** A row of a table, put the way that a list would have it: "2 cups (250 g) flour". */
function asListLine(cells: string[], header: string[]): string {
  const amounts: string[] = [];
  const words: string[] = [];
  cells.forEach((cell, column) => {
    const title = header[column] ?? '';
    if (IGNORED_CELL.test(cell) || /%|percent|cost|price/.test(title) || isUnit(cell)) return;
    if (NUMBER_ONLY.test(cell)) {
      const next = cells[column + 1];
      amounts.push(
        `${cell} ${(isUnit(next) ? next : UNIT_IN_HEADER.exec(title)?.[0]) ?? ''}`.trim(),
      );
    } else (isAmount(cell) ? amounts : words).push(cell);
  });
  if (words.length === 0) return amounts.join(', ');
  const [amount = '', ...equivalents] = amounts;
  return [amount, ...equivalents.map(other => `(${other})`), words.join(', ')].join(' ').trim();
}

/** Turns rows into lines, reading those with tabs or bars as a table. */
export function readRows(rows: string[]): Line[] {
  let header: string[] = [];
  return rows.map(row => {
    const line = toLine(row);
    const isRow = CELL_BORDER.test(row.trim()) && /[a-z]{3}/.test(line.spelled);
    if (!isRow || line.marker === 'number') return line;
    const cells = row.split(CELL_BORDER, 10).map(cell => toLine(cell).spelled);
    if (cells.filter(Boolean).length < 2 && line.marker !== 'none') return line;
    if (cells.filter(cell => COLUMN_NAME.test(cell)).length > 1 && !cells.some(isAmount)) {
      header = cells;
      return { ...line, spelled: 'ingredients' };
    }
    return { ...line, spelled: asListLine(cells, header) };
  });
}
