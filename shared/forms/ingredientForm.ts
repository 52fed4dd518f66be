import { z } from 'zod';
import { moneyForEditing, type MoneyStyle } from '../money/money';
import { dec, round, toDecimalText, type Decimal } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import { readNumber } from '../numbers/readNumber';
import { shelvedAs } from '../pantry/amounts';
import { usualPackUnit } from '../pantry/commonItems';
import { assumedPackSize } from '../pantry/itemRules';
import { baseUnitOf, toBaseUnit } from '../pantry/units';
import * as field from '../records/fields';
import type { DecimalText } from '../records/fields';
import { UNITS, type Ingredient, type Unit } from '../records/pantry';
import { itemName, refusing, type ItemChecks } from './itemChecks';
import { amountForEditing, amountIn, typedAmountOrBlank, type TypedAmount } from './stockForms';
import { orBlank, typedDecimal } from './typed';

export interface IngredientValues {
  name: string;
  packSize: string;
  packUnit: Unit;
  packPrice: string;
  stockQty: TypedAmount;
  lowStockAt: TypedAmount;
  gramsPerCup: string;
}

/** `stockQty` is what the baker says is in stock now. */
export type IngredientFields = Pick<Ingredient, keyof IngredientValues | 'unit' | 'needsPrice'>;

function storedPack(
  size: DecimalText | null,
  packUnit: Unit,
): Pick<Ingredient, 'unit' | 'packUnit' | 'packSize'> {
  const unit = baseUnitOf(packUnit);
  return size === null
    ? { unit, packUnit: unit, packSize: assumedPackSize(unit) }
    : { unit, packUnit, packSize: toDecimalText(toBaseUnit(size, packUnit)) };
}

export const ingredientForm = (
  locale: string,
  checks: ItemChecks,
): z.ZodType<IngredientFields, IngredientValues> =>
  z
    .object({
      name: itemName(checks),
      packSize: orBlank(typedDecimal(locale, field.positiveDecimal), null),
      packUnit: z.enum(UNITS).superRefine(refusing(checks.unit)),
      packPrice: orBlank(typedDecimal(locale), null),
      stockQty: typedAmountOrBlank(locale),
      lowStockAt: typedAmountOrBlank(locale),
      gramsPerCup: orBlank(typedDecimal(locale, field.positiveDecimal), null),
    })
    .refine(({ packSize, packPrice }) => packSize !== null || packPrice === null, {
      path: ['packSize'],
      error: 'Enter how much that price buys',
    })
    .transform(typed => ({
      ...typed,
      ...storedPack(typed.packSize, typed.packUnit),
      packPrice: typed.packPrice ?? '0',
      // A price of 0 that was typed, as for water, is a price.
      needsPrice: typed.packPrice === null,
      stockQty: typed.stockQty ?? '0',
    }))
    .refine(({ packSize }) => field.positiveDecimal.safeParse(packSize).success, {
      path: ['packSize'],
      error: 'That is too large',
      when: ({ issues }) => issues.length === 0,
    });

export type TypedPack = Pick<IngredientValues, 'packSize' | 'packUnit' | 'packPrice'>;

/** The price of one gram, millilitre or piece, or null while the pack is half typed. */
export function readUnitPrice(pack: TypedPack, locale: string): Decimal | null {
  const size = readNumber(pack.packSize, locale)?.value;
  const price = readNumber(pack.packPrice, locale)?.value;
  if (!size || !price || price.isNegative()) return null;
  const stored = dec(toDecimalText(toBaseUnit(size, pack.packUnit)));
  return stored.gt(0) ? price.div(stored) : null;
}

export function newIngredientValues(name: string, locale: string): IngredientValues {
  const unit = usualPackUnit('g', locale);
  return {
    name,
    packSize: '',
    packUnit: unit,
    packPrice: '',
    stockQty: { text: '', unit },
    lowStockAt: { text: '', unit },
    gramsPerCup: '',
  };
}

/** A size that was only assumed is left blank, or the price of a dozen eggs would buy one. */
function packForEditing(
  { needsPrice, packSize, packUnit, unit }: Ingredient,
  locale: string,
): TypedAmount {
  const isAssumed = needsPrice && packSize === assumedPackSize(unit) && (packUnit ?? unit) === unit;
  return isAssumed
    ? { text: '', unit: usualPackUnit(unit, locale) }
    : amountIn(packUnit ?? unit, packSize, locale);
}

export function ingredientValues(
  ingredient: Ingredient,
  stock: Decimal,
  style: MoneyStyle,
): IngredientValues {
  const { locale } = style;
  const pack = packForEditing(ingredient, locale);
  const shelved = shelvedAs(pack.unit);
  return {
    name: ingredient.name,
    packSize: pack.text,
    packUnit: pack.unit,
    packPrice: moneyForEditing(ingredient.needsPrice ? null : ingredient.packPrice, style),
    stockQty: amountForEditing(stock.isZero() ? null : round(stock, 1), shelved, locale),
    lowStockAt: amountForEditing(ingredient.lowStockAt, shelved, locale),
    gramsPerCup: numberForEditing(ingredient.gramsPerCup, locale),
  };
}
