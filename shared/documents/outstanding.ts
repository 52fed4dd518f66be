import { sum, type Decimal } from '../numbers/decimal';
import { balanceOf } from '../orders/balance';
import type { OrderDocument } from '../records/document';
import type { PlainDate } from '../records/fields';
import type { Order, Payment } from '../records/order';
import { isSent, paperworkOf } from './paperwork';
import { CHASED, currencyOn, standingOf, type Standing } from './standing';

const OUTSTANDING = [...CHASED, 'unconfirmed', 'draft'] as const;

export interface OutstandingGroup {
  standing: (typeof OUTSTANDING)[number];
  documents: OrderDocument[];
  /** Left to pay. Null unless all are sent invoices in the business's currency. */
  owed: Decimal | null;
}

interface Sources {
  documentsOf: (orderId: string) => readonly OrderDocument[];
  paymentsOf: (orderId: string) => readonly Payment[];
  today: PlainDate;
  currency: string;
}

/** Nearly every past order has nothing left to chase, and stays so until one of these changes. */
const settled = new WeakMap<
  Order,
  { documents: readonly OrderDocument[]; payments: readonly Payment[] }
>();

function totalOwed(
  documents: readonly OrderDocument[],
  { paymentsOf, currency }: Sources,
): Decimal | null {
  const canBeAdded = documents.every(
    document =>
      document.kind === 'invoice' &&
      isSent(document) &&
      currencyOn(document, currency) === currency,
  );
  if (!canBeAdded) return null;
  return sum(
    documents.map(({ total, orderId }) => balanceOf(total, paymentsOf(orderId), currency)),
  );
}

/** What still waits on a customer or on the baker. Each group keeps the order of `orders`. */
export function outstandingDocuments(
  orders: readonly Order[],
  sources: Sources,
): OutstandingGroup[] {
  const { today, currency } = sources;
  const groups = new Map<Standing, OrderDocument[]>(OUTSTANDING.map(standing => [standing, []]));
  orders.forEach(order => {
    if (order.status === 'cancelled') return;
    const documents = sources.documentsOf(order.id);
    const payments = sources.paymentsOf(order.id);
    const known = settled.get(order);
    if (known?.documents === documents && known.payments === payments) return;

    const paperwork = paperworkOf(documents);
    let isSettled = true;
    for (const document of paperwork.listed) {
      if (document.kind === 'quote' && order.status === 'delivered') continue;
      const standing = standingOf(document, { order, paperwork, payments, today, currency });
      const group = groups.get(standing);
      group?.push(document);
      if (group) isSettled = false;
    }
    if (isSettled) settled.set(order, { documents, payments });
  });

  return OUTSTANDING.flatMap(standing => {
    const documents = groups.get(standing);
    return documents?.length ? { standing, documents, owed: totalOwed(documents, sources) } : [];
  });
}
