import type { DocumentContent, DocumentKind } from '../records/document';
import { countsInWords } from '../text';

type Numbered = Pick<DocumentContent, 'kind' | 'number'>;

const KIND_NAMES: Record<DocumentKind, string> = { quote: 'Quote', invoice: 'Invoice' };

/** "Quote Q-0042". */
export const documentName = ({ kind, number }: Numbered): string => `${KIND_NAMES[kind]} ${number}`;

/** The PDF's title, and the subject of the email that carries it. */
export const documentTitle = (content: DocumentContent): string =>
  `${documentName(content)} from ${content.business.name}`;

export const pdfFileName = ({ number }: Numbered): string => `${number}.pdf`;

/** "1 quote" and "2 invoices". */
export function countDocuments(documents: readonly Numbered[]): string[] {
  const quote = documents.filter(({ kind }) => kind === 'quote').length;
  return countsInWords({ quote, invoice: documents.length - quote });
}
