import { Decimal } from 'decimal.js';
import { LIMITS } from '../limits';
import type { DecimalText } from '../records/fields';

export type { Decimal };
export type Numeric = Decimal | DecimalText | number;

const Exact = Decimal.clone({ precision: 34, rounding: Decimal.ROUND_HALF_UP });
const TRUSTED_PLACES = 18;

export const dec = (value: Numeric): Decimal => new Exact(value);

export const ZERO = dec(0);

export const sum = (values: readonly Numeric[]): Decimal =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const atLeastZero = (value: Decimal): Decimal => (value.isNegative() ? ZERO : value);

/** Half up. Thirds that add up to exactly a half come out a hair under it, so that goes first. */
export const round = (value: Numeric, places: number): Decimal =>
  dec(value).toDecimalPlaces(TRUSTED_PLACES).toDecimalPlaces(places);

/** As a record stores it. */
export const toDecimalText = (value: Numeric): DecimalText =>
  round(value, LIMITS.decimalPlaces).toFixed();
