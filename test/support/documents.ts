import { drawDocument } from '../../pdf/drawDocument';
import type { DrawnDocument } from '../../pdf/types';
import type { DocumentContent } from '../../shared/records/document';
import { readPdfs, type ReadPdf } from './readPdf';
import { readFont } from './standIns';

type Part = 'business' | 'customer' | 'order';
export type ContentChanges = Partial<Omit<DocumentContent, Part>> & {
  [Name in Part]?: Partial<DocumentContent[Name]>;
};

export const quoteContent = (changes: ContentChanges = {}): DocumentContent => ({
  kind: 'quote',
  number: 'Q-0042',
  template: 'classic',
  currency: 'GBP',
  locale: 'en-GB',
  issuedOn: '2027-01-02',
  dueOn: '2027-01-09',
  extras: [{ name: 'Delivery and set-up', amount: '15' }],
  total: '210',
  depositPct: '50',
  payments: [],
  paymentLink: null,
  paypalLink: null,
  bankDetails: '',
  terms:
    'Your date is held once the deposit arrives. The balance is due by the day of delivery. Design changes are welcome up to five days before.',
  ...changes,
  business: {
    name: 'Wren & Whisk',
    logoUrl: null,
    contactLines: ['4 Orchard Row, Bath', 'hello@wrenandwhisk.example'],
    ...changes.business,
  },
  customer: { name: 'Priya Raman', contactLines: ['priya@example.com'], ...changes.customer },
  order: {
    title: 'Lemon & elderflower',
    description:
      'Two tiers of lemon sponge with elderflower buttercream, a semi-naked finish and pressed edible flowers.',
    servings: 60,
    allergies: 'tree nuts',
    fulfilment: 'delivery',
    when: 'Sat 16 Jan 2027, 14:00',
    deliveryAddress: 'The Old Mill, Bradford Road',
    photoUrl: null,
    ...changes.order,
  },
});

export const invoiceContent = (changes: ContentChanges = {}) =>
  quoteContent({ kind: 'invoice', number: 'INV-0007', dueOn: '2027-01-16', ...changes });

/** Draws a document whose pictures, if it has any, are found by address in `images`. */
export const draw = (content: DocumentContent, images: Record<string, Uint8Array> = {}) =>
  drawDocument(content, { readFont, readImage: async url => images[url] ?? null });

/** Draws each document and reads it back as a customer's PDF viewer would. */
export async function drawAndRead<Contents extends DocumentContent[]>(...contents: Contents) {
  const drawn = await Promise.all(contents.map(content => draw(content)));
  const read = await readPdfs(drawn.map(({ bytes }) => bytes));
  return read.map((pdf, index) => ({ ...pdf, ...drawn[index] })) as {
    [Index in keyof Contents]: ReadPdf & DrawnDocument;
  };
}
