import { dec, round, type Decimal, type Numeric } from '../numbers/decimal';
import type { DecimalText } from '../records/fields';
import { remember } from '../remember';
import { currencyOf } from './currency';

interface MinorUnits {
  /** "12.50" is 1250 pence. */
  count: (amount: DecimalText) => number;
  /** Rounds half up. */
  fromAmount: (amount: Numeric) => number;
  toAmount: (units: number) => Decimal;
}

/** For totals over thousands of orders: whole pence add up as exactly as decimals, and far faster. */
export const minorUnitsOf = remember((currency: string): MinorUnits => {
  const { minorDigits } = currencyOf(currency);
  const perMajor = 10 ** minorDigits;
  const fromAmount = (amount: Numeric): number =>
    round(amount, minorDigits).times(perMajor).toNumber();
  return {
    count: remember(amount => {
      const point = amount.indexOf('.');
      const isWhole = point < 0 || amount.length - point - 1 <= minorDigits;
      return isWhole ? Math.round(Number(amount) * perMajor) : fromAmount(amount);
    }),
    fromAmount,
    toAmount: units => dec(units).div(perMajor),
  };
});
