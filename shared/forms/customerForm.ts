import { z } from 'zod';
import { digitsOf, looksLikePhone } from '../customers/contact';
import { hasYear, UNKNOWN_YEAR } from '../customers/occasions';
import type { Customer } from '../records/customer';
import type { PlainDate } from '../records/fields';
import * as field from '../records/fields';
import { orBlank, typedEmail, typedText } from './typed';

const LIVING_YEAR = /^(19[1-9]|20\d)\d$/;

const typedPhone = field.shortText.refine(
  looksLikePhone,
  'Enter the whole phone number, in digits',
);

export const customerForm = z.object({
  name: typedText(field.name),
  phone: orBlank(typedPhone, null),
  email: orBlank(typedEmail, null),
  birthday: orBlank(field.plainDate, null),
  anniversary: orBlank(field.plainDate, null),
  notes: typedText(field.longText),
});

export type CustomerValues = z.input<typeof customerForm>;
export type CustomerDetails = z.output<typeof customerForm>;

export const customerValues = (customer: Partial<Customer> = {}): CustomerValues => ({
  name: customer.name ?? '',
  phone: customer.phone ?? '',
  email: customer.email ?? '',
  birthday: customer.birthday ?? '',
  anniversary: customer.anniversary ?? '',
  notes: customer.notes ?? '',
});

/** Starts a new customer from what the baker was searching for, in the field where it belongs. */
export function customerFromSearch(query: string): Partial<Customer> {
  if (typedEmail.safeParse(query).success) return { email: query };
  return looksLikePhone(query) ? { phone: query } : { name: query };
}

interface YearlyDateValues {
  /** "01" to "12", like `day`, or empty. */
  month: string;
  day: string;
  year: string;
}

export const yearlyDateValues = (date: PlainDate): YearlyDateValues => ({
  year: hasYear(date) ? date.slice(0, 4) : '',
  month: date.slice(5, 7),
  day: date.slice(8),
});

/** A birthday or anniversary, whose year may be left out. */
export const yearlyDateForm: z.ZodType<PlainDate, YearlyDateValues> = z
  .object({
    month: z.string().min(1, 'Choose a month'),
    day: z.string().min(1, 'Choose a day'),
    year: orBlank(
      z
        .string()
        .transform(digitsOf)
        .refine(year => LIVING_YEAR.test(year), 'Enter the whole year, such as 1988'),
      UNKNOWN_YEAR,
    ),
  })
  .transform(({ year, month, day }) => `${year}-${month}-${day}`)
  .refine(date => field.plainDate.safeParse(date).success, {
    path: ['day'],
    message: 'There is no such day in that year',
  });
