import { dec, round, type Numeric } from '../numbers/decimal';
import { formatNumber } from '../numbers/formatNumber';
import type { BaseUnit, Unit } from '../records/pantry';
import { baseUnitOf, fromBaseUnit } from './units';

export const UNIT_NAMES: Record<Unit, string> = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  ml: 'ml',
  l: 'L',
  tsp: 'tsp',
  tbsp: 'tbsp',
  floz: 'fl oz',
  cup: 'cup',
  each: 'each',
};

const SAID_IN_FRACTIONS: readonly Unit[] = ['tsp', 'tbsp', 'cup', 'each'];
const FRACTIONS: Record<string, string> = {
  '0.125': '⅛',
  '0.250': '¼',
  '0.333': '⅓',
  '0.500': '½',
  '0.667': '⅔',
  '0.750': '¾',
};

/** The small and the large unit in which a pack's own unit counts stock. */
const SHELF_UNITS: Partial<Record<Unit, [Unit, Unit]>> = {
  g: ['g', 'kg'],
  oz: ['oz', 'lb'],
  lb: ['oz', 'lb'],
  ml: ['ml', 'l'],
  floz: ['floz', 'floz'],
};

function asFraction(qty: Numeric): string | undefined {
  const whole = dec(qty).floor();
  const fraction = FRACTIONS[dec(qty).minus(whole).toFixed(3)];
  return fraction && (whole.isZero() ? fraction : whole.toFixed() + fraction);
}

/** In the unit given: "250 g", "1½ cups", or for pieces just "3". */
export function formatAmount(qty: Numeric, unit: Unit, locale: string): string {
  const number = (SAID_IN_FRACTIONS.includes(unit) && asFraction(qty)) || formatNumber(qty, locale);
  if (unit === 'each') return number;
  return `${number} ${UNIT_NAMES[unit]}${unit === 'cup' && dec(qty).gt(1) ? 's' : ''}`;
}

export interface Shelved {
  unit: BaseUnit;
  packUnit?: Unit | null;
}

export const shelvedAs = (packUnit: Unit): Shelved => ({ unit: baseUnitOf(packUnit), packUnit });

export const shelfUnitsOf = (item: Shelved): [small: Unit, large: Unit] =>
  SHELF_UNITS[item.packUnit ?? item.unit] ?? SHELF_UNITS[item.unit] ?? [item.unit, item.unit];

export function shelfUnitFor(qty: Numeric, item: Shelved): Unit {
  const [small, large] = shelfUnitsOf(item);
  return fromBaseUnit(qty, large).abs().gte(1) ? large : small;
}

/** An amount in the item's base unit, as it reads on a shelf: "1.5 kg", "750 g", "5 lb", "12". */
export function formatStock(qty: Numeric, item: Shelved, locale: string): string {
  const unit = shelfUnitFor(qty, item);
  const amount = fromBaseUnit(qty, unit);
  // Nobody weighs out 236.59 g.
  return formatAmount(amount.gte(100) ? round(amount, 0) : amount, unit, locale);
}
