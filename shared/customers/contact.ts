import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

type Typed = string | null | undefined;

/** Digits with the country code, from a number as it was typed. Null if it can't be a phone number. */
export function whatsAppNumber(phone: Typed, country: string | null): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(phone ?? '', defaultCountry);
  return number?.isPossible() ? number.number.slice(1) : null;
}

export function whatsAppLink(phone: Typed, country: string | null, text?: string): string | null {
  const number = whatsAppNumber(phone, country);
  return number && `https://wa.me/${number}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
}

export function emailLink(
  email: Typed,
  fields: { subject?: string; body?: string } = {},
): string | null {
  if (!email) return null;
  const query = Object.entries(fields).map(([name, text]) => `${name}=${encodeURIComponent(text)}`);
  const address = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}${query.length > 0 ? `?${query.join('&')}` : ''}`;
}
