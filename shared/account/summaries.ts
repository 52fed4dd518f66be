import pluralize from 'pluralize';
import { MESSAGES } from '../messages';
import { formatMoney } from '../money/money';
import { formatExactPercent } from '../numbers/formatNumber';
import type { Business } from '../records/business';
import { dotted } from '../text';

export const profileSummary = ({ name, contactPhone }: Business): string =>
  dotted(name, contactPhone);

export const pricingSummary = (business: Business, locale: string): string =>
  dotted(
    `${formatMoney(business.hourlyRate, { currency: business.currency, locale })} an hour`,
    `${formatExactPercent(business.defaultMarginPct, locale)} margin`,
  );

export const paymentSummary = ({ bankDetails, paymentLink, paypalLink }: Business): string =>
  dotted(bankDetails && 'Bank', paymentLink && 'Payment link', paypalLink && 'PayPal') ||
  'Add a way to be paid';

export const termsSummary = ({ depositPct, quoteValidDays }: Business, locale: string): string =>
  dotted(
    Number(depositPct) > 0 ? `${formatExactPercent(depositPct, locale)} deposit` : 'No deposit',
    `quotes last ${pluralize('day', quoteValidDays, true)}`,
  );

export function messagesSummary(business: Business): string {
  const own = Object.values(MESSAGES).filter(({ field }) => business[field] !== null).length;
  return own > 0 ? `${own} in your own words` : 'Quotes, invoices, greetings';
}
