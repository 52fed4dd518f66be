import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { Card } from '../../components/surfaces/Card';
import { Figure } from '../../components/text/Figure';
import { SNUG_TEXT_GROWTH, Text } from '../../components/text/Text';
import { TONES } from '../../components/tones';
import { useAppSelector } from '../../hooks/useStore';
import { URGENCY_NAMES, type Urgency } from '../../shared/orders/urgency';
import { FIGURES, selectCount } from '../../store/selectors/dashboard';
import { URGENCY_TONES } from '../orders/orderChips';
import { useShowOrders } from './useShowOrders';

const ICONS = { overdue: CircleAlert, today: Clock, tomorrow: Sunrise };

function UrgencyCard({ urgency }: { urgency: Urgency }): ReactElement {
  const showOrders = useShowOrders();
  const isNarrow = useIsNarrow();
  const count = useAppSelector(state => selectCount(state, FIGURES[urgency]));
  const tone = URGENCY_TONES[urgency];
  const { colour } = TONES[tone];

  return (
    <Card
      tone={tone}
      padding="none"
      spokenLabel={`${URGENCY_NAMES[urgency]}, ${pluralize('order', count, true)}`}
      onPress={() => showOrders(FIGURES[urgency])}
      // Equal thirds of a small phone would wrap the longest label.
      className={clsx('gap-0.5 px-2.5 py-3', isNarrow ? 'shrink grow' : 'flex-1')}
    >
      <View className="flex-row items-center justify-between gap-1">
        <Figure size="title" colour={colour}>
          {String(count)}
        </Figure>
        <Icon icon={ICONS[urgency]} colour={colour} />
      </View>
      <Text variant="chip" colour={colour} maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
        {URGENCY_NAMES[urgency]}
      </Text>
    </Card>
  );
}

export function UrgencyCards(): ReactElement {
  return (
    <View className="flex-row gap-2">
      <UrgencyCard urgency="overdue" />
      <UrgencyCard urgency="today" />
      <UrgencyCard urgency="tomorrow" />
    </View>
  );
}
