import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAct, useWhenWritable } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { describeCustomerDeletion } from '../../../shared/customers/deletion';
import type { Customer } from '../../../shared/records/customer';
import { deleteCustomer } from '../../../store/actions/customers';
import { selectCustomerDocuments, selectOwedBy } from '../../../store/selectors/customerDetail';
import { selectCustomerOrders } from '../../../store/selectors/customers';

export function DeleteCustomerButton({
  customer: { id, name },
}: {
  customer: Customer;
}): ReactElement {
  const navigation = useNavigation();
  const act = useAct();
  const confirm = useConfirm();
  const money = useMoney();
  const whenWritable = useWhenWritable();
  const orders = useAppSelector(state => selectCustomerOrders(state, id));
  const documents = useAppSelector(state => selectCustomerDocuments(state, id));
  const owed = useAppSelector(state => selectOwedBy(state, id));

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: describeCustomerDeletion({
        orders,
        documents,
        owed: owed.gt(0) ? money(owed) : null,
      }),
      confirmLabel: 'Delete customer',
      cancelLabel: 'Keep them',
      danger: true,
    });
    if (agreed && act(deleteCustomer(id), { done: 'Customer deleted', undo: true }))
      navigation.goBack();
  }

  return (
    <TextButton
      label="Delete customer"
      icon={Trash2}
      colour="danger"
      onPress={() => whenWritable(() => void askToDelete())}
      className="mt-2 self-center"
    />
  );
}
