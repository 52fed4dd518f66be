import { roundMoney } from '../money/money';
import { atLeastZero, sum, type Decimal } from '../numbers/decimal';
import type { DocumentContent } from '../records/document';

type Priced = Pick<DocumentContent, 'currency' | 'total' | 'extras' | 'depositPct' | 'payments'>;

export interface DocumentTotals {
  /** The total less its extras. */
  cake: Decimal;
  /** By how much the extras alone pass the total, so that the printed lines still add up. */
  discount: Decimal;
  total: Decimal;
  deposit: Decimal;
  afterDeposit: Decimal;
  paid: Decimal;
  /** Below zero when overpaid. */
  balanceDue: Decimal;
}

/** Each figure is worked out from others as printed, so that they add up for the customer. */
export function documentTotals(content: Priced): DocumentTotals {
  const { currency } = content;
  const sumOf = (lines: { amount: string }[]): Decimal =>
    sum(lines.map(line => roundMoney(line.amount, currency)));

  const total = roundMoney(content.total, currency);
  const extras = sumOf(content.extras);
  const deposit = roundMoney(total.times(content.depositPct).div(100), currency);
  const paid = sumOf(content.payments);
  return {
    cake: atLeastZero(total.minus(extras)),
    discount: atLeastZero(extras.minus(total)),
    total,
    deposit,
    afterDeposit: total.minus(deposit),
    paid,
    balanceDue: total.minus(paid),
  };
}
