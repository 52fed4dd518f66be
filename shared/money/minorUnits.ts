import { dec, round, type Decimal } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import { remember } from '../remember';
import { currencyOf } from './currency';

interface MinorUnits {
  /** "12.50" is 1250 pence. */
  count: (amount: DecimalText) => number;
  toAmount: (units: number) => Decimal;
}

/** For totals over thousands of orders: whole pence add up as exactly as decimals, and far faster. */
export const minorUnitsOf = remember((currency: string): MinorUnits => {
  const { minorDigits } = currencyOf(currency);
  const perMajor = 10 ** minorDigits;
  return {
    count: remember(amount => {
      const point = amount.indexOf('.');
      const isWhole = point < 0 || amount.length - point - 1 <= minorDigits;
      return isWhole
        ? Math.round(Number(amount) * perMajor)
        : round(amount, minorDigits).times(perMajor).toNumber();
    }),
    toAmount: units => dec(units).div(perMajor),
  };
});
