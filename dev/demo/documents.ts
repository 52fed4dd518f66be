import { documentNumber } from '../../shared/documents/numbering';
import type { Business } from '../../shared/records/business';
import { DOCUMENT_KINDS, type DocumentKind } from '../../shared/records/document';
import type { Order } from '../../shared/records/order';
import { addDays, dayOf } from '../../shared/time/days';
import { formatMoment } from '../../shared/time/wording';
import type { Ledger } from './Ledger';
import type { Story } from './orders';

interface Sending {
  order: Order;
  kind: DocumentKind;
  day: number;
}

const present = (...lines: (string | null)[]): string[] => lines.flatMap(line => line || []);

function addSent(
  ledger: Ledger,
  business: Business,
  { order, kind, day }: Sending,
  place: number,
): void {
  const customer = ledger.get('customers', order.customerId);
  const issuedOn = ledger.day(day);
  const dueAt = order.dueAt ?? ledger.now;
  const dueOn = kind === 'quote' ? addDays(issuedOn, business.quoteValidDays) : dayOf(dueAt);
  const heading = {
    kind,
    number: documentNumber(kind, place),
    template: kind === 'invoice' && place % 2 === 0 ? 'modern' : 'classic',
    total: order.price ?? '0',
  } as const;

  ledger.add('documents', {
    ...heading,
    orderId: order.id,
    status: 'sent',
    issuedAt: ledger.at(day, '19:15'),
    dueDate: dueOn,
    content: {
      ...business,
      ...heading,
      locale: 'en-GB',
      issuedOn,
      dueOn,
      business: {
        ...business,
        contactLines: present(business.address, business.contactEmail, business.contactPhone),
      },
      customer: { name: customer.name, contactLines: present(customer.email, customer.phone) },
      order: { ...order, when: formatMoment(dueAt) },
      extras: order.extras,
      payments: ledger
        .all('payments')
        .filter(({ orderId, date }) => orderId === order.id && date <= issuedOn),
    },
  });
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
