import {
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';
import type { Customer } from '../records/customer';

export type Contact = Pick<Customer, 'phone' | 'email'>;

/** Where a number typed without a country code is from, such as "GB". */
type Country = string | null;
type IfKnown = string | null | undefined;

const ONLY_A_NUMBER = /^\W*\d[\W\d]*$/;
const FEWEST_DIGITS = 5;
/** However a number is written, these last digits are the same. */
const ENDING_LENGTH = 5;

/** Arabic, Persian and full-width digits come out as 0 to 9. */
export const digitsOf = (typed: string): string => typed.replace(/\D+/g, parseDigits);

export const looksLikePhone = (typed: string): boolean =>
  !typed.includes('@') && digitsOf(typed).length >= FEWEST_DIGITS;

function parsePartOfNumber(typed: string, country: Country): PhoneNumber | undefined {
  const home = country && isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(typed.replace(/\s/g, ' '), home);
}

function parseWholeNumber(typed: string, country: Country): PhoneNumber | undefined {
  const number = parsePartOfNumber(typed, country);
  return number?.isPossible() ? number : undefined;
}

/** With its country code where that can be told, and otherwise just the digits. */
const toDial = (typed: string, country: Country): string =>
  parseWholeNumber(typed, country)?.number ?? digitsOf(typed);

/** "+44 7700 900123", or null if it is not a whole number in any known country. */
export const internationalNumber = (typed: string, country: Country): string | null =>
  parseWholeNumber(typed, country)?.formatInternational() ?? null;

/** "447700900123". WhatsApp finds nobody without the country code. */
export const whatsAppNumber = (typed: IfKnown, country: Country): string | null =>
  parseWholeNumber(typed ?? '', country)?.number.slice(1) ?? null;

export const callLink = (typed: string, country: Country): string =>
  `tel:${toDial(typed, country)}`;

export function whatsAppLink(typed: IfKnown, country: Country, message = ''): string | null {
  const number = whatsAppNumber(typed, country);
  return number && `https://wa.me/${number}${message && `?text=${encodeURIComponent(message)}`}`;
}

export function emailLink(
  email: IfKnown,
  draft?: { subject: string; body: string },
): string | null {
  if (!email) return null;
  const link = `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}`;
  return draft
    ? `${link}?subject=${encodeURIComponent(draft.subject)}&body=${encodeURIComponent(draft.body)}`
    : link;
}

/** Matches the digits whatever spaces or dashes lie between them. */
const spacedAnyhow = (digits: string): string => [...digits].join('\\D*');

/** Finds part of a number, with or without its country code. Null if the query is not a number. */
export function phoneSearch(query: string, country: Country): RegExp | null {
  if (!ONLY_A_NUMBER.test(query)) return null;
  const digits = parsePartOfNumber(query, country)?.nationalNumber ?? digitsOf(query);
  return new RegExp(spacedAnyhow(digits.replace(/^0+/, '')));
}

function withEmail<Known extends Contact>(
  known: readonly Known[],
  typed: string,
): Known | undefined {
  const wanted = typed.trim().toLowerCase();
  return wanted ? known.find(({ email }) => email?.trim().toLowerCase() === wanted) : undefined;
}

function withPhone<Known extends Contact>(
  known: readonly Known[],
  typed: string,
  country: Country,
): Known | undefined {
  if (!looksLikePhone(typed)) return undefined;
  const wanted = toDial(typed, country);
  // Reading a number is slow, so only those that could end the same way are read.
  const ending = new RegExp(`${spacedAnyhow(wanted.slice(-ENDING_LENGTH))}|[^ -~]`);
  return known.find(
    ({ phone }) => phone && ending.test(phone) && toDial(phone, country) === wanted,
  );
}

/** Whoever has that email address, or else that phone number, however either was typed. */
export const findByContact = <Known extends Contact>(
  known: readonly Known[],
  { phone, email }: Contact,
  country: Country,
): Known | undefined => withEmail(known, email ?? '') ?? withPhone(known, phone ?? '', country);
