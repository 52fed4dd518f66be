import { formatMoney, roundMoney, type MoneyStyle } from '../money/money';
import { round, type Decimal } from '../numbers/decimal';
import { formatNumber } from '../numbers/formatNumber';

export interface Comparison {
  direction: 'up' | 'down' | 'level';
  /** "18% up", "£40.00 down" or "Level". */
  wording: string;
}

function changeOf(difference: Decimal, size: string): Comparison {
  if (difference.isZero()) return { direction: 'level', wording: 'Level' };
  const direction = difference.isNegative() ? 'down' : 'up';
  return { direction, wording: `${size} ${direction}` };
}

/** As a percentage, unless that would mislead: from nothing, from or into a loss, or under 1%. */
export function moneyChange(now: Decimal, before: Decimal, style: MoneyStyle): Comparison {
  const difference = roundMoney(now, style.currency).minus(roundMoney(before, style.currency));
  const percent = before.gt(0) && now.gte(0) ? difference.abs().times(100).div(before) : null;
  return changeOf(
    difference,
    percent?.gte(1)
      ? `${formatNumber(percent, style.locale, 0)}%`
      : formatMoney(difference.abs(), style),
  );
}

/** In percentage points, after rounding each margin as it is shown. */
export function marginChange(now: Decimal, before: Decimal, { locale }: MoneyStyle): Comparison {
  const difference = round(now, 1).minus(round(before, 1));
  const points = difference.abs();
  return changeOf(difference, `${formatNumber(points, locale)} point${points.eq(1) ? '' : 's'}`);
}
