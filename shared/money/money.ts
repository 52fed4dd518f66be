import { round, type Decimal, type Numeric } from '../numbers/decimal';
import { numberForEditing, punctuate } from '../numbers/formatNumber';
import { notationOf } from '../numbers/notation';
import type { DecimalText } from '../records/fields';
import { currencyOf } from './currency';

export interface MoneyStyle {
  currency: string;
  locale: string;
}

/** Half up to the currency's minor unit. Only for a figure that is shown, charged or frozen. */
export const roundMoney = (amount: Numeric, currency: string): Decimal =>
  round(amount, currencyOf(currency).minorDigits);

/** Rounded, as a record stores it: "71.43". */
export const toMoneyText = (amount: Numeric, currency: string): DecimalText =>
  roundMoney(amount, currency).toFixed(currencyOf(currency).minorDigits);

/** "£1,250.00", "−£4.20", "KWD 71.429" or "2,35 €". Pass 0 `places` for a headline figure. */
export function formatMoney(amount: Numeric, style: MoneyStyle, places?: number): string {
  const { symbol, minorDigits } = currencyOf(style.currency);
  const rounded = round(amount, places ?? minorDigits);
  const digits = punctuate(rounded.abs().toFixed(places ?? minorDigits), style.locale);
  const minus = rounded.lt(0) ? '−' : '';
  if (notationOf(style.locale).symbolLast) return `${minus}${digits}\u00A0${symbol}`;
  const gap = /[A-Za-zÀ-ž]$/.test(symbol) ? '\u00A0' : '';
  return minus + symbol + gap + digits;
}

/** A stored amount as a field shows it: "2.50". */
export const moneyForEditing = (amount: Numeric | null, style: MoneyStyle): string =>
  numberForEditing(amount, style.locale, currencyOf(style.currency).minorDigits);
