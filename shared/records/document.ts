import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { fulfilment, orderExtraSchema } from './order';

export const DOCUMENT_KINDS = ['quote', 'invoice'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

const documentTemplate = z.enum(['classic', 'modern']);
export type DocumentTemplate = z.output<typeof documentTemplate>;

/** Everything printed on a quote or invoice, so that any device draws the same PDF. */
const documentContentSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  number: field.name,
  template: documentTemplate,
  currency: field.currencyCode,
  locale: field.shortText,
  issuedOn: field.plainDate,
  /** A quote's last valid day, or the day an invoice is due. */
  dueOn: field.optional(field.plainDate),
  business: z.object({
    name: field.shortText,
    logoUrl: field.optionalLink(field.mediaUrl),
    contactLines: z.array(field.lineOfText).max(3),
  }),
  customer: z.object({ name: field.shortText, contactLines: z.array(field.lineOfText).max(2) }),
  order: z.object({
    title: field.shortText,
    description: field.longText,
    servings: field.optional(field.count),
    allergies: field.longText,
    fulfilment,
    /** Already worded, so that it reads the same in every time zone. */
    when: field.shortText,
    deliveryAddress: field.lineOfText,
    photoUrl: field.optionalLink(field.mediaUrl),
  }),
  extras: z.array(orderExtraSchema).max(LIMITS.orderExtras),
  total: field.decimal,
  depositPct: field.percent,
  payments: z
    .array(z.object({ date: field.plainDate, amount: field.signedDecimal }))
    .max(LIMITS.listLength),
  /** The ways to pay are printed only on an invoice that payments do not yet cover. */
  paymentLink: field.optionalLink(field.httpsLink),
  paypalLink: field.optionalLink(field.httpsLink),
  bankDetails: field.longText,
  terms: field.longText,
});
export type DocumentContent = z.output<typeof documentContentSchema>;

export const documentSchema = z.object({
  ...field.stamped,
  orderId: field.id,
  kind: z.enum(DOCUMENT_KINDS),
  number: field.name,
  template: documentTemplate.default('classic'),
  total: field.decimal,
  /** Read it through `standingOf`, which works out paid, expired and replaced from the order. */
  status: z.enum(['draft', 'sent', 'paid']).default('draft'),
  /** The shared file's name. The file itself is drawn again from `content` when it is needed. */
  pdfUrl: field.lineOfText.default(''),
  issuedAt: field.instant,
  dueDate: field.optional(field.plainDate),
  /** A draft's own choices. Null follows the business's settings. */
  depositPct: field.optional(field.percent),
  validDays: field.optional(field.daysValid),
  terms: field.optional(field.longText),
  photoUrl: field.optionalLink(field.mediaUrl),
  /** Set on the copy made for sending. An open draft has none and follows its order. */
  content: field.optional(documentContentSchema),
  /** The draft that this copy replaced, which comes back if sharing is dismissed. */
  draftId: field.optional(field.id),
});
export type OrderDocument = z.output<typeof documentSchema>;
