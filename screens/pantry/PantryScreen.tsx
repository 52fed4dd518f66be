import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';

export function PantryScreen(): ReactElement {
  return (
    <TabScreen title="Pantry">
      <EmptyState
        icon={Package}
        title="Your pantry is empty"
        hint="Add what you bake with to cost your recipes."
      />
    </TabScreen>
  );
}
