import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import type { DocumentFilter } from '../../../store/selectors/documentLists';
import { selectOrders } from '../../../store/selectors/orders';
import { DOCUMENT_LOOKS } from '../documentLooks';

const WHEN_EMPTY = {
  outstanding: {
    icon: CircleCheck,
    title: 'Nothing to follow up',
    hint: 'Unanswered quotes and unpaid invoices wait here.',
  },
  quote: {
    icon: DOCUMENT_LOOKS.quote.icon,
    title: 'No quotes yet',
    hint: 'Open an order and tap Create quote PDF.',
  },
  invoice: {
    icon: DOCUMENT_LOOKS.invoice.icon,
    title: 'No invoices yet',
    hint: 'Open an order and tap Create invoice.',
  },
};

/** Every document starts from an order, so that is where an empty list leads. */
export function NoDocuments({ filter }: { filter: DocumentFilter }): ReactElement {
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
  return <EmptyState {...WHEN_EMPTY[filter]} action={hasOrders ? choose : create} />;
}
