import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { IconTile } from '../../../components/graphics/IconTile';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import { countOrders } from '../../../shared/orders/countOrders';
import { firstOfMonth, shiftMonth } from '../../../shared/time/months';
import { formatDay, formatMonth } from '../../../shared/time/wording';
import { selectOrdersDueBetween, selectOrdersDueOn } from '../../../store/selectors/orderLists';
import { selectToday } from '../../../store/selectors/phone';
import { OrderRow } from '../OrderRow';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen(): ReactElement {
  const newOrder = useNewOrder();
  const today = useAppSelector(selectToday);
  const [day, setDay] = useState(today);
  const ofDay = useAppSelector(state => selectOrdersDueOn(state, day));
  const ofMonth = useAppSelector(state =>
    selectOrdersDueBetween(state, firstOfMonth(day), shiftMonth(day, 1)),
  );

  function turn(months: number): void {
    const first = shiftMonth(day, months);
    setDay(first === firstOfMonth(today) ? today : first);
  }

  return (
    <InnerScreen
      title="Calendar"
      action={day !== today && <TextButton label="Today" onPress={() => setDay(today)} />}
      footer={
        <Button
          icon={Plus}
          label={`New order for ${formatDay(day, 'weekday', today)}`}
          onPress={() => newOrder({ dueOn: day })}
        />
      }
    >
      <View className="flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1">
          <Text variant="subhead" role="heading" aria-level={2}>
            {formatMonth(day)}
          </Text>
          <Text variant="secondary">{countOrders(ofMonth) ?? 'Nothing due'}</Text>
        </View>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => turn(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => turn(1)} />
      </View>
      <MonthGrid chosen={day} onChoose={setDay} />
      <Section title={formatDay(day, 'long', today)}>
        <Rows>
          {ofDay.map(order => (
            <OrderRow key={order.id} order={order} />
          ))}
          {ofDay.length === 0 && (
            <ListRow
              leading={<IconTile icon={Coffee} />}
              title={day < today ? 'Nothing was due' : 'Nothing due'}
              subtitle={day < today ? undefined : 'This day is free for a new order.'}
            />
          )}
        </Rows>
      </Section>
    </InnerScreen>
  );
}
