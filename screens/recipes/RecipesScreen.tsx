import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';

export function RecipesScreen(): ReactElement {
  return (
    <TabScreen title="Recipes">
      <EmptyState
        icon={BookOpen}
        title="No recipes yet"
        hint="Add a recipe to see what each batch costs."
      />
    </TabScreen>
  );
}
