import { z } from 'zod';
import { dec, round, toDecimalText, type Numeric } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import { readNumber } from '../numbers/readNumber';
import {
  formatStock,
  shelfUnitFor,
  shelfUnitsOf,
  shelvedAs,
  type Shelved,
} from '../pantry/amounts';
import type { PantryItem } from '../pantry/items';
import type { Outlook } from '../pantry/outlook';
import { baseUnitOf, fromBaseUnit, toBaseUnit } from '../pantry/units';
import type { DecimalText } from '../records/fields';
import * as field from '../records/fields';
import { UNITS, type StockAdjustment, type Unit } from '../records/pantry';
import { typedDecimal, typedText } from './typed';

/** A number as typed, with the unit shown beside it. */
export interface TypedAmount {
  text: string;
  unit: Unit;
}

type AmountRule = z.ZodType<DecimalText, string>;

interface AdjustmentValues {
  qty: TypedAmount;
  note: string;
}

/** Enough for an ounce as part of a pound. */
const EDITING_PLACES = 4;

const typedAmountShape = z.object({ text: z.string(), unit: z.enum(UNITS) });

/** Converts what was typed to grams, millilitres or pieces. */
const typedAmount = (locale: string, rule: AmountRule): z.ZodType<DecimalText, TypedAmount> =>
  typedAmountShape
    .transform(({ text, unit }, context) => {
      const { data, error } = typedDecimal(locale, z.string()).safeParse(text);
      if (!error) return toDecimalText(toBaseUnit(data, unit));
      error.issues.forEach(({ message }) => context.addIssue(message));
      return z.NEVER;
    })
    .pipe(rule);

export const typedAmountOrBlank = (locale: string): z.ZodType<DecimalText | null, TypedAmount> =>
  typedAmountShape
    .transform((amount): TypedAmount | null => (amount.text.trim() ? amount : null))
    .pipe(typedAmount(locale, field.decimal).nullable());

export const amountIn = (unit: Unit, qty: Numeric, locale: string): TypedAmount => ({
  text: numberForEditing(round(fromBaseUnit(qty, unit), EDITING_PLACES), locale),
  unit,
});

export const amountForEditing = (
  qty: Numeric | null,
  item: Shelved,
  locale: string,
): TypedAmount =>
  qty === null
    ? { text: '', unit: shelfUnitsOf(item)[0] }
    : amountIn(shelfUnitFor(qty, item), qty, locale);

/** An amount after its pack's unit has changed. One that is typed keeps its unit if it can. */
export function amountForPack(amount: TypedAmount, packUnit: Unit): TypedAmount {
  if (amount.text.trim() && baseUnitOf(amount.unit) === baseUnitOf(packUnit)) return amount;
  const [small, large] = shelfUnitsOf(shelvedAs(packUnit));
  return { ...amount, unit: packUnit === large ? large : small };
}

/** Only a count may be zero, and supplies come in whole pieces. */
function stockAmountRule(item: PantryItem, reason: StockAdjustment['reason']): AmountRule {
  const rule = reason === 'count' ? field.decimal : field.positiveDecimal;
  return item.kind === 'supply'
    ? rule.refine(qty => dec(qty).isInteger(), 'Enter a whole number')
    : rule;
}

export const adjustmentForm = (
  item: PantryItem,
  reason: StockAdjustment['reason'],
  locale: string,
): z.ZodType<Pick<StockAdjustment, 'qty' | 'note'>, AdjustmentValues> =>
  z.object({
    qty: typedAmount(locale, stockAmountRule(item, reason)),
    note: typedText(field.lineOfText),
  });

export interface StockTake {
  counts: { itemId: string; qty: DecimalText }[];
  mistakes: { item: PantryItem; message: string }[];
}

/** An item left blank was not counted, and keeps its stock. */
export function readStockTake(
  items: readonly PantryItem[],
  typed: Readonly<Record<string, TypedAmount>>,
  locale: string,
): StockTake {
  const take: StockTake = { counts: [], mistakes: [] };
  for (const item of items) {
    const amount = typed[item.id];
    if (!amount?.text.trim()) continue;
    const { data, error } = typedAmount(locale, stockAmountRule(item, 'count')).safeParse(amount);
    if (error) take.mistakes.push({ item, message: error.issues[0]?.message ?? '' });
    else take.counts.push({ itemId: item.id, qty: data });
  }
  return take;
}

/** Sets a count against the stock as it is typed, so that grams typed as kilograms stand out. */
export function describeCount(
  { item, stock }: Outlook,
  typed: TypedAmount,
  locale: string,
): string {
  const expected = `Expected ${formatStock(stock, item, locale)}`;
  const reading = readNumber(typed.text, locale);
  const extra = reading && round(toBaseUnit(reading.value, typed.unit).minus(stock), 2);
  if (!extra || extra.isZero()) return expected;
  return `${expected} · ${formatStock(extra.abs(), item, locale)} ${extra.gt(0) ? 'over' : 'under'}`;
}
