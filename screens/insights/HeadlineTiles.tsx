import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '../../components/surfaces/StatTile';
import { useAppSelector } from '../../hooks/useStore';
import type { Summary } from '../../shared/insights/summary';
import { formatNumber, formatPercent } from '../../shared/numbers/formatNumber';
import { selectLocale } from '../../store/selectors/phone';
import { useHeadlineMoney } from './useHeadlineMoney';

export function HeadlineTiles({ summary }: { summary: Summary }): ReactElement {
  const headline = useHeadlineMoney();
  const locale = useAppSelector(selectLocale);
  const isLoss = summary.profit.lt(0);
  const colour = isLoss ? 'danger' : 'ink';
  return (
    <View className="flex-row gap-2">
      <StatTile
        label={isLoss ? 'Loss' : 'Profit'}
        value={headline(summary.profit)}
        colour={colour}
      />
      <StatTile label="Margin" value={formatPercent(summary.marginPct, locale)} colour={colour} />
      <StatTile label="Orders" value={formatNumber(summary.orderCount, locale)} />
    </View>
  );
}
