import { isCurrencySign } from '../money/currency';
import { dec, type Decimal } from './decimal';
import { notationOf } from './notation';

interface NumberReading {
  value: Decimal;
  /** Only the locale settled it, as with "1,500", so the field should show how it was read. */
  ambiguous: boolean;
}

const LONGEST_NUMBER = 60;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
// Arabic, Persian, Devanagari and Bengali keypads each have their own run of ten digits.
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const SIGNS_AROUND_DIGITS =
  /^(-?) ?([^\d\s.,-]+\.(?= )|[^\d\s.,-]*) ?(-?)([\d.,].*?) ?([^\d\s.,][^\d\s]*)?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d*[1-9]\d*)$/;
const GROUPED =
  /^([1-9]\d{0,2}(?:(?:,\d\d)+(?=,\d{3}))?([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUP_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN = /^(?=.*\d)\d*[.,]?\d*$/;

/** Reads a number as people type it ("2,35", "£2.35", "1 500", "1½"), or gives null. */
export function readNumber(typed: string, locale: string): NumberReading | null {
  const text = tidy(typed);
  const parts = text.length <= LONGEST_NUMBER && SIGNS_AROUND_DIGITS.exec(text);
  if (!parts) return null;

  const [, minus, before = '', innerMinus, digits = '', after = ''] = parts;
  if (!isLeadingSign(before) || !isTrailingSign(after)) return null;

  // In "Rs.500" the stop belongs to the abbreviation; in "$.50" it is the decimal point.
  const reading = readDigits(/[a-z]$/i.test(before) ? digits.replace(/^\./, '') : digits, locale);
  return reading && (minus || innerMinus) ? { ...reading, value: reading.value.neg() } : reading;
}

function tidy(typed: string): string {
  return typed
    .replace(VULGAR_FRACTION, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(/[\uFF01-\uFFE6]/g, fullWidth => fullWidth.normalize('NFKC'))
    .replace(/[\u0660-\u09EF]/g, westernDigit)
    .replace(/⁄/g, '/')
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,/]-$/, '');
}

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = OTHER_ZEROS.find(start => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

const isLeadingSign = (sign: string): boolean =>
  sign === '' || sign === '%' || isCurrencySign(sign.replace(/\.$/, ''));

// After a number, "2k", "50p", "1.5L" and "2 kgs" are not currencies, though some look like them.
const isTrailingSign = (sign: string): boolean =>
  !/^([a-z]|kgs)\.?$/i.test(sign) && isLeadingSign(sign);

function readDigits(digits: string, locale: string): NumberReading | null {
  const [, whole = '0', above, below] = FRACTION.exec(digits) ?? [];
  if (above && below) return { value: dec(above).div(below).plus(whole), ambiguous: false };

  const onlyMark = GROUP_OR_DECIMAL.exec(digits)?.[1];
  const ambiguous = onlyMark !== undefined;
  const [, groups, , fraction = ''] = GROUPED.exec(digits) ?? [];
  if (groups && onlyMark !== notationOf(locale).decimalMark) {
    return { value: dec(`${groups.replace(/\D/g, '')}.${fraction}`), ambiguous };
  }
  return PLAIN.test(digits) ? { value: dec(digits.replace(',', '.')), ambiguous } : null;
}
