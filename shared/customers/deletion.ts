import pluralize from 'pluralize';
import { isOpen } from '../orders/status';
import type { OrderDocument } from '../records/document';
import type { Order } from '../records/order';
import { listOf } from '../text';

interface CustomerUses {
  orders: readonly Order[];
  documents: readonly OrderDocument[];
  /** In words, or null if nothing is owed. */
  owed: string | null;
}

/** What uses a customer, and what deleting them does to it. */
export function describeDeletion({ orders, documents, owed }: CustomerUses): string {
  const quotes = documents.filter(({ kind }) => kind === 'quote').length;
  const open = orders.filter(({ status }) => isOpen(status)).length;
  const uses = [
    orders.length > 0 &&
      pluralize('order', orders.length, true) + (open > 0 ? ` (${open} still open)` : ''),
    quotes > 0 && pluralize('quote', quotes, true),
    documents.length > quotes && pluralize('invoice', documents.length - quotes, true),
  ].filter(use => use !== false);

  return [
    uses.length > 0 && `They have ${listOf(uses)}, which will stay on record.`,
    owed && `They still owe ${owed}.`,
    'They will leave your customer list and greeting reminders.',
  ]
    .filter(Boolean)
    .join(' ');
}
