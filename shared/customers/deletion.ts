import { countDocuments } from '../documents/names';
import { isOpen } from '../orders/status';
import type { OrderDocument } from '../records/document';
import type { Order } from '../records/order';
import { countsInWords, listOf } from '../text';

interface CustomerUses {
  orders: readonly Order[];
  documents: readonly OrderDocument[];
  /** In words, or null if nothing is owed. */
  owed: string | null;
}

/** What uses a customer, and what deleting them does to it. */
export function describeCustomerDeletion({ orders, documents, owed }: CustomerUses): string {
  const open = orders.filter(({ status }) => isOpen(status)).length;
  const stillOpen = open > 0 ? ` (${open} still open)` : '';
  const uses = [
    ...countsInWords({ order: orders.length }).map(count => count + stillOpen),
    ...countDocuments(documents),
  ];

  return [
    uses.length > 0 && `They have ${listOf(uses)}, which will stay on record.`,
    owed && `They still owe ${owed}.`,
    'They will leave your customer list and greeting reminders.',
  ]
    .filter(Boolean)
    .join(' ');
}
