import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';

export function DashboardScreen(): ReactElement {
  return (
    <TabScreen title="Home">
      <EmptyState
        icon={House}
        title="Nothing due"
        hint="What is late, due today and due tomorrow shows here."
      />
    </TabScreen>
  );
}
