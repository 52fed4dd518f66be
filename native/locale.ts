const CHOSEN_REGION = /[@;]rg=([a-z]{2})/i;

/**
 * An iPhone in US English whose region is Britain has the locale "en_US@rg=gbzzzz". Hermes drops
 * what follows the @, which would suggest dollars and American phone numbers.
 */
export function inChosenRegion(locale: string, appleLocale: unknown): string {
  const region = CHOSEN_REGION.exec(String(appleLocale))?.[1];
  return region ? `${locale.split('-')[0]}-${region.toUpperCase()}` : locale;
}
