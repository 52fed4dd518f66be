import type { ReactElement } from 'react';
import { NotSyncedScreen } from '../../../components/feedback/NotSyncedScreen';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { toDecimalText } from '../../../shared/numbers/decimal';
import { selectPriceBook } from '../../../store/selectors/costs';
import { selectRecord } from '../../../store/tables/views';
import { RecipeDetail } from './RecipeDetail';

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactElement {
  const { recipeId, scale } = route.params;
  const recipe = useAppSelector(state => selectRecord(state, 'recipes', recipeId));
  const cost = useAppSelector(state => selectPriceBook(state).recipeCost(recipeId));

  return recipe && cost ? (
    <RecipeDetail
      key={recipeId}
      recipe={recipe}
      cost={cost}
      orderScale={scale && toDecimalText(scale)}
    />
  ) : (
    <NotSyncedScreen title="Recipe" />
  );
}
