import { businessSchema } from '../records/business';
import { PAYMENT_FORM, PRICING_FORM, PROFILE_FORM, TERMS_FORM } from './businessForms';

const unset = businessSchema.parse({
  id: '5b0c5a0e-6f0a-4c56-9a55-0d7f1f1f4a11',
  updatedAt: '2027-01-08T09:00:00.000Z',
});

const trading = {
  ...unset,
  name: 'Wren & Whisk',
  logoUrl: `/media/${unset.id}`,
  contactEmail: 'hello@wren.example',
  phoneCountry: 'KW',
  currency: 'KWD',
  hourlyRate: '1.125',
  defaultMarginPct: '32.5',
  paypalLink: 'https://paypal.me/wren',
  bankDetails: 'Wren & Whisk\n12-34-56',
  depositPct: '12.5',
  quoteValidDays: 14,
};

test.each(['en-GB', 'de-DE', 'fr-FR'])('saving an untouched form in %s changes nothing', locale => {
  for (const form of [PROFILE_FORM, PRICING_FORM, PAYMENT_FORM, TERMS_FORM]) {
    const saved = form.rules(locale).parse(form.valuesOf(trading, locale));
    expect({ ...trading, ...saved }).toEqual(trading);
  }
});

test.each([
  ['en-NG', 'NGN'],
  ['de-AT', 'EUR'],
  ['en', ''],
])('a new business in %s is offered the currency %j and no hourly rate', (locale, currency) => {
  expect(PRICING_FORM.valuesOf(unset, locale)).toEqual({
    currency,
    hourlyRate: '',
    defaultMarginPct: '30',
  });
});

test('set-up needs only a name, a currency and an hourly rate', () => {
  const missing = [PROFILE_FORM, PRICING_FORM, PAYMENT_FORM, TERMS_FORM].flatMap(
    form => form.rules('en').safeParse(form.valuesOf(unset, 'en')).error?.issues ?? [],
  );
  expect(missing.flatMap(issue => issue.path)).toEqual(['name', 'currency', 'hourlyRate']);
});
