import pluralize from 'pluralize';
import { MESSAGES } from '../../shared/messages';
import { formatMoney } from '../../shared/money/money';
import { numberForEditing } from '../../shared/numbers/formatNumber';
import type { Business } from '../../shared/records/business';
import type { DecimalText } from '../../shared/records/fields';

const dotted = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

/** Unrounded, since the baker chose it: "30%" or "33.33%". */
export const percentText = (percent: DecimalText, locale: string): string =>
  `${numberForEditing(percent, locale)}%`;

export const profileSummary = ({ name, contactPhone }: Business): string =>
  dotted(name, contactPhone);

export const pricingSummary = (business: Business, locale: string): string =>
  dotted(
    `${formatMoney(business.hourlyRate, { currency: business.currency, locale })} an hour`,
    `${percentText(business.defaultMarginPct, locale)} margin`,
  );

export const paymentSummary = ({ bankDetails, paymentLink, paypalLink }: Business): string =>
  dotted(bankDetails && 'Bank', paymentLink && 'Payment link', paypalLink && 'PayPal') ||
  'Add a way to be paid';

export const termsSummary = ({ depositPct, quoteValidDays }: Business, locale: string): string =>
  dotted(
    Number(depositPct) > 0 ? `${percentText(depositPct, locale)} deposit` : 'No deposit',
    `quotes last ${pluralize('day', quoteValidDays, true)}`,
  );

export function messagesSummary(business: Business): string {
  const own = Object.values(MESSAGES).filter(({ field }) => business[field] !== null).length;
  return own > 0 ? `${own} in your own words` : 'Quotes, invoices, greetings';
}
