import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { describeCustomerDeletion } from '../../../shared/customers/deletion';
import type { Customer } from '../../../shared/records/customer';
import { deleteCustomer } from '../../../store/actions/customers';
import { selectCustomerDocuments, selectOwedBy } from '../../../store/selectors/customerDetail';
import { selectCustomerOrders } from '../../../store/selectors/orders';

export function DeleteCustomerButton({
  customer: { id, name },
}: {
  customer: Customer;
}): ReactElement {
  const deleteRecord = useDeleteRecord();
  const money = useMoney();
  const orders = useAppSelector(state => selectCustomerOrders(state, id));
  const documents = useAppSelector(state => selectCustomerDocuments(state, id));
  const owed = useAppSelector(state => selectOwedBy(state, id));

  const askToDelete = (): void =>
    deleteRecord({
      name,
      noun: 'customer',
      describe: () =>
        describeCustomerDeletion({
          orders,
          documents,
          owed: owed.gt(0) ? money(owed) : null,
        }),
      action: deleteCustomer(id),
      cancelLabel: 'Keep them',
      done: 'Customer deleted',
    });

  return (
    <TextButton
      label="Delete customer"
      icon={Trash2}
      colour="danger"
      onPress={askToDelete}
      className="mt-2 self-center"
    />
  );
}
