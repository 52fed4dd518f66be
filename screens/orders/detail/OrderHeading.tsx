import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StepBar } from '../../../components/graphics/StepBar';
import { NameHeading } from '../../../components/text/NameHeading';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { FULFILMENT_NAMES, titleOf } from '../../../shared/orders/details';
import { formatDue } from '../../../shared/orders/dueWording';
import { nextStatus, ORDER_STEPS } from '../../../shared/orders/moves';
import { STATUS_NAMES } from '../../../shared/orders/status';
import type { Order } from '../../../shared/records/order';
import { dotted } from '../../../shared/text';
import { formatMoment } from '../../../shared/time/wording';
import { selectDelivery } from '../../../store/selectors/orders';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { UrgencyChip } from './UrgencyChip';

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const deliveredAt = useAppSelector(state => selectDelivery(state, order.id)?.deliveredAt);
  const { status, dueAt, servings } = order;
  const next = nextStatus(status);
  const nextStep = next === 'quoted' ? 'Send a quote' : next && STATUS_NAMES[next];
  const closedAt = deliveredAt ?? order.cancelledAt;
  const facts = dotted(
    formatDue(dueAt, { locale, today }),
    FULFILMENT_NAMES[order.fulfilment],
    servings ? pluralize('serving', servings, true) : null,
  );

  return (
    <View className="gap-2">
      <View className="gap-0.5 pb-1">
        <NameHeading>{titleOf(order)}</NameHeading>
        <Text variant="note">{facts}</Text>
      </View>
      <StepBar
        label="Order progress"
        reached={ORDER_STEPS.indexOf(status) + 1}
        total={ORDER_STEPS.length}
      />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="link" colour={status === 'cancelled' ? 'danger' : 'brand'}>
          {STATUS_NAMES[status]}
        </Text>
        <UrgencyChip order={order} />
        <Text variant="secondary" className="grow text-right">
          {nextStep ? `Next: ${nextStep}` : closedAt && formatMoment(closedAt, { locale, today })}
        </Text>
      </View>
    </View>
  );
}
