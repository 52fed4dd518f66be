import { z } from 'zod';
import * as field from './fields';

export const OPTIONAL_BOOKING_FIELDS = [
  'cakeType',
  'servings',
  'flavours',
  'designNotes',
  'allergies',
  'photos',
] as const;
export type OptionalBookingField = (typeof OPTIONAL_BOOKING_FIELDS)[number];

export const businessSchema = z.object({
  ...field.stamped,
  /** Empty until Business Setup is done. */
  name: field.shortText.default(''),
  currency: field.currencyCode.default('GBP'),
  hourlyRate: field.decimal.default('0'),
  defaultMarginPct: field.marginPercent.default('30'),
  logoUrl: field.optionalLink(field.mediaUrl),
  address: field.lineOfText.default(''),
  contactEmail: field.optional(field.lineOfText),
  contactPhone: field.optional(field.shortText),
  /** The country of phone numbers typed without a country code. */
  phoneCountry: field.optional(z.string().regex(/^[A-Z]{2}$/)),
  timeZone: field.shortText.default('UTC'),
  bankDetails: field.longText.default(''),
  paymentLink: field.optionalLink(field.httpsLink),
  paypalLink: field.optionalLink(field.httpsLink),
  terms: field.longText.default(''),
  depositPct: field.percent.default('50'),
  quoteValidDays: field.daysValid.default(7),
  bookingEnabled: z.boolean().default(false),
  bookingFields: z
    .array(z.enum(OPTIONAL_BOOKING_FIELDS))
    .max(OPTIONAL_BOOKING_FIELDS.length)
    .default([...OPTIONAL_BOOKING_FIELDS]),
  /** A null message means the app's own wording. */
  quoteMessage: field.optional(field.longText),
  invoiceMessage: field.optional(field.longText),
  birthdayMessage: field.optional(field.longText),
  anniversaryMessage: field.optional(field.longText),
});
export type Business = z.output<typeof businessSchema>;
