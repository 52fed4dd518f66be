import type { CustomerDetails } from '../../shared/forms/customerForm';
import type { Customer } from '../../shared/records/customer';
import { defineAction } from '../writing/defineAction';

export const createCustomer = defineAction((draft, details: CustomerDetails): Customer =>
  draft.create('customers', { ...details, createdAt: draft.now }),
);

/** Brings back a customer who was deleted, here or on another phone. */
export const editCustomer = defineAction(
  (draft, customerId: string, edits: Partial<CustomerDetails>): Customer =>
    draft.update('customers', customerId, { ...edits, deletedAt: null }),
);

/** Their orders and documents stay, and show the name as archived. */
export const deleteCustomer = defineAction((draft, customerId: string): void => {
  draft.remove('customers', customerId);
});
