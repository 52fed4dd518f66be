import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import { typedCount } from '../../../shared/forms/typed';
import type { RecipeEntry } from '../../../shared/orders/details';
import { scaleForServings, servingsIfShort } from '../../../shared/orders/scaling';
import type { DecimalText } from '../../../shared/records/fields';
import { selectLocale } from '../../../store/selectors/phone';
import { findIn } from '../../../store/tables/table';

interface ServingsNoticeProps {
  entries: readonly RecipeEntry[];
  /** As typed. */
  servings: string;
  /** Offered for a lone recipe. Of several, only the baker knows which should grow. */
  onScale: (scale: DecimalText) => void;
}

/** Catches a cake that is costed for fewer people than it is sold for. */
export function ServingsNotice({
  entries,
  servings,
  onScale,
}: ServingsNoticeProps): ReactElement | null {
  const locale = useAppSelector(selectLocale);
  const recipes = useAppSelector(state => state.tables.recipes);
  const wanted = typedCount(locale).catch(0).parse(servings);
  const lines = entries.flatMap(({ recipeId, scale }) => {
    const recipe = findIn(recipes, recipeId);
    return recipe ? { scale, yieldServings: recipe.yieldServings } : [];
  });
  const served = servingsIfShort(lines, wanted);
  if (served === null) return null;

  const lone = entries.length === 1 ? lines[0] : undefined;
  return (
    <Notice
      icon={Users}
      title={`Costed for ${served} of the ${wanted} servings`}
      action={
        lone && {
          label: `Scale up to ${wanted}`,
          onPress: () => onScale(scaleForServings(wanted, lone.yieldServings)),
        }
      }
    />
  );
}
