import { fillMessage, messageTemplate, type MessageFacts } from '../messages';
import { formatMoney } from '../money/money';
import { atLeastZero } from '../numbers/decimal';
import type { Business } from '../records/business';
import type { PlainDate } from '../records/fields';
import { dayOf } from '../time/days';
import { formatDay } from '../time/wording';
import type { Chased } from './standing';
import { documentTotals } from './totals';
import type { DocumentView } from './view';

const PAID_IN_FULL = 'Hi {first name}, here is your invoice, which is paid in full. Thank you!';
const NOW_DUE = 'Hi {first name}, here is your invoice. {balance} is now due. Thank you!';

const FOLLOW_UPS: Record<Chased, string> = {
  awaiting:
    'Hi {first name}, did you get a chance to look at quote {number} for {date}? It’s valid until {valid until}, and I’m happy to answer any questions.',
  expired:
    'Hi {first name}, quote {number} for {date} ran out on {valid until}. Would you still like the cake? I’d be glad to send a new quote.',
  unpaid:
    'Hi {first name}, a quick reminder that {balance} on invoice {number} is due by {due date}. Thank you!',
  overdue:
    'Hi {first name}, {balance} on invoice {number} was due on {due date}. Could you settle it when you get a moment? Thank you!',
};

function factsOf(view: DocumentView, today: PlainDate): MessageFacts {
  const { content, order, customer, balance } = view;
  const worded = (day: PlainDate | null): string =>
    day ? formatDay(day, 'long', today) : 'the day';
  return {
    name: (customer ?? content.customer).name,
    business: content.business.name,
    cake: content.order.title,
    date: worded(order.dueAt && dayOf(order.dueAt)),
    number: content.number,
    total: formatMoney(content.total, content),
    deposit: formatMoney(documentTotals(content).deposit, content),
    balance: formatMoney(atLeastZero(balance), content),
    'valid until': worded(content.dueOn),
    'due date': worded(content.dueOn),
  };
}

/** An invoice asks neither for money that is paid nor by a day that has passed. */
function coveringTemplate(
  { content, balance }: DocumentView,
  business: Business,
  today: PlainDate,
): string {
  if (content.kind === 'invoice') {
    if (balance.lte(0)) return PAID_IN_FULL;
    if (content.dueOn && content.dueOn < today) return business.invoiceMessage ?? NOW_DUE;
  }
  return messageTemplate(business, content.kind);
}

/** What goes with the PDF. */
export const coveringMessage = (view: DocumentView, business: Business, today: PlainDate): string =>
  fillMessage(coveringTemplate(view, business, today), factsOf(view, today));

/** A reminder to pay ends with today's link to pay by, which may be newer than the invoice's. */
export function followUpMessage(
  view: DocumentView,
  standing: Chased,
  business: Business,
  today: PlainDate,
): string {
  const message = fillMessage(FOLLOW_UPS[standing], factsOf(view, today));
  const link = business.paymentLink ?? business.paypalLink;
  return link && view.document.kind === 'invoice'
    ? `${message}\nYou can pay here: ${link}`
    : message;
}
