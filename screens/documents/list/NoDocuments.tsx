import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOrders } from '../../../store/selectors/orders';

interface NoDocumentsProps {
  icon: LucideIcon;
  title: string;
  hint: string;
}

/** Every document starts from an order, so that is where an empty list leads. */
export function NoDocuments(props: NoDocumentsProps): ReactElement {
  const navigation = useNavigation();
  const newOrder = useNewOrder();
  const hasOrders = useAppSelector(state => selectOrders(state).length > 0);
  const choose = {
    label: 'Choose an order',
    onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
  };
  const create = {
    label: 'New order',
    icon: Plus,
    onPress: newOrder,
  };
  return <EmptyState {...props} action={hasOrders ? choose : create} />;
}
