import { remember } from '../../../../shared/remember';
import { UNIT } from '../line/measures';
import { anyOf, hasWord, pattern } from '../words';
import { isFact } from './asides';
import { spell, toLine, withoutMarkup, type Line } from './lines';

interface Table {
  border: RegExp;
  /** Empty until a header row is met. */
  columns: string[];
}

const MOST_COLUMNS = 10;
const TAB_OR_BAR = /[\t|]/;
/** These part cells only under a header row that uses them, and never inside quotes. */
const PUNCTUATION_BORDERS = [';', ','].map(mark => pattern`${mark}(?<!(?:^|${mark})"[^"]{1,200})`);
const COLUMN_NAME = pattern`^${anyOf(`ingredients? item name count amount quantity qty units? volume
  weight mass grams? g metric imperial us notes? cost price baker percent`)}\b`;
const UNIT_IN_HEADER = /\b(?:g|grams?|kg|ml|oz|ounces|cups)\b/;
const IGNORED_COLUMN = /%|percent|cost|price/;
const IGNORED_CELL = /^(?:[\d. -]*%|-*|#?n\/a|#\S+[!?]|[£$€] ?[\d.]+)$/;
const UNIT_ONLY = pattern`^${UNIT}$`;
const NUMBER_ONLY = /^[\d ./-]+$/;

const isAmount = (cell: string): boolean => /^[~(]?\.?\d(?!\d*%|0 [a-z]*flour)/.test(cell);

const cellsOf = (row: string, border: RegExp): string[] =>
  row.split(border, MOST_COLUMNS).map(cell => spell(withoutMarkup(cell.replace(/^"|"$/g, ''))));

function asHeader(row: string): Table | undefined {
  if (/\d/.test(row)) return;
  const border = [TAB_OR_BAR, ...PUNCTUATION_BORDERS].find(mark => mark.test(row.trim()));
  const columns = border ? cellsOf(row, border) : [];
  const isHeader = columns.filter(cell => COLUMN_NAME.test(cell)).length > 1;
  return border && isHeader ? { border, columns } : undefined;
}

/** A row put the way that a list would have it: "2 cups (250 g) flour". */
function asListLine(cells: string[], columns: string[]): string {
  const unitCell = cells.find(cell => UNIT_ONLY.test(cell));
  const amounts: string[] = [];
  const words: string[] = [];
  cells.forEach((cell, at) => {
    const column = columns[at] ?? '';
    if (cell === unitCell || IGNORED_CELL.test(cell) || IGNORED_COLUMN.test(column)) return;
    const unit = NUMBER_ONLY.test(cell) && (UNIT_IN_HEADER.exec(column)?.[0] ?? unitCell);
    (isAmount(cell) ? amounts : words).push(unit ? `${cell} ${unit}` : cell);
  });
  if (words.length === 0) return amounts.join(', ');
  const [amount = '', ...equivalents] = amounts;
  return [amount, ...equivalents.map(other => `(${other})`), words.join(', ')].join(' ').trim();
}

/** Turns rows into lines, reading those that have cells as a table. */
export function readRows(rows: string[]): Line[] {
  let table: Table = { border: TAB_OR_BAR, columns: [] };
  const lineFor = remember(toLine);
  return rows.map(row => {
    const line = lineFor(row);
    if (!hasWord(line.spelled) || line.marker === 'number') return line;
    const header = asHeader(row);
    table = header ?? table;
    if (!table.border.test(row.trim()) || (!header && isFact(line.spelled))) return line;
    const spelled = header ? 'ingredients' : asListLine(cellsOf(row, table.border), table.columns);
    return { ...line, spelled };
  });
}
