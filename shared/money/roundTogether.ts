import { dec, sum, type Decimal, type Numeric } from '../numbers/decimal';
import { minorUnitsOf } from './minorUnits';
import { roundMoney } from './money';

/**
 * Rounds each line so that the lines add up to their rounded total. An odd penny goes to, or comes
 * from, the line that rounding moved furthest.
 */
export function roundTogether<Line extends { amount: Numeric }>(
  lines: readonly Line[],
  currency: string,
): (Omit<Line, 'amount'> & { amount: Decimal })[] {
  const parts = lines.map(line => {
    const amount = roundMoney(line.amount, currency);
    return { line, amount, lost: dec(line.amount).minus(amount) };
  });
  const total = roundMoney(sum(lines.map(line => line.amount)), currency);
  const missing = total.minus(sum(parts.map(part => part.amount)));
  if (!missing.isZero()) {
    const sign = missing.isNegative() ? -1 : 1;
    const penny = minorUnitsOf(currency).toAmount(sign);
    const furthestFirst = [...parts].sort((a, b) => sign * b.lost.comparedTo(a.lost));
    for (const part of furthestFirst.slice(0, missing.div(penny).toNumber())) {
      part.amount = part.amount.plus(penny);
    }
  }
  return parts.map(({ line, amount }) => ({ ...line, amount }));
}
