import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { describeTracked } from '../../../shared/time/estimates';
import { selectOrderPricing } from '../../../store/selectors/costs';
import { selectRunningMinutes } from '../../../store/selectors/timer';
import { OrderPicker } from '../OrderPicker';
import { useOrderTitle } from '../useOrderTitle';

interface TimedOrderProps {
  orderId: string;
  onChange: (orderId: string) => void;
}

/** The order under the large clock. A tap chooses another. */
export function TimedOrder({ orderId, onChange }: TimedOrderProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const title = useOrderTitle(orderId);
  const terms = useAppSelector(state => selectOrderPricing(state, orderId)?.terms);
  const runningMinutes = useAppSelector(selectRunningMinutes);
  return (
    <>
      <Tappable
        aria-label={`Order: ${title}`}
        onPress={() => setIsPicking(true)}
        className="min-h-target items-center gap-0.5"
      >
        <View className="max-w-full flex-row items-center gap-1.5">
          <Text variant="subhead" colour="onNight" numberOfLines={2} className="shrink text-center">
            {title}
          </Text>
          <Icon icon={ChevronDown} colour="onNightSoft" />
        </View>
        {terms && (
          <Text variant="note" colour="onNightSoft" className="text-center">
            {describeTracked({ ...terms, trackedMinutes: terms.trackedMinutes + runningMinutes })}
          </Text>
        )}
      </Tappable>
      {isPicking && (
        <OrderPicker value={orderId} onChange={onChange} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
