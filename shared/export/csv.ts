import Papa from 'papaparse';
import { notationOf } from '../numbers/notation';

type Cell = string | number | null | undefined;

/** A spreadsheet's columns in order, by heading. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Without it, Excel reads "Zoë" in the computer's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^(?!-\d+(,\d+)?$)\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** As a number, it would lose its leading zero or turn into 4.477E+11. */
const BARE_PHONE_NUMBER = /^(0\d+|\d{12,})$/;
/** These get an apostrophe in front, which makes a spreadsheet take them as text. */
const NOT_READ_AS_TEXT = new RegExp(`${FORMULA.source}|${BARE_PHONE_NUMBER.source}`);

/** Where decimals are written 2,35, spreadsheets expect that, and semicolons between cells. */
export function toCsv<Row>(rows: readonly Row[], locale: string, columns: Columns<Row>): string {
  const usesComma = notationOf(locale).decimalMark === ',';
  const written = (cell: Cell): Cell =>
    usesComma && typeof cell === 'number' && !Number.isInteger(cell)
      ? String(cell).replace('.', ',')
      : cell;

  const readers = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map(row => readers.map(read => written(read(row))))];
  const lines = Papa.unparse(table, {
    delimiter: usesComma ? ';' : ',',
    newline: '\r\n',
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
    escapeFormulae: NOT_READ_AS_TEXT,
  });
  return `${BYTE_ORDER_MARK}${lines}\r\n`;
}
