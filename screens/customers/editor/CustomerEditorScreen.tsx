import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { DeletedMeanwhile } from '../../../components/feedback/DeletedMeanwhile';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormText } from '../../../components/fields/formFields';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { ScreenProps } from '../../../navigation/params';
import { customerFromSearch } from '../../../shared/forms/customerForm';
import { selectCustomer } from '../../../store/selectors/customers';
import { ContactFields } from './ContactFields';
import { useCustomerForm } from './useCustomerForm';
import { YearlyDateField } from './YearlyDateField';

export function CustomerEditorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'CustomerEditor'>): ReactElement {
  const customer = useAppSelector(state => selectCustomer(state, params.customerId ?? ''));
  const { control, isDirty, save } = useCustomerForm(
    customer ?? customerFromSearch(params.searchedFor ?? ''),
    finish,
  );
  const leave = useUnsavedGuard(isDirty);

  function finish(customerId: string): void {
    if (customer) leave();
    else leave(() => navigation.replace('Customer', { customerId }));
  }

  return (
    <InnerScreen
      title={customer ? 'Edit customer' : 'New customer'}
      footer={<Button label="Save customer" onPress={save} />}
    >
      {customer?.deletedAt ? <DeletedMeanwhile noun="customer" /> : null}
      <ContactFields control={control} onUseExisting={customer ? undefined : finish} />
      <FieldRow>
        <YearlyDateField control={control} name="birthday" kind="birthday" />
        <YearlyDateField control={control} name="anniversary" kind="anniversary" />
      </FieldRow>
      <FormText
        optional
        control={control}
        name="notes"
        label="Notes"
        lines={3}
        placeholder="Favourite flavours, allergies, children’s names"
        hint="Never shown to the customer."
      />
    </InnerScreen>
  );
}
