import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { Chip } from '../../components/surfaces/Chip';
import { Text } from '../../components/text/Text';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { costShares } from '../../shared/recipes/shares';
import type { Recipe } from '../../shared/records/recipe';
import { selectPriceBook } from '../../store/selectors/costs';
import { CostBar } from './CostBar';
import { RecipeTile } from './RecipeTile';

export const RecipeRow = memo(function RecipeRow({
  recipe,
}: {
  recipe: Recipe;
}): ReactElement | null {
  const navigation = useNavigation();
  const money = useMoney();
  const cost = useAppSelector(state => selectPriceBook(state).recipeCost(recipe.id));
  if (!cost) return null;

  return (
    <ListRow
      leading={<RecipeTile recipe={recipe} />}
      title={recipe.name}
      value={money(cost.batch)}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      below={
        <View className="-mt-1 gap-1">
          <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-1">
            <Text variant="secondary">Serves {recipe.yieldServings}</Text>
            {cost.isComplete ? (
              <Text variant="secondary">{money(cost.serving)} a serving</Text>
            ) : (
              <Chip label="Cost incomplete" tone="warning" />
            )}
          </View>
          <CostBar shares={costShares(cost)} thin />
        </View>
      }
    />
  );
});
