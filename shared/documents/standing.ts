import { roundMoney } from '../money/money';
import { isPaidUp } from '../orders/balance';
import { isEnquiry, isOpen } from '../orders/status';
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

interface Circumstances {
  order: Order;
  paperwork: Paperwork;
  payments: readonly Payment[];
  today: PlainDate;
  /** The business's currency today. */
  currency: string;
}

export const isChased = (standing: Standing): standing is Chased =>
  CHASED.some(chased => chased === standing);

export const isOwing = (standing: Standing): boolean =>
  standing === 'unpaid' || standing === 'overdue';

/** A sent document keeps the currency that it was sent in. */
export const currencyOn = ({ content }: OrderDocument, businessCurrency: string): string =>
  content?.currency ?? businessCurrency;

/** Worked out and never stored, so that a payment or a refund on any phone shows at once. */
export function standingOf(
  document: OrderDocument,
  { order, paperwork, payments, today, currency }: Circumstances,
): Standing {
  const { kind, total, dueDate } = document;
  if (!isSent(document)) return document.content ? 'unconfirmed' : 'draft';
  if (paperwork.sent[kind] !== document) return 'replaced';
  if (kind === 'invoice' && isPaidUp(total, payments, currencyOn(document, currency))) {
    return 'paid';
  }
  if (order.status === 'cancelled' || order.deletedAt) return 'cancelled';

  const isLate = dueDate !== null && dueDate < today;
  if (kind === 'invoice') return isLate ? 'overdue' : 'unpaid';
  if (!isEnquiry(order)) return 'accepted';
  return isLate ? 'expired' : 'awaiting';
}

/** The invoice that the customer holds, or else the quote, if the price has changed since. */
export function sentWithOldPrice(
  { sent }: Paperwork,
  order: Order,
  currency: string,
): OrderDocument | undefined {
  const held = sent.invoice ?? sent.quote;
  if (!held || order.status === 'cancelled') return undefined;
  const isSameCurrency = currencyOn(held, currency) === currency;
  return isSameCurrency && roundMoney(order.price ?? 0, currency).eq(held.total) ? undefined : held;
}

/** The invoice, or else the unanswered quote, that names a day from which the order has moved. */
export function sentWithOldDate({ sent }: Paperwork, order: Order): OrderDocument | undefined {
  const held = sent.invoice ?? (isEnquiry(order) ? sent.quote : undefined);
  if (!held?.content || !order.dueAt || !isOpen(order.status)) return undefined;
  return held.content.order.when.startsWith(formatDay(dayOf(order.dueAt), 'weekday'))
    ? undefined
    : held;
}
