import { dec, ZERO, type Decimal, type Numeric } from '../numbers/decimal';
import type { BaseUnit, Ingredient, Unit } from '../records/pantry';

const ML_PER_CUP = dec('236.5882365');
const GRAMS_PER_POUND = dec('453.59237');

/** Cups, spoons and fluid ounces are the US ones. */
const SIZES: Record<Unit, { base: BaseUnit; size: Decimal }> = {
  g: { base: 'g', size: dec(1) },
  kg: { base: 'g', size: dec(1000) },
  oz: { base: 'g', size: GRAMS_PER_POUND.div(16) },
  lb: { base: 'g', size: GRAMS_PER_POUND },
  ml: { base: 'ml', size: dec(1) },
  l: { base: 'ml', size: dec(1000) },
  tsp: { base: 'ml', size: ML_PER_CUP.div(48) },
  tbsp: { base: 'ml', size: ML_PER_CUP.div(16) },
  floz: { base: 'ml', size: ML_PER_CUP.div(8) },
  cup: { base: 'ml', size: ML_PER_CUP },
  each: { base: 'each', size: dec(1) },
};

type Measured = Pick<Ingredient, 'unit' | 'gramsPerCup'>;

/** A cup weight settles `needsCupWeight`. Nothing turns pieces into grams or millilitres. */
export type UnitMismatch = 'needsCupWeight' | 'piecesAndMeasures';

export const baseUnitOf = (unit: Unit): BaseUnit => SIZES[unit].base;

/** 1.5 kg as 1500. */
export const toBaseUnit = (qty: Numeric, unit: Unit): Decimal => SIZES[unit].size.times(qty);

/** 1500 as 1.5 kg. */
export const fromBaseUnit = (qty: Numeric, unit: Unit): Decimal => dec(qty).div(SIZES[unit].size);

export function unitMismatch(unit: Unit, ingredient: Measured): UnitMismatch | null {
  const base = baseUnitOf(unit);
  if (base === ingredient.unit) return null;
  if (base === 'each' || ingredient.unit === 'each') return 'piecesAndMeasures';
  return ingredient.gramsPerCup ? null : 'needsCupWeight';
}

/** The amount in the ingredient's own unit, or null on a mismatch. "As needed" fits any unit. */
export function inUnitOf(ingredient: Measured, qty: Numeric, unit: Unit): Decimal | null {
  const amount = toBaseUnit(qty, unit);
  if (amount.isZero()) return ZERO;
  if (baseUnitOf(unit) === ingredient.unit) return amount;
  if (!ingredient.gramsPerCup || unitMismatch(unit, ingredient)) return null;
  return ingredient.unit === 'g'
    ? amount.times(ingredient.gramsPerCup).div(ML_PER_CUP)
    : amount.times(ML_PER_CUP).div(ingredient.gramsPerCup);
}
