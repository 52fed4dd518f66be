import currencies from './currencies.json';

interface Currency {
  code: string;
  name: string;
  symbol: string;
  minorDigits: number;
}

/** Names, symbols and minor units as in Unicode CLDR. Hermes cannot list them itself. */
export const CURRENCIES: readonly Currency[] = currencies;

const BY_CODE = new Map(CURRENCIES.map(currency => [currency.code, currency]));
const SIGNS = new Set(
  CURRENCIES.flatMap(({ code, symbol }) => [code.toLowerCase(), symbol.toLowerCase()]),
);
const SIGN_WITH_COUNTRY = /^[a-z]{0,2}[$£¥฿৳\u20A0-\u20C0]$/i;

/** Every other country's currency has a code that starts with the country's own. */
const SHARED_CURRENCIES: Record<string, string> = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM XK',
  GBP: 'GG IM JE',
  CHF: 'LI',
  USD: 'EC GU PR SV TC VG VI ZW',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XOF: 'BF BJ CI GW ML NE SN TG',
};

export const currencyOf = (code: string): Currency =>
  BY_CODE.get(code) ?? { code, name: code, symbol: code, minorDigits: 2 };

export const isCurrencySign = (sign: string): boolean =>
  SIGNS.has(sign.toLowerCase()) || SIGN_WITH_COUNTRY.test(sign);

/** "GB" from "en-GB". */
export const countryOf = (locale: string): string | null =>
  /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? null;

export function likelyCurrency(locale: string): string | null {
  const country = countryOf(locale);
  if (!country) return null;
  const used = CURRENCIES.find(
    ({ code }) => SHARED_CURRENCIES[code]?.includes(country) || code.startsWith(country),
  );
  return used?.code ?? null;
}
