import type { Decimal } from '../numbers/decimal';
import { balanceOf } from '../orders/balance';
import type { Customer } from '../records/customer';
import type { DocumentContent, OrderDocument } from '../records/document';
import type { Order } from '../records/order';
import { draftContent, type DraftSources } from './content';
import type { Paperwork } from './paperwork';
import { standingOf, type Standing } from './standing';

/** A document with all that a screen or a message says about it. */
export interface DocumentView {
  document: OrderDocument;
  /** Frozen once it has been shared, and until then as its order stands. */
  content: DocumentContent;
  standing: Standing;
  balance: Decimal;
  order: Order;
  customer: Customer | undefined;
  replacedBy: OrderDocument | undefined;
}

export function documentView(
  document: OrderDocument,
  paperwork: Paperwork,
  sources: DraftSources,
): DocumentView {
  const content = document.content ?? draftContent(document, sources);
  const standing = standingOf(document, {
    ...sources,
    paperwork,
    currency: sources.business.currency,
  });
  return {
    document,
    content,
    standing,
    balance: balanceOf(content.total, sources.payments, content.currency),
    order: sources.order,
    customer: sources.customer,
    replacedBy: standing === 'replaced' ? paperwork.sent[document.kind] : undefined,
  };
}
