import { z } from 'zod';
import { looksLikePhone } from '../customers/contact';
import type { Customer } from '../records/customer';
import * as field from '../records/fields';
import { orBlank, typedEmail, typedText } from './typed';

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
