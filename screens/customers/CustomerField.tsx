import { useMemo, useState, type ReactElement } from 'react';
import { bind } from '../../components/fields/formFields';
import { PickerField } from '../../components/fields/PickerField';
import { Avatar } from '../../components/graphics/Avatar';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useAppSelector } from '../../hooks/useStore';
import { nameOnOrder } from '../../shared/orders/details';
import { selectCustomer } from '../../store/selectors/customers';
import { selectCustomers } from '../../store/selectors/relations';
import { NewCustomerSheet } from './editor/NewCustomerSheet';

interface Choice {
  /** The customer's id, or empty for none. */
  value: string;
  onChange: (customerId: string) => void;
}

interface CustomerPickerProps extends Choice {
  onCreate: (query: string) => void;
  onClose: () => void;
}

function CustomerPicker({ onCreate, ...picker }: CustomerPickerProps): ReactElement {
  const customers = useAppSelector(selectCustomers);
  const options = useMemo(
    () =>
      customers.map(({ id, name, phone, email }) => ({
        value: id,
        label: name,
        detail: phone ?? email ?? undefined,
        leading: <Avatar name={name} />,
      })),
    [customers],
  );
  return (
    <PickerSheet
      title="Customer"
      options={options}
      create={{ label: 'New customer', onPress: onCreate }}
      {...picker}
    />
  );
}

function CustomerChoice({ error, value, onChange }: Choice & { error?: string }): ReactElement {
  const customer = useAppSelector(state => selectCustomer(state, value));
  const [newFrom, setNewFrom] = useState<string | null>(null);
  return (
    <>
      <PickerField
        label="Customer"
        error={error}
        shown={value && nameOnOrder(customer)}
        placeholder="Choose or add"
        renderSheet={close => (
          <CustomerPicker value={value} onChange={onChange} onCreate={setNewFrom} onClose={close} />
        )}
      />
      {newFrom !== null && (
        <NewCustomerSheet query={newFrom} onChosen={onChange} onClose={() => setNewFrom(null)} />
      )}
    </>
  );
}

/** Picks a customer for a form, or adds one in place. */
export const CustomerField = bind(CustomerChoice);
