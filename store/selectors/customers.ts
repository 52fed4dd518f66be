import { createSelector } from '@reduxjs/toolkit';
import { findByContact, type Contact } from '../../shared/customers/contact';
import { byInitial, searchCustomers } from '../../shared/customers/directory';
import { comingOccasions } from '../../shared/customers/occasions';
import { countryOf } from '../../shared/money/currency';
import type { Customer } from '../../shared/records/customer';
import type { Order } from '../../shared/records/order';
import type { RootState } from '../state';
import { selectLive, selectRecord } from '../tables/views';
import { selectBusiness } from './account';
import { selectOrders } from './orders';
import { selectLocale, selectToday } from './phone';
import { selectCustomers } from './relations';

const NO_ORDERS: readonly Order[] = [];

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

const selectOrdersByCustomer = createSelector([selectOrders], orders => {
  const groups = new Map<string, Order[]>();
  orders.forEach(order => {
    const group = groups.get(order.customerId);
    if (group) group.push(order);
    else groups.set(order.customerId, [order]);
  });
  return groups;
});

/** Earliest due first and those without a date last, cancelled ones included. */
export const selectCustomerOrders = (state: RootState, customerId: string): readonly Order[] =>
  selectOrdersByCustomer(state).get(customerId) ?? NO_ORDERS;
