import { Decimal } from 'decimal.js';
import { LIMITS } from '../limits';
import type { DecimalText } from '../records/fields';

export type { Decimal };
export type Numeric = Decimal | DecimalText | number;

const Exact = Decimal.clone({ precision: 34, rounding: Decimal.ROUND_HALF_UP });
/** A division that does not end, such as 1 ÷ 3, leaves an error only in the places after these. */
const TRUSTED_PLACES = 18;

export const dec = (value: Numeric): Decimal => new Exact(value);

export const ZERO = dec(0);

export const sum = (values: readonly Numeric[]): Decimal =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const atLeastZero = (value: Decimal): Decimal => (value.isNegative() ? ZERO : value);

/** Half up. The first rounding turns 0.4999…9, left by dividing, back into the 0.5 that it means. */
export const round = (value: Numeric, places: number): Decimal =>
  dec(value).toDecimalPlaces(TRUSTED_PLACES).toDecimalPlaces(places);

/** Plain digits, rounded to the decimal places that a record can hold. */
export const toDecimalText = (value: Numeric): DecimalText =>
  round(value, LIMITS.decimalPlaces).toFixed();
