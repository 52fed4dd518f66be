import type { Customer } from '../records/customer';
import { remember, rememberPerObject } from '../remember';
import { fold, searchFor } from '../text';
import { phoneSearch } from './contact';

const searchTextOf = rememberPerObject(({ name, email }: Customer) =>
  fold(`${name} ${email ?? ''}`),
);

const headingFor = remember(
  (initial: string) => /^[a-z]/.exec(fold(initial))?.[0].toUpperCase() ?? '#',
);

/** By name, email address or phone number. */
export function searchCustomers(
  customers: readonly Customer[],
  query: string,
  country: string | null,
): readonly Customer[] {
  if (query.trim() === '') return customers;
  const matches = searchFor(query);
  const number = phoneSearch(query, country);
  return customers.filter(
    customer => matches(searchTextOf(customer)) || (customer.phone && number?.test(customer.phone)),
  );
}

/** Under A to Z, with names that start any other way under #. */
export function byInitial(sorted: readonly Customer[]): { title: string; items: Customer[] }[] {
  const groups: Record<string, Customer[]> = {};
  sorted.forEach(customer => (groups[headingFor(customer.name.charAt(0))] ??= []).push(customer));
  return Object.entries(groups).map(([title, items]) => ({ title, items }));
}
