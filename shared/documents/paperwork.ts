import type { DocumentKind, OrderDocument } from '../records/document';
import { rememberPerObject } from '../remember';

type OnePerKind = Partial<Record<DocumentKind, OrderDocument>>;

/** One order's documents, once what two phones did to them has been made sense of. */
export interface Paperwork {
  /** Oldest first. */
  listed: OrderDocument[];
  /** The open draft, or the copy that replaced it and is not yet known to be sent. */
  unsent: OnePerKind;
  /** The newest that was sent, which supersedes the others. */
  sent: OnePerKind;
}

export const isSent = ({ status }: OrderDocument): boolean => status !== 'draft';

export const isOpenDraft = (document: OrderDocument): boolean =>
  !isSent(document) && !document.content;

/**
 * Takes an order's live documents, oldest first. Of two drafts made on two phones the first counts,
 * and a draft that a stale edit brought back after it was sent does not.
 */
export const paperworkOf = rememberPerObject((documents: readonly OrderDocument[]): Paperwork => {
  const paperwork: Paperwork = { listed: [], unsent: {}, sent: {} };
  for (const document of documents) {
    const { id, kind } = document;
    const isSpare =
      isOpenDraft(document) &&
      (paperwork.unsent[kind] || documents.some(copy => copy.draftId === id));
    if (isSpare) continue;
    paperwork.listed.push(document);
    paperwork[isSent(document) ? 'sent' : 'unsent'][kind] = document;
  }
  return paperwork;
});

/** Follows a draft to the copy that replaced it, and a withdrawn copy back to its draft. */
export function successorOf(
  document: OrderDocument,
  { listed, unsent }: Paperwork,
): OrderDocument | undefined {
  const originOf = ({ id, draftId }: OrderDocument): string => draftId ?? id;
  if (listed.includes(document)) return document;
  return listed.find(other => originOf(other) === originOf(document)) ?? unsent[document.kind];
}

/** A number stops mattering once a document with another number has replaced it. */
export const holdsItsNumber = (document: OrderDocument, { listed, sent }: Paperwork): boolean =>
  isSent(document) ? sent[document.kind]?.number === document.number : listed.includes(document);
