import { z } from 'zod';
import { toMoneyText, type MoneyStyle } from '../money/money';
import { toDecimalText } from '../numbers/decimal';
import { readNumber } from '../numbers/readNumber';
import type { DecimalText } from '../records/fields';
import * as field from '../records/fields';

/** A form's rule for one field: what was typed goes in, and what a record stores comes out. */
export type Typed<Stored> = z.ZodType<Stored, string>;

const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;

export const typedText = (rule: z.ZodType<string, string>): Typed<string> =>
  z.string().trim().pipe(rule);

export const typedDecimal = (
  locale: string,
  rule: z.ZodType<DecimalText, string> = field.decimal,
): Typed<DecimalText> =>
  z
    .string()
    .transform((text, context) => {
      const reading = readNumber(text, locale);
      if (reading) return toDecimalText(reading.value);
      context.addIssue(text.trim() ? 'Enter just a number, such as 250 or 1½' : 'Enter a number');
      return z.NEVER;
    })
    .pipe(rule);

export const typedCount = (
  locale: string,
  rule: z.ZodType<number, number> = field.count,
): Typed<number> => typedDecimal(locale, z.string()).transform(Number).pipe(rule);

export const typedEmail: Typed<string> = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(field.shortText)
  .pipe(z.email('Enter an email address, such as name@example.com'));

/** "paypal.me/name" is taken to mean https. */
export const typedLink: Typed<string> = z
  .string()
  .trim()
  .transform(link => (HAS_SCHEME.test(link) ? link : `https://${link}`))
  .transform(link => link.replace(/^https:/i, 'https:'))
  .pipe(field.httpsLink);

/** Lets a field be left blank, which then stores `blank`. */
export const orBlank = <Stored, Blank>(rule: Typed<Stored>, blank: Blank): Typed<Stored | Blank> =>
  z
    .string()
    .transform(text => text.trim() || null)
    .pipe(rule.nullable())
    .transform(value => value ?? blank);

export const typedQuantity = (locale: string): Typed<number> =>
  typedCount(locale, field.wholeNumber(1));

/** Money that changes hands, so it is kept to the currency's minor unit. */
export const typedCharge = (
  { currency, locale }: MoneyStyle,
  rule: Typed<DecimalText> = field.decimal,
): Typed<DecimalText> =>
  typedDecimal(locale)
    .transform(amount => toMoneyText(amount, currency))
    .pipe(rule);
