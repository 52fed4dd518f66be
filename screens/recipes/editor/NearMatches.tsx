import { useMemo, type ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { pantryMatcher } from '../../../shared/recipes/matching';
import type { Ingredient } from '../../../shared/records/pantry';
import { selectIngredients } from '../../../store/selectors/relations';
import { IngredientChoices } from './IngredientChoices';

interface NearMatchesProps {
  name: string;
  onPick: (ingredient: Ingredient) => void;
}

/** What the pantry has that is most like a pasted name. */
export function NearMatches({ name, onPick }: NearMatchesProps): ReactElement {
  const ingredients = useAppSelector(selectIngredients);
  const findMatch = useMemo(() => pantryMatcher(ingredients), [ingredients]);
  const { match, candidates } = findMatch(name);
  return <IngredientChoices choices={match ? [match] : candidates} onPick={onPick} />;
}
