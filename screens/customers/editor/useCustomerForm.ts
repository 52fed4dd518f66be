import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useChoose } from '../../../contexts/ConfirmContext';
import { useAct } from '../../../hooks/useAct';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import { useAppStore } from '../../../hooks/useStore';
import {
  customerForm,
  customerValues,
  type CustomerDetails,
  type CustomerValues,
} from '../../../shared/forms/customerForm';
import { editedFields } from '../../../shared/forms/editedFields';
import type { Customer } from '../../../shared/records/customer';
import { createCustomer, editCustomer } from '../../../store/actions/customers';
import { selectCustomerWith } from '../../../store/selectors/customers';

export type CustomerControl = Control<CustomerValues, unknown, CustomerDetails>;

interface CustomerForm {
  control: CustomerControl;
  isDirty: boolean;
  save: () => Promise<void>;
}

/**
 * Edits `start` if it has an id, and otherwise adds a customer. `onDone` gets the one that was
 * saved, or the existing one that the baker took instead.
 */
export function useCustomerForm(
  start: Partial<Customer> | undefined,
  onDone: (customerId: string) => void,
): CustomerForm {
  const store = useAppStore();
  const act = useAct();
  const choose = useChoose();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customerForm),
    defaultValues: customerValues(start),
  });
  const { isDirty, dirtyFields } = formState;

  function edit(customerId: string, details: CustomerDetails): Customer | undefined {
    const edits = editedFields(details, dirtyFields);
    return act(editCustomer(customerId, edits), { done: 'Customer saved' })?.value;
  }

  async function add(details: CustomerDetails): Promise<Customer | undefined> {
    const known = selectCustomerWith(store.getState(), details);
    if (known) {
      const choice = await choose({
        title: 'Already a customer?',
        message: `${known.name} has the same phone number or email address.`,
        choices: [
          { value: 'known', label: 'Use existing customer' },
          { value: 'new', label: 'Add as someone new' },
        ],
      });
      if (choice !== 'new') return choice ? known : undefined;
    }
    return act(createCustomer(details), { done: 'Customer added' })?.value;
  }

  const save = useSaveOnce(async (details: CustomerDetails) => {
    const customer = start?.id ? edit(start.id, details) : await add(details);
    if (customer) onDone(customer.id);
    return customer !== undefined;
  });

  return { control, isDirty, save: handleSubmit(save) };
}
