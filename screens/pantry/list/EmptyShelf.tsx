import Box from 'lucide-react-native/icons/box';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import type { PantryFilter } from '../../../shared/pantry/shelves';

interface EmptyShelfProps {
  filter: PantryFilter;
  onAdd: () => void;
}

export function EmptyShelf({ filter, onAdd }: EmptyShelfProps): ReactElement {
  const openEditor = useOpenEditor();

  if (filter === 'low') {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Nothing is running low"
        hint="An item shows here once it is down to its low-stock level."
      />
    );
  }
  if (filter === 'supplies') {
    return (
      <EmptyState
        icon={Box}
        title="No supplies yet"
        hint="Keep count of boxes, boards, packaging and equipment."
        action={{ label: 'Add a supply', icon: Plus, onPress: onAdd }}
      />
    );
  }
  return (
    <EmptyState
      icon={Wheat}
      title="No ingredients yet"
      hint="Add what you bake with, and every recipe gets its real cost."
      action={{
        label: 'Start with the basics',
        onPress: () => openEditor('StarterPantry'),
      }}
      secondaryAction={{ label: 'Add an ingredient', icon: Plus, onPress: onAdd }}
    />
  );
}
