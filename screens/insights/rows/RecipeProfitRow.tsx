import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Tappable } from '../../../components/buttons/Tappable';
import { LevelBar } from '../../../components/graphics/LevelBar';
import { ValueRow } from '../../../components/lists/ValueRow';
import { useMinorMoney } from '../../../hooks/useMinorMoney';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import type { Period } from '../../../shared/insights/periods';
import { isUnclaimed, UNCLAIMED_NAMES, type RecipeProfit } from '../../../shared/insights/rankings';
import { nameOnOrder } from '../../../shared/orders/details';
import { selectRecord } from '../../../store/tables/views';

interface RecipeProfitRowProps {
  share: RecipeProfit;
  /** The whole ranking, whose largest profit or loss fills the bar. */
  among: readonly RecipeProfit[];
  period: Period;
}

export function RecipeProfitRow({ share, among, period }: RecipeProfitRowProps): ReactElement {
  const { key, profit, isComplete } = share;
  const navigation = useNavigation<ScreenProps<'InsightsList'>['navigation']>();
  const money = useMinorMoney();
  const name = useAppSelector(state =>
    isUnclaimed(key) ? UNCLAIMED_NAMES[key] : nameOnOrder(selectRecord(state, 'recipes', key)),
  );
  const largest = Math.max(among[0]?.profit ?? 0, -(among.at(-1)?.profit ?? 0));
  const open = (): void =>
    isUnclaimed(key)
      ? navigation.push('InsightsList', { list: key, period })
      : navigation.navigate('Recipe', { recipeId: key });

  return (
    <Tappable onPress={open} className="min-h-target justify-center">
      <ValueRow
        label={name}
        note={isComplete ? undefined : 'cost incomplete'}
        value={money(profit)}
        valueColour={profit < 0 ? 'danger' : 'ink'}
      />
      <LevelBar level={Math.abs(profit) / largest} fill={profit < 0 ? 'danger' : 'brand'} />
    </Tappable>
  );
}
