import { documentTotals } from '../../shared/documents/totals';
import { formatMoney } from '../../shared/money/money';
import { dec, type Decimal, type Numeric } from '../../shared/numbers/decimal';
import { formatNumber } from '../../shared/numbers/formatNumber';
import type { DocumentContent } from '../../shared/records/document';
import { formatDay } from '../../shared/time/wording';

export interface Figure {
  label: string;
  amount: string;
}

export interface OrderFigures {
  cake: Figure;
  extras: Figure[];
  total: Figure;
  deposit: Figure[];
  payments: Figure[];
  balance: Figure;
  /** Payments cover the total, so the invoice no longer asks for money. */
  isSettled: boolean;
}

function balanceLabel(balanceDue: Decimal, isSettled: boolean): string {
  if (balanceDue.lt(0)) return 'Overpaid';
  return isSettled ? 'Paid in full' : 'Balance due';
}

/** Every amount that a document can print, with its label. */
export function orderFigures(content: DocumentContent): OrderFigures {
  const { cake, discount, total, deposit, afterDeposit, paid, balanceDue } =
    documentTotals(content);
  const figure = (label: string, amount: Numeric): Figure => ({
    label,
    amount: formatMoney(amount, content),
  });
  const unlessZero = (label: string, amount: Decimal): Figure[] =>
    amount.isZero() ? [] : [figure(label, amount)];
  const isSettled = paid.gt(0) && balanceDue.lte(0);
  const depositLabel = `Deposit to book (${formatNumber(content.depositPct, content.locale)}%)`;

  return {
    cake: figure(content.order.title, cake),
    extras: [
      ...content.extras.map(extra => figure(extra.name, extra.amount)),
      ...unlessZero('Discount', discount.neg()),
    ],
    total: figure('Total', total),
    deposit: deposit.isZero()
      ? []
      : [figure(depositLabel, deposit), ...unlessZero('Balance', afterDeposit)],
    payments: content.payments.map(({ date, amount }) =>
      figure(
        `${dec(amount).lt(0) ? 'Refunded' : 'Received'} ${formatDay(date, 'short')}`,
        dec(amount).neg(),
      ),
    ),
    balance: figure(balanceLabel(balanceDue, isSettled), balanceDue.abs()),
    isSettled,
  };
}
