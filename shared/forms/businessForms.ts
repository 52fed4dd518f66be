import { z } from 'zod';
import { countryOf, likelyCurrency } from '../money/currency';
import { moneyForEditing } from '../money/money';
import { numberForEditing } from '../numbers/formatNumber';
import type { Business } from '../records/business';
import * as field from '../records/fields';
import { orBlank, typedCount, typedDecimal, typedEmail, typedLink, typedText } from './typed';

/** Some of the business's fields, as they are typed. */
export type TypedFields<Name extends keyof Business> = Record<Name, string>;

/** One group of fields, shared by a step of Business Setup and its page in Settings. */
export interface BusinessForm<Name extends keyof Business> {
  rules(locale: string): z.ZodType<Pick<Business, Name>, TypedFields<Name>>;
  valuesOf(business: Business, locale: string): TypedFields<Name>;
}

export type ProfileField =
  'name' | 'logoUrl' | 'contactPhone' | 'contactEmail' | 'address' | 'phoneCountry';

export const PROFILE_FORM: BusinessForm<ProfileField> = {
  rules: () =>
    z.object({
      name: typedText(field.name),
      logoUrl: orBlank(field.mediaUrl, null),
      contactPhone: orBlank(field.shortText, null),
      contactEmail: orBlank(typedEmail, null),
      address: typedText(field.lineOfText),
      phoneCountry: orBlank(z.string(), null),
    }),
  valuesOf: (business, locale) => ({
    name: business.name,
    logoUrl: business.logoUrl ?? '',
    contactPhone: business.contactPhone ?? '',
    contactEmail: business.contactEmail ?? '',
    address: business.address,
    phoneCountry: business.phoneCountry ?? countryOf(locale) ?? '',
  }),
};

export type PricingField = 'currency' | 'hourlyRate' | 'defaultMarginPct';

export const PRICING_FORM: BusinessForm<PricingField> = {
  rules: locale =>
    z.object({
      currency: field.currencyCode,
      hourlyRate: typedDecimal(locale),
      defaultMarginPct: typedDecimal(locale, field.marginPercent),
    }),
  valuesOf({ name, currency, hourlyRate, defaultMarginPct }, locale) {
    const isSetUp = name !== '';
    return {
      currency: isSetUp ? currency : (likelyCurrency(locale) ?? ''),
      hourlyRate: isSetUp ? moneyForEditing(hourlyRate, { currency, locale }) : '',
      defaultMarginPct: numberForEditing(defaultMarginPct, locale),
    };
  },
};

export type PaymentField = 'bankDetails' | 'paymentLink' | 'paypalLink';

export const PAYMENT_FORM: BusinessForm<PaymentField> = {
  rules: () =>
    z.object({
      bankDetails: typedText(field.longText),
      paymentLink: orBlank(typedLink, null),
      paypalLink: orBlank(typedLink, null),
    }),
  valuesOf: business => ({
    bankDetails: business.bankDetails,
    paymentLink: business.paymentLink ?? '',
    paypalLink: business.paypalLink ?? '',
  }),
};

export type TermsField = 'depositPct' | 'quoteValidDays' | 'terms';

export const TERMS_FORM: BusinessForm<TermsField> = {
  rules: locale =>
    z.object({
      depositPct: orBlank(typedDecimal(locale, field.percent), '0'),
      quoteValidDays: typedCount(locale, field.daysValid),
      terms: typedText(field.longText),
    }),
  valuesOf: (business, locale) => ({
    depositPct: numberForEditing(business.depositPct, locale),
    quoteValidDays: String(business.quoteValidDays),
    terms: business.terms,
  }),
};
