import { dec, type Decimal, type Numeric } from '../numbers/decimal';
import { formatAmount } from '../pantry/amounts';
import { baseUnitOf, fromBaseUnit, toBaseUnit } from '../pantry/units';
import type { Unit } from '../records/pantry';
import type { RecipeLine } from '../records/recipe';

const TSP_IN_A_PINCH = '0.0625';
const TSP_IN_A_TBSP = 3;
const CLOSE_ENOUGH = 0.02;

/** Into how many parts kitchen scales, cups and spoons can split each unit. */
const MEASURABLE_PARTS: Partial<Record<Unit, number[]>> = {
  g: [1],
  ml: [1],
  tsp: [4],
  tbsp: [4],
  cup: [4, 3],
  each: [4],
};

function measurable(amount: Decimal, unit: Unit): Decimal {
  const [nearest] = (MEASURABLE_PARTS[unit] ?? [])
    .map(parts => amount.times(parts).round().div(parts))
    .map(rounded => ({ rounded, error: rounded.minus(amount).abs() }))
    .sort((a, b) => a.error.comparedTo(b.error));
  return nearest?.error.lte(amount.times(CLOSE_ENOUGH)) ? nearest.rounded : amount;
}

function handiestUnit(amount: Decimal, unit: Unit, isScaled: boolean): Unit {
  if ((unit === 'kg' || unit === 'l') && amount.decimalPlaces() > 2) return baseUnitOf(unit);
  const fillsTablespoons = unit === 'tsp' && amount.mod(TSP_IN_A_TBSP).isZero();
  const hasNoCupMeasure = unit === 'cup' && amount.lt(1) && amount.times(8).mod(2).eq(1);
  return isScaled && (fillsTablespoons || hasNoCupMeasure) ? 'tbsp' : unit;
}

/** As a baker would measure it: "626 g", not 625.5, and "2 tbsp", not 6 tsp. Costs stay exact. */
export function formatLineAmount(
  { qty, unit }: Pick<RecipeLine, 'qty' | 'unit'>,
  locale: string,
  scale: Numeric = 1,
): string {
  const amount = dec(qty).times(scale);
  if (amount.isZero()) return 'as needed';
  if (unit === 'tsp' && amount.eq(TSP_IN_A_PINCH)) return 'a pinch';

  const isScaled = !dec(scale).eq(1);
  const shown = handiestUnit(amount, unit, isScaled);
  const converted = shown === unit ? amount : fromBaseUnit(toBaseUnit(amount, unit), shown);
  return formatAmount(isScaled ? measurable(converted, shown) : converted, shown, locale);
}
