import { z } from 'zod';
import { LIMITS } from '../limits';

/** An exact number such as "2.35". */
export type DecimalText = string;
/** UTC with milliseconds, so that two instants compare as plain strings. */
export type Instant = string;
/** YYYY-MM-DD, in no time zone. */
export type PlainDate = string;

const DIGITS = `\\d{1,${LIMITS.wholeDigits}}(\\.\\d{1,${LIMITS.decimalPlaces}})?`;
const TOO_MANY_DIGITS = `at most ${LIMITS.wholeDigits} digits and ${LIMITS.decimalPlaces} decimal places`;
const USABLE_YEAR = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'Choose a year from 1900 to 2999';
const MILLISECONDS_IN_UTC = /\.\d{3}Z$/;
// PostgreSQL stores neither a NUL nor half of an emoji.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const id = z.guid().toLowerCase();

export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`)
    .refine(value => !UNSTORABLE.test(value), 'This has a broken character that can’t be saved');

export const shortText = text(LIMITS.nameLength);
export const lineOfText = text(LIMITS.lineLength);
export const longText = text(LIMITS.textLength);
export const name = shortText.regex(/\S/, 'Enter a name');

export const decimal = z
  .string()
  .regex(new RegExp(`^${DIGITS}$`), `Enter zero or more, with ${TOO_MANY_DIGITS}`);
export const signedDecimal = z
  .string()
  .regex(new RegExp(`^-?${DIGITS}$`), `Enter a number with ${TOO_MANY_DIGITS}`);
export const positiveDecimal = decimal.regex(/[1-9]/, 'Enter more than zero');

const percentUpTo = (most: number): z.ZodString =>
  decimal.refine(value => Number(value) <= most, `Enter 0 to ${most}%`);
export const percent = percentUpTo(100);
export const marginPercent = percentUpTo(LIMITS.marginPct);

export const wholeNumber = (least: number, most: number = LIMITS.count): z.ZodNumber =>
  z
    .number()
    .int('Enter a whole number')
    .min(least, `Enter ${least} or more`)
    .max(most, `Enter at most ${most.toLocaleString('en')}`);
export const count = wholeNumber(0);
export const daysValid = wholeNumber(1, 365);

export const instant = z.iso
  .datetime({ offset: true })
  .transform(value => (MILLISECONDS_IN_UTC.test(value) ? value : new Date(value).toISOString()))
  .refine(value => USABLE_YEAR.test(value), YEAR_MESSAGE);
export const plainDate = z.iso.date().regex(USABLE_YEAR, YEAR_MESSAGE);

export const currencyCode = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');
export const httpsLink = text(LIMITS.linkLength).regex(
  /^https:\/\/[^\s/?#@.]+\.[^\s/?#@]+([/?#]\S*)?$/i,
  'Enter a link that starts with https://',
);
export const mediaUrl = z
  .string()
  .regex(
    /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'Use an uploaded photo’s address, /media/{id}',
  );

/** A field that may be left out, and then reads as null. */
export const optional = <Field extends z.ZodType>(
  field: Field,
): z.ZodDefault<z.ZodNullable<Field>> => field.nullable().default(null);

/** A link that may also be empty, which reads as null too. */
export const optionalLink = (
  link: z.ZodString,
): z.ZodDefault<z.ZodNullable<z.ZodType<string | null, string>>> =>
  optional(
    z
      .string()
      .transform(value => value || null)
      .pipe(link.nullable()),
  );

/** What every record carries. A deleted record keeps its fields. */
export const stamped = { id, updatedAt: instant, deletedAt: optional(instant) };

/** The server takes `businessId` from the token, whatever a push says. */
export const owned = { ...stamped, businessId: z.string().optional() };
