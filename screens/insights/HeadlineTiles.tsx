import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '../../components/surfaces/StatTile';
import { useAppSelector } from '../../hooks/useStore';
import type { Summary } from '../../shared/insights/summary';
import { formatNumber, formatPercent } from '../../shared/numbers/formatNumber';
import { selectLocale } from '../../store/selectors/phone';
import { useHeadlineMoney } from './useHeadlineMoney';

/** In characters. A longer profit widens its tile, so that it stays readable. */
const FITS_A_THIRD = 7;

export function HeadlineTiles({ summary }: { summary: Summary }): ReactElement {
  const headline = useHeadlineMoney();
  const locale = useAppSelector(selectLocale);
  const profit = headline(summary.profit);
  const isLoss = summary.profit.lt(0);
  const colour = isLoss ? 'danger' : 'ink';
  return (
    <View className="flex-row gap-2">
      <View className={clsx('flex-row', profit.length > FITS_A_THIRD ? 'flex-[1.4]' : 'flex-1')}>
        <StatTile label={isLoss ? 'Loss' : 'Profit'} value={profit} colour={colour} />
      </View>
      <View className="flex-[2] flex-row gap-2">
        <StatTile label="Margin" value={formatPercent(summary.marginPct, locale)} colour={colour} />
        <StatTile label="Orders" value={formatNumber(summary.orderCount, locale)} />
      </View>
    </View>
  );
}
