import { z } from 'zod';
import { moneyForEditing, type MoneyStyle } from '../money/money';
import { dec, toDecimalText, type Decimal } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import { likelyCategory } from '../pantry/commonItems';
import { asPantryItem } from '../pantry/items';
import * as field from '../records/fields';
import { SUPPLY_CATEGORIES, type Supply, type SupplyCategory } from '../records/pantry';
import { itemName, type ItemChecks } from './itemChecks';
import { orBlank, typedCount, typedDecimal } from './typed';

export interface SupplyValues {
  name: string;
  category: SupplyCategory;
  packSize: string;
  packPrice: string;
  stockQty: string;
  lowStockAt: string;
}

export type SupplyFields = Pick<Supply, Exclude<keyof SupplyValues, 'packPrice'> | 'unitCost'>;

export const supplyForm = (
  locale: string,
  checks: ItemChecks,
): z.ZodType<SupplyFields, SupplyValues> =>
  z
    .object({
      name: itemName(checks),
      category: z.enum(SUPPLY_CATEGORIES),
      packSize: orBlank(typedCount(locale, field.wholeNumber(1)), 1),
      packPrice: typedDecimal(locale),
      stockQty: orBlank(typedCount(locale), 0),
      lowStockAt: orBlank(typedCount(locale), null),
    })
    .transform(({ packPrice, ...typed }) => ({
      ...typed,
      unitCost: toDecimalText(dec(packPrice).div(typed.packSize)),
    }));

export const newSupplyValues = (name: string): SupplyValues => ({
  name,
  category: likelyCategory(name),
  packSize: '1',
  packPrice: '',
  stockQty: '',
  lowStockAt: '',
});

export const supplyValues = (supply: Supply, stock: Decimal, style: MoneyStyle): SupplyValues => ({
  name: supply.name,
  category: supply.category,
  packSize: String(supply.packSize),
  packPrice: moneyForEditing(asPantryItem(supply).packPrice, style),
  stockQty: stock.isZero() ? '' : stock.toFixed(0),
  lowStockAt: numberForEditing(supply.lowStockAt, style.locale),
});
