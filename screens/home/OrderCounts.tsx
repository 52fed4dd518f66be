import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/surfaces/Card';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { OrderView } from '../../shared/orders/filters';
import { FIGURES, selectCount } from '../../store/selectors/dashboard';
import { useShowOrders } from './useShowOrders';

const NARROWEST_CARD = 130;

function CountCard({ view, noun }: { view: OrderView; noun: string }): ReactElement {
  const showOrders = useShowOrders();
  const count = useAppSelector(state => selectCount(state, view));
  const flexBasis = NARROWEST_CARD * useWindowDimensions().fontScale;
  return (
    <View className="grow" style={{ flexBasis }}>
      <Card
        padding="snug"
        spokenLabel={pluralize(noun, count, true)}
        onPress={() => showOrders(view)}
        className="grow flex-row items-center gap-2"
      >
        <Text variant="figure">{count}</Text>
        <Text variant="label" colour="muted" className="shrink">
          {pluralize(noun, count)}
        </Text>
      </Card>
    </View>
  );
}

export function OrderCounts(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <CountCard view={FIGURES.active} noun="Active order" />
      <CountCard view={FIGURES.enquiries} noun="New enquiry" />
    </View>
  );
}
