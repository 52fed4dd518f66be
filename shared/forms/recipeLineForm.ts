import { dec, toDecimalText } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import { readNumber } from '../numbers/readNumber';
import { formatAmount } from '../pantry/amounts';
import type { LineEntry } from '../recipes/plan';
import * as field from '../records/fields';
import type { Unit } from '../records/pantry';
import { orBlank, typedDecimal, typedText } from './typed';

export interface LineValues {
  /** Used only when the line adds a new ingredient. */
  name: string;
  /** Blank is "as needed". */
  qty: string;
  unit: Unit;
  gramsPerCup: string;
}

export interface LineReading {
  entry: LineEntry;
  errors: Partial<Record<keyof LineValues, string>>;
}

/** "⅔" for cups, where the stored 0.66666667 would look like a fault. */
function qtyForEditing({ qty, unit }: LineEntry, locale: string): string {
  if (dec(qty).isZero()) return '';
  const [fraction = ''] = /^\d*[¼-¾⅐-⅞]/.exec(formatAmount(qty, unit, locale)) ?? [];
  const reading = readNumber(fraction, locale);
  const isExact = reading && dec(qty).eq(toDecimalText(reading.value));
  return isExact ? fraction : numberForEditing(qty, locale);
}

export const lineValues = (entry: LineEntry, locale: string): LineValues => ({
  name: entry.name,
  qty: qtyForEditing(entry, locale),
  unit: entry.unit,
  gramsPerCup: numberForEditing(entry.gramsPerCup, locale),
});

/** Reads each field by itself, so that the line can be costed while it is half typed. */
export function readLine(entry: LineEntry, values: LineValues, locale: string): LineReading {
  const name = typedText(field.name).safeParse(values.name);
  const qty = orBlank(typedDecimal(locale), '0').safeParse(values.qty);
  const cup = orBlank(typedDecimal(locale, field.positiveDecimal), null).safeParse(
    values.gramsPerCup,
  );
  return {
    entry: {
      ...entry,
      name: name.data ?? entry.name,
      qty: qty.data ?? '0',
      unit: values.unit,
      gramsPerCup: cup.data ?? null,
    },
    errors: {
      name: entry.ingredientId ? undefined : name.error?.issues[0]?.message,
      qty: qty.error?.issues[0]?.message,
      gramsPerCup: cup.error?.issues[0]?.message,
    },
  };
}
