import { toMoneyText } from '../money/money';
import type { Business } from '../records/business';
import type { Customer } from '../records/customer';
import type { DocumentContent, OrderDocument } from '../records/document';
import type { PlainDate } from '../records/fields';
import type { Order, Payment } from '../records/order';
import { addDays, dayOf } from '../time/days';
import { formatMoment } from '../time/wording';

const NEEDED_DETAILS = ['title', 'dueAt', 'price'] as const;
export type NeededDetail = (typeof NEEDED_DETAILS)[number];

export type DocumentImage = 'logo' | 'photo';

export type DraftChoices = Pick<
  OrderDocument,
  'template' | 'depositPct' | 'validDays' | 'dueDate' | 'terms' | 'photoUrl'
>;

/** Everything that an open draft follows. */
export interface DraftSources {
  business: Business;
  order: Order;
  customer: Customer | undefined;
  payments: readonly Payment[];
  today: PlainDate;
  locale: string;
}

/** What an order must still be given before it can go on a quote or an invoice. */
export const missingDetails = (order: Order): NeededDetail[] =>
  NEEDED_DETAILS.filter(detail => !order[detail]?.trim());

const filledIn = (...lines: (string | null | undefined)[]): string[] =>
  lines.flatMap(line => (line ? [line] : []));

function deadline(
  draft: OrderDocument,
  { business, order, today }: DraftSources,
): PlainDate | null {
  const orderDay = order.dueAt && dayOf(order.dueAt);
  if (draft.kind === 'invoice') return draft.dueDate ?? orderDay;
  if (draft.validDays !== null) return addDays(today, draft.validDays);
  // Nobody can accept a quote after the party.
  const usual = addDays(today, business.quoteValidDays);
  return orderDay && orderDay >= today && orderDay < usual ? orderDay : usual;
}

/** What a draft prints as things stand. Costs, margin and private notes never come into it. */
export function draftContent(draft: OrderDocument, sources: DraftSources): DocumentContent {
  const { business, order, customer } = sources;
  const isInvoice = draft.kind === 'invoice';
  return {
    kind: draft.kind,
    number: draft.number,
    template: draft.template,
    currency: business.currency,
    locale: sources.locale,
    issuedOn: sources.today,
    dueOn: deadline(draft, sources),
    business: {
      name: business.name,
      logoUrl: business.logoUrl,
      contactLines: filledIn(business.address, business.contactEmail, business.contactPhone),
    },
    customer: {
      name: customer?.name ?? '',
      contactLines: filledIn(customer?.email, customer?.phone),
    },
    order: {
      title: order.title,
      description: order.description,
      servings: order.servings,
      allergies: order.allergies,
      fulfilment: order.fulfilment,
      when: order.dueAt ? formatMoment(order.dueAt, { locale: sources.locale }) : '',
      deliveryAddress: order.deliveryAddress,
      photoUrl: order.referencePhotoUrls.find(url => url === draft.photoUrl) ?? null,
    },
    extras: order.extras,
    total: toMoneyText(order.price ?? 0, business.currency),
    depositPct: draft.depositPct ?? business.depositPct,
    payments: isInvoice ? sources.payments.map(({ date, amount }) => ({ date, amount })) : [],
    paymentLink: isInvoice ? business.paymentLink : null,
    paypalLink: isInvoice ? business.paypalLink : null,
    bankDetails: isInvoice ? business.bankDetails : '',
    terms: draft.terms ?? business.terms,
  };
}

/** A picture that was not on the phone is not on the customer's copy, so no other phone adds it. */
export const withoutImages = (
  content: DocumentContent,
  images: readonly DocumentImage[],
): DocumentContent => ({
  ...content,
  ...(images.includes('logo') && { business: { ...content.business, logoUrl: null } }),
  ...(images.includes('photo') && { order: { ...content.order, photoUrl: null } }),
});
