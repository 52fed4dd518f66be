import { toMoneyText, type MoneyStyle } from '../money/money';
import type { DecimalText } from '../records/fields';
import * as field from '../records/fields';
import { typedDecimal, type Typed } from './typed';

/** Money that changes hands, so it is kept to the currency's minor unit. */
export const typedCharge = (
  { currency, locale }: MoneyStyle,
  rule: Typed<DecimalText> = field.decimal,
): Typed<DecimalText> =>
  typedDecimal(locale)
    .transform(amount => toMoneyText(amount, currency))
    .pipe(rule);
