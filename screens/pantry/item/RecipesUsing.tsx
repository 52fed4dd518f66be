import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import { formatStock } from '../../../shared/pantry/amounts';
import type { PantryItem } from '../../../shared/pantry/items';
import { selectRecipesUsing } from '../../../store/selectors/pantry';
import { selectLocale } from '../../../store/selectors/phone';
import { FewRows } from '../../../components/lists/FewRows';
import { RecipeTile } from '../../recipes/RecipeTile';

export function RecipesUsing({ item }: { item: PantryItem }): ReactElement | null {
  const navigation = useNavigation();
  const locale = useAppSelector(selectLocale);
  const uses = useAppSelector(state => selectRecipesUsing(state, item.id));
  if (uses.length === 0) return null;

  return (
    <Section title="Used in">
      <FewRows
        items={uses}
        renderItem={({ recipe, qty }) => (
          <ListRow
            key={recipe.id}
            leading={<RecipeTile recipe={recipe} />}
            title={recipe.name}
            value={qty.isZero() ? undefined : formatStock(qty, item, locale)}
            chevron
            onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
          />
        )}
      />
    </Section>
  );
}
