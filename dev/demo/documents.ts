import { draftContent } from '../../shared/documents/content';
import { documentNumber } from '../../shared/documents/numbering';
import type { Business } from '../../shared/records/business';
import { DOCUMENT_KINDS, type DocumentKind } from '../../shared/records/document';
import type { Order } from '../../shared/records/order';
import type { Ledger } from './Ledger';
import type { Story } from './orders';

interface Sending {
  order: Order;
  kind: DocumentKind;
  day: number;
}

function addSent(
  ledger: Ledger,
  business: Business,
  { order, kind, day }: Sending,
  place: number,
): void {
  const today = ledger.day(day);
  const sent = ledger.add('documents', {
    orderId: order.id,
    kind,
    number: documentNumber(kind, place),
    template: kind === 'invoice' && place % 2 === 0 ? 'modern' : 'classic',
    total: order.price ?? '0',
    status: 'sent',
    issuedAt: ledger.at(day, '19:15'),
  });
  sent.content = draftContent(sent, {
    business,
    order,
    customer: ledger.get('customers', order.customerId),
    payments: ledger
      .all('payments')
      .filter(({ orderId, date }) => orderId === order.id && date <= today),
    today,
    locale: 'en-GB',
  });
  sent.dueDate = sent.content.dueOn;
}

/** Numbered in the order in which they were sent. */
export function addDocuments(
  ledger: Ledger,
  business: Business,
  told: { order: Order; story: Story }[],
): void {
  for (const kind of DOCUMENT_KINDS) {
    told
      .flatMap(({ order, story }) => {
        const day = kind === 'quote' ? story.quotedOn : story.invoicedOn;
        return day === undefined ? [] : [{ order, kind, day }];
      })
      .sort((first, second) => first.day - second.day)
      .forEach((sending, index) => addSent(ledger, business, sending, index + 1));
  }
}
