import { formatMoney, type MoneyStyle } from '../money/money';
import { dec } from '../numbers/decimal';
import type { Unit } from '../records/pantry';
import { formatAmount, formatStock, shelfUnitsOf, UNIT_NAMES } from './amounts';
import { unitPriceOf, type PantryItem } from './items';
import { fromBaseUnit, toBaseUnit } from './units';

const PER_UNIT: Partial<Record<Unit, string>> = { each: 'each', l: 'per litre' };

/** As printed on the pack: "1.5 kg", "16 oz", "12". */
export const formatPack = (item: PantryItem, locale: string): string =>
  item.packUnit
    ? formatAmount(fromBaseUnit(item.packSize, item.packUnit), item.packUnit, locale)
    : formatStock(item.packSize, item, locale);

export const isSoldSingly = (item: PantryItem): boolean =>
  item.unit === 'each' && dec(item.packSize).eq(1);

/** "£2.15 per 250 g" or "£1.20 each". */
export function formatPackPrice(item: PantryItem, style: MoneyStyle): string {
  const price = formatMoney(item.packPrice, style);
  return isSoldSingly(item) ? `${price} each` : `${price} per ${formatPack(item, style.locale)}`;
}

/** With the price to compare shops by, if that is another: "£2.15 per 250 g · £8.60 per kg". */
export function formatPrices(item: PantryItem, style: MoneyStyle): string {
  const [, unit] = shelfUnitsOf(item);
  const size = toBaseUnit(1, unit);
  const price = `${formatMoney(size.times(unitPriceOf(item)), style)} ${PER_UNIT[unit] ?? `per ${UNIT_NAMES[unit]}`}`;
  return size.eq(item.packSize) ? price : `${formatPackPrice(item, style)} · ${price}`;
}
