import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '../../../components/surfaces/StatTile';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOwedBy } from '../../../store/selectors/customerDetail';
import { selectLifetimeValue } from '../../../store/selectors/revenue';

export function CustomerFigures({ customerId }: { customerId: string }): ReactElement {
  const money = useMoney();
  const lifetimeValue = useAppSelector(state => selectLifetimeValue(state, customerId));
  const owed = useAppSelector(state => selectOwedBy(state, customerId));
  return (
    <View className="flex-row gap-2">
      <StatTile label="Lifetime value" value={money(lifetimeValue)} size="figure" />
      <StatTile
        label="Still owed"
        value={money(owed)}
        size="figure"
        colour={owed.gt(0) ? 'warning' : 'ink'}
      />
    </View>
  );
}
