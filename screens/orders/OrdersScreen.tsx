import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';

export function OrdersScreen(): ReactElement {
  return (
    <TabScreen title="Orders">
      <EmptyState
        icon={Cake}
        title="No orders yet"
        hint="Follow each cake from first enquiry to delivery."
      />
    </TabScreen>
  );
}
