import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useStore';
import { useWhenWritable } from '../../hooks/useWhenWritable';
import type { CostGap } from '../../shared/orders/materials';
import { listOf } from '../../shared/text';
import { selectRecord } from '../../store/tables/views';

const EXPLANATIONS: Record<CostGap['kind'], (ingredients: string) => string> = {
  needsPrice: ingredients => `Add a price for ${ingredients}.`,
  unitMismatch: ingredients => `A recipe’s unit doesn’t match the pantry’s for ${ingredients}.`,
  noHourlyRate: () => 'Set your hourly rate, so that your time counts.',
  notSynced: () => 'An ingredient hasn’t reached this phone yet.',
  lineNotSynced: () => 'A recipe or supply hasn’t reached this phone yet.',
  frozenIncomplete: () => 'A price was missing when this order was delivered.',
};

/** Says why a cost is too low, and opens what puts it right. Draws nothing for a complete cost. */
export function CostGapNotice({ gaps }: { gaps: readonly CostGap[] }): ReactElement | null {
  const navigation = useNavigation();
  const whenWritable = useWhenWritable();
  const [gap] = gaps;
  const ingredientIds = new Set(
    gaps.flatMap(other =>
      other.kind === gap?.kind && 'ingredientId' in other ? other.ingredientId : [],
    ),
  );
  const names = useAppSelector(
    state => [...ingredientIds].flatMap(id => selectRecord(state, 'ingredients', id)?.name ?? []),
    shallowEqual,
  );
  if (!gap) return null;

  function fixFor(found: CostGap): (() => void) | undefined {
    switch (found.kind) {
      case 'needsPrice':
        return () => navigation.navigate('MissingPrices', { itemIds: [...ingredientIds] });
      case 'unitMismatch':
        return () => navigation.navigate('RecipeEditor', { recipeId: found.recipeId });
      case 'noHourlyRate':
        return () => navigation.navigate('PricingSettings');
      default:
        return undefined;
    }
  }

  const fix = fixFor(gap);
  return (
    <Notice
      tone="warning"
      title="Cost incomplete"
      message={EXPLANATIONS[gap.kind](listOf(names, 3))}
      onPress={fix && (() => whenWritable(fix))}
    />
  );
}
