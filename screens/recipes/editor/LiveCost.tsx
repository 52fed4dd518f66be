import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LabelledFigure } from '../../../components/text/LabelledFigure';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { typedQuantity } from '../../../shared/forms/typed';
import { batchCostOf, type PlannedLine } from '../../../shared/recipes/plan';
import { selectLocale } from '../../../store/selectors/phone';
import type { RecipeFormState } from './useRecipeForm';

interface LiveCostProps {
  control: RecipeFormState['control'];
  lines: readonly PlannedLine[];
}

export function LiveCost({ control, lines }: LiveCostProps): ReactElement {
  const money = useMoney();
  const locale = useAppSelector(selectLocale);
  const typed = useWatch({ control, name: 'yieldServings' });
  const { data: servings } = typedQuantity(locale).safeParse(typed);
  const batch = batchCostOf(lines);
  const isComplete = lines.every(({ cost }) => cost !== null);
  const figures = [
    { label: isComplete ? 'Cost per batch' : 'Cost incomplete', value: money(batch) },
    { label: 'Cost per serving', value: servings ? money(batch.div(servings)) : '–' },
  ];

  return (
    <View className="flex-row gap-3">
      {figures.map(figure => (
        <LabelledFigure
          key={figure.label}
          {...figure}
          size="section"
          colour={isComplete ? 'ink' : 'warning'}
          className="flex-1"
        />
      ))}
    </View>
  );
}
