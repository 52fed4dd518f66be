import { createSelector } from '@reduxjs/toolkit';
import { findByContact, type Contact } from '../../shared/customers/contact';
import { byInitial, searchCustomers } from '../../shared/customers/directory';
import { comingOccasions } from '../../shared/customers/occasions';
import { countryOf } from '../../shared/money/currency';
import type { Customer } from '../../shared/records/customer';
import type { RootState } from '../state';
import { selectLive, selectRecord } from '../tables/views';
import { selectBusiness } from './account';
import { selectLocale, selectToday } from './phone';
import { selectCustomers } from './relations';

export const selectCustomer = (state: RootState, customerId: string): Customer | undefined =>
  selectRecord(state, 'customers', customerId);

/** The country of phone numbers typed without a country code. */
export const selectPhoneCountry = (state: RootState): string | null =>
  selectBusiness(state).phoneCountry ?? countryOf(selectLocale(state));

export const selectCustomerWith = (state: RootState, contact: Contact): Customer | undefined =>
  findByContact(selectLive(state, 'customers'), contact, selectPhoneCountry(state));

export const selectDirectory = createSelector(
  [selectCustomers, (_: RootState, query: string) => query, selectPhoneCountry],
  (customers, query, country) => byInitial(searchCustomers(customers, query, country)),
);

export const selectComingOccasions = createSelector(
  [selectCustomers, selectToday],
  comingOccasions,
);
