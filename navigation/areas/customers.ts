import { CustomersScreen } from '../../screens/customers/CustomersScreen';
import { CustomerScreen } from '../../screens/customers/detail/CustomerScreen';
import { CustomerEditorScreen } from '../../screens/customers/editor/CustomerEditorScreen';
import type { Area } from '../area';

export const customersArea: Area = {
  Customers: CustomersScreen,
  Customer: CustomerScreen,
  CustomerEditor: CustomerEditorScreen,
};
