import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { customerFromSearch } from '../../../shared/forms/customerForm';
import { ContactFields } from './ContactFields';
import { useCustomerForm } from './useCustomerForm';

interface NewCustomerSheetProps {
  /** What the baker was searching for. */
  query: string;
  onChosen: (customerId: string) => void;
  onClose: () => void;
}

/** Adds a customer without leaving the order that needs one. */
export function NewCustomerSheet({
  query,
  onChosen,
  onClose,
}: NewCustomerSheetProps): ReactElement {
  function finish(customerId: string): void {
    onChosen(customerId);
    onClose();
  }
  const { control, isDirty, save } = useCustomerForm(customerFromSearch(query), finish);

  return (
    <Sheet
      title="New customer"
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save customer" onPress={save} />}
    >
      <ContactFields control={control} onUseExisting={finish} />
    </Sheet>
  );
}
