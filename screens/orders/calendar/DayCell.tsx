import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Tappable } from '../../../components/buttons/Tappable';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import { TONES } from '../../../components/tones';
import { useAppSelector } from '../../../hooks/useStore';
import { countOrders } from '../../../shared/orders/countOrders';
import { isEnquiry } from '../../../shared/orders/status';
import type { PlainDate } from '../../../shared/records/fields';
import { formatDay } from '../../../shared/time/wording';
import { selectOrdersDueOn, selectUrgency } from '../../../store/selectors/orderLists';
import { selectToday } from '../../../store/selectors/phone';
import { URGENCY_TONES } from '../orderChips';
import { LoadDot } from './LoadDot';

const MOST_DOTS = 3;
const CHOSEN = { fill: 'bg-brand', colour: 'onBrand' } as const;

interface DayCellProps {
  day: PlainDate;
  isChosen: boolean;
  onChoose: (day: PlainDate) => void;
}

export const DayCell = memo(function DayCell({
  day,
  isChosen,
  onChoose,
}: DayCellProps): ReactElement {
  const today = useAppSelector(selectToday);
  const orders = useAppSelector(state => selectOrdersDueOn(state, day), shallowEqual);
  const urgency = useAppSelector(state =>
    orders.map(order => selectUrgency(state, order)).find(Boolean),
  );

  const isPast = day < today;
  const usualTone = isPast ? 'neutral' : 'brand';
  const busy = TONES[urgency ? URGENCY_TONES[urgency] : usualTone];
  const free = { fill: '', colour: isPast ? 'muted' : 'ink' } as const;
  const resting = orders.length > 0 ? busy : free;
  const { fill, colour } = isChosen ? CHOSEN : resting;
  const spoken = [
    formatDay(day, 'long', today),
    day === today && 'today',
    countOrders(orders) ?? 'Nothing due',
    urgency === 'overdue' && 'overdue',
    isChosen && 'chosen',
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(day)}
      className="flex-1"
    >
      <View
        className={clsx(
          'm-0.5 h-12 items-center justify-center rounded-field border-2',
          fill,
          day === today ? 'border-brand' : 'border-transparent',
        )}
      >
        <Text
          variant={orders.length > 0 || isChosen ? 'button' : 'body'}
          colour={colour}
          maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
        >
          {Number(day.slice(8))}
        </Text>
        <View className="h-3 flex-row items-center gap-0.5">
          {orders.length > MOST_DOTS ? (
            <>
              <LoadDot colour={colour} hollow={orders.every(isEnquiry)} />
              <Text variant="caption" colour={colour} allowFontScaling={false}>
                ×{orders.length}
              </Text>
            </>
          ) : (
            orders.map(order => (
              <LoadDot key={order.id} colour={colour} hollow={isEnquiry(order)} />
            ))
          )}
        </View>
      </View>
    </Tappable>
  );
});
