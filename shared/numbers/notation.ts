import { remember } from '../remember';

/** How a locale writes numbers. */
interface Notation {
  decimalMark: '.' | ',';
  groupMark: string;
  /** 12,34,567 rather than 1,234,567. */
  groupsInLakhs: boolean;
  symbolLast: boolean;
}

const NO_BREAK_SPACE = '\u00A0';

/** Read from samples, because Hermes on iOS has no `formatToParts`. */
export const notationOf = remember((locale: string): Notation => {
  const number = new Intl.NumberFormat(locale).format(1234567.5);
  const price = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1);
  return {
    decimalMark: number.endsWith(',5') ? ',' : '.',
    groupMark: (/4(\D)5/.exec(number)?.[1] ?? ',').replace(/\s/, NO_BREAK_SPACE),
    groupsInLakhs: /^12\D34/.test(number),
    symbolLast: price.startsWith('1'),
  };
});
