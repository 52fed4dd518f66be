import type { CustomerDetails } from '../../shared/forms/customerForm';
import type { Customer } from '../../shared/records/customer';
import { writeCustomerReminders } from '../steps/reminders';
import { defineAction } from '../writing/defineAction';

export const createCustomer = defineAction((draft, details: CustomerDetails): Customer => {
  const customer = draft.create('customers', { ...details, createdAt: draft.now });
  writeCustomerReminders(draft, customer);
  return customer;
});

/** Brings back a customer who was deleted, here or on another phone. */
export const editCustomer = defineAction(
  (draft, customerId: string, edits: Partial<CustomerDetails>): Customer => {
    const customer = draft.update('customers', customerId, { ...edits, deletedAt: null });
    writeCustomerReminders(draft, customer);
    return customer;
  },
);

/** Their orders and documents stay, and show the name as archived. */
export const deleteCustomer = defineAction((draft, customerId: string): void => {
  draft.remove('customers', customerId);
  writeCustomerReminders(draft, draft.get('customers', customerId));
});
