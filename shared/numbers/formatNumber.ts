import { dec, round, type Numeric } from './decimal';
import { notationOf } from './notation';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

/** "1234.50" as "1,234.50", or however the locale writes it. */
export function punctuate(digits: string, locale: string): string {
  const { decimalMark, groupMark, groupsInLakhs } = notationOf(locale);
  const [whole = '', fraction] = digits.split('.');
  const grouped = whole.replace(groupsInLakhs ? LAKHS : THOUSANDS, groupMark).replace('-', '−');
  return fraction ? grouped + decimalMark + fraction : grouped;
}

/** With up to `places` decimals and no trailing zeros: "1,250", "2.78". */
export const formatNumber = (value: Numeric, locale: string, places = 2): string =>
  punctuate(round(value, places).toFixed(), locale);

/** "32.4%", or a dash where there is none, as for the margin on a price of zero. */
export const formatPercent = (value: Numeric | null, locale: string): string =>
  value === null ? '–' : `${formatNumber(value, locale, 1)}%`;

/** A stored number as a field shows it, such that `readNumber` gives the same number back. */
export function numberForEditing(value: Numeric | null, locale: string, leastPlaces = 0): string {
  if (value === null) return '';
  const number = dec(value);
  return number
    .toFixed(Math.max(leastPlaces, number.decimalPlaces()))
    .replace('.', notationOf(locale).decimalMark);
}

/** Unrounded, for one that the baker chose: "30%" or "33.33%". */
export const formatExactPercent = (percent: Numeric, locale: string): string =>
  `${numberForEditing(percent, locale)}%`;
