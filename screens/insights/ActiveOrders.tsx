import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { StatTile } from '../../components/surfaces/StatTile';
import { Text } from '../../components/text/Text';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { selectForecast } from '../../store/selectors/insights';

export function ActiveOrders({ onSeeAll }: { onSeeAll: () => void }): ReactElement | null {
  const money = useMoney();
  const { summary, unpricedCount } = useAppSelector(selectForecast);
  const { orderCount, incompleteCount, revenue, cost, profit } = summary;
  if (orderCount === 0) return null;
  const isLoss = profit.lt(0);

  return (
    <Section
      title="Active orders"
      className="gap-2"
      action={{ label: 'See all', spokenLabel: 'See all active orders', onPress: onSeeAll }}
    >
      <Text variant="secondary">
        {pluralize('order', orderCount, true)} worth {money(revenue)}, costed at today’s prices.
        {unpricedCount > 0 && ` Not counted: ${unpricedCount} with no price yet.`}
      </Text>
      <View className="flex-row gap-2">
        <StatTile size="figure" label="Live cost" value={money(cost)} />
        <StatTile
          size="figure"
          label={isLoss ? 'Expected loss' : 'Expected profit'}
          value={money(profit)}
          tone={isLoss ? 'danger' : 'success'}
        />
      </View>
      {incompleteCount > 0 && (
        <Notice
          tone="warning"
          title={`Cost incomplete on ${pluralize('active order', incompleteCount, true)}`}
          onPress={onSeeAll}
        />
      )}
    </Section>
  );
}
