import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoResults } from '../../components/feedback/NoResults';
import { Notice } from '../../components/feedback/Notice';
import { SearchField } from '../../components/fields/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { List } from '../../components/lists/List';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import { selectFoundRecipes } from '../../store/selectors/recipes';
import { selectRecipes } from '../../store/selectors/relations';
import { RecipeRow } from './RecipeRow';

export function RecipesScreen(): ReactElement {
  const syncNow = useSyncNow();
  const openEditor = useOpenEditor();
  const [query, setQuery] = useState('');
  const recipes = useAppSelector(state =>
    query ? selectFoundRecipes(state, query) : selectRecipes(state),
  );
  const write = (): void => openEditor('RecipeEditor');
  const paste = (): void => openEditor('RecipeImport');

  return (
    <TabScreen
      title="Recipes"
      scroll={false}
      actions={<IconButton icon={Plus} label="New recipe" variant="primary" onPress={write} />}
      pinned={
        (recipes.length > 0 || query !== '') && (
          <>
            <Notice
              tone="brand"
              icon={Sparkles}
              title="Import with AI"
              message="Paste a recipe to cost it"
              onPress={paste}
            />
            <SearchField label="Search recipe or ingredient" value={query} onChange={setQuery} />
          </>
        )
      }
    >
      <List
        filter={query}
        items={recipes}
        keyOf={({ id }) => id}
        renderItem={recipe => <RecipeRow recipe={recipe} />}
        onRefresh={syncNow}
        empty={
          query ? (
            <NoResults query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon={BookOpen}
              title="No recipes yet"
              hint="Add a recipe to see what each batch costs."
              action={{ label: 'Add a recipe', icon: Plus, onPress: write }}
              secondaryAction={{ label: 'Import with AI', icon: Sparkles, onPress: paste }}
            />
          )
        }
      />
    </TabScreen>
  );
}
