import { minorUnitsOf } from '../money/minorUnits';
import { roundMoney } from '../money/money';
import { dec, type Decimal } from '../numbers/decimal';
import { totalPaid } from '../orders/balance';
import { isEnquiry } from '../orders/filters';
import { isOpen } from '../orders/status';
import type { OrderDocument } from '../records/document';
import type { PlainDate } from '../records/fields';
import type { Order, Payment } from '../records/order';
import { dayOf } from '../time/days';
import { formatDay } from '../time/wording';
import { isSent, type Paperwork } from './paperwork';

/** Waiting on the customer, most pressing first. */
export const CHASED = ['overdue', 'expired', 'unpaid', 'awaiting'] as const;
export type Chased = (typeof CHASED)[number];

export type Standing =
  Chased | 'draft' | 'unconfirmed' | 'accepted' | 'paid' | 'replaced' | 'cancelled';

export interface Circumstances {
  order: Order;
  paperwork: Paperwork;
  payments: readonly Payment[];
  today: PlainDate;
}

export const isChased = (standing: Standing): standing is Chased =>
  CHASED.some(chased => chased === standing);

export const isOwing = (standing: Standing): boolean =>
  standing === 'unpaid' || standing === 'overdue';

/** Below zero when the customer has paid more than the invoice asks. */
export const leftToPay = (
  { total }: Pick<OrderDocument, 'total'>,
  payments: readonly Payment[],
): Decimal => dec(total).minus(totalPaid(payments));

/** Counts in minor units, because a list asks this of every invoice ever sent. */
function isCovered({ total, content }: OrderDocument, payments: readonly Payment[]): boolean {
  if (!content) return leftToPay({ total }, payments).lte(0);
  const units = minorUnitsOf(content.currency);
  return payments.reduce((left, { amount }) => left - units.count(amount), units.count(total)) <= 0;
}

/** Worked out and never stored, so that a payment or a refund on any phone shows at once. */
export function standingOf(
  document: OrderDocument,
  { order, paperwork, payments, today }: Circumstances,
): Standing {
  const { kind, dueDate } = document;
  if (!isSent(document)) return document.content ? 'unconfirmed' : 'draft';
  if (paperwork.sent[kind] !== document) return 'replaced';
  if (kind === 'invoice' && isCovered(document, payments)) return 'paid';
  if (order.status === 'cancelled' || order.deletedAt) return 'cancelled';

  const isLate = dueDate !== null && dueDate < today;
  if (kind === 'invoice') return isLate ? 'overdue' : 'unpaid';
  if (!isEnquiry(order)) return 'accepted';
  return isLate ? 'expired' : 'awaiting';
}

/** The invoice that the customer holds, or else the quote, if the price has changed since. */
export function outOfDate(
  { sent }: Paperwork,
  order: Order,
  currency: string,
): OrderDocument | undefined {
  const held = sent.invoice ?? sent.quote;
  if (!held || order.status === 'cancelled') return undefined;
  const isSameCurrency = (held.content?.currency ?? currency) === currency;
  return isSameCurrency && roundMoney(order.price ?? 0, currency).eq(held.total) ? undefined : held;
}

/** The invoice, or else the unanswered quote, that names a day from which the order has moved. */
export function misdated({ sent }: Paperwork, order: Order): OrderDocument | undefined {
  const held = sent.invoice ?? (isEnquiry(order) ? sent.quote : undefined);
  if (!held?.content || !order.dueAt || !isOpen(order.status)) return undefined;
  return held.content.order.when.startsWith(formatDay(dayOf(order.dueAt), 'weekday'))
    ? undefined
    : held;
}
