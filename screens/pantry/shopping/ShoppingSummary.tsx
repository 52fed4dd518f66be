import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterPills } from '../../../components/buttons/FilterPills';
import { Stepper } from '../../../components/fields/Stepper';
import { LevelBar } from '../../../components/graphics/LevelBar';
import { Hairline } from '../../../components/lists/Hairline';
import { Card } from '../../../components/surfaces/Card';
import { Chip } from '../../../components/surfaces/Chip';
import { LabelledFigure } from '../../../components/text/LabelledFigure';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ShoppingList } from '../../../shared/pantry/shopping';
import { addDays } from '../../../shared/time/days';
import { formatDay } from '../../../shared/time/wording';
import { selectToday } from '../../../store/selectors/phone';
import { selectShoppingDays } from '../../../store/selectors/stock';
import { preferencesChanged } from '../../../store/slices/preferences';
import { LaterOrderNotice } from './LaterOrderNotice';

const MOST_DAYS = 60;
const USUAL_PERIODS = [3, 7, 14, 30].map(days => ({ value: days, label: `${days} days` }));

/** How far ahead the list looks, and how much of it is left. */
export function ShoppingSummary({ list }: { list: ShoppingList }): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const days = useAppSelector(selectShoppingDays);
  const today = useAppSelector(selectToday);
  const setDays = (shoppingDays: number): void =>
    void dispatch(preferencesChanged({ shoppingDays }));
  const total = list.toBuy + list.ticked;

  return (
    <>
      <FilterPills
        fill
        label="Shop for the next"
        options={USUAL_PERIODS}
        value={days}
        onChange={setDays}
      />
      <Card className="gap-3">
        <View className="flex-row items-center gap-2">
          <View accessible className="flex-1 gap-0.5">
            <Text variant="secondary">Orders due by</Text>
            <Text variant="strong">{formatDay(addDays(today, days), 'weekday', today)}</Text>
          </View>
          <Stepper
            hideLabel
            label="days ahead"
            value={days}
            shown={pluralize('day', days, true)}
            least={1}
            most={MOST_DAYS}
            onChange={setDays}
          />
        </View>
        {total > 0 && (
          <>
            <Hairline />
            <View className="flex-row items-end gap-2">
              <LabelledFigure
                label={`Left to buy, ${list.unpriced > 0 ? 'at least' : 'about'}`}
                value={money(list.cost)}
                className="flex-1 gap-0.5"
              />
              <Chip
                label={list.toBuy === 0 ? 'All bought' : `${list.ticked} of ${total} bought`}
                tone={list.toBuy === 0 ? 'success' : 'neutral'}
                className="mb-1"
              />
            </View>
            <LevelBar level={list.ticked / total} />
          </>
        )}
      </Card>
      <LaterOrderNotice mostDays={MOST_DAYS} onLookAhead={setDays} />
    </>
  );
}
