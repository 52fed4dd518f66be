import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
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
    <InnerScreen title="Recipe">
      <EmptyState
        icon={CloudOff}
        title="Not on this phone yet"
        hint="This recipe will appear after the next sync."
      />
    </InnerScreen>
  );
}
