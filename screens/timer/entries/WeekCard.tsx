import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/surfaces/Card';
import { Figure } from '../../../components/text/Figure';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { dec } from '../../../shared/numbers/decimal';
import { labourCost } from '../../../shared/orders/pricing';
import { trackedMinutes } from '../../../shared/time/sessions';
import { formatDay, formatMinutes } from '../../../shared/time/wording';
import type { WorkDay } from '../../../shared/time/work';
import { selectBusiness } from '../../../store/selectors/account';

const BAR_HEIGHT = { least: 4, most: 44 };

/** `days` has today first. */
export function WeekCard({ days }: { days: readonly WorkDay[] }): ReactElement {
  const money = useMoney();
  const { hourlyRate } = useAppSelector(selectBusiness);
  const bars = days.map(({ day, sessions }) => ({ day, minutes: trackedMinutes(sessions) }));
  const total = bars.reduce((sum, { minutes }) => sum + minutes, 0);
  const longest = Math.max(1, ...bars.map(({ minutes }) => minutes));
  const worth = labourCost(dec(total), hourlyRate);

  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Figure>{formatMinutes(total)}</Figure>
        <Text variant="secondary">
          {worth.isZero() ? 'tracked' : `${money(worth)} at your rate`}
        </Text>
      </View>
      <View aria-hidden className="flex-row-reverse items-end gap-1">
        {bars.map(({ day, minutes }, daysAgo) => (
          <View key={day} className="w-3.5 items-center gap-1">
            <View
              className={clsx('w-full rounded', daysAgo === 0 ? 'bg-brand' : 'bg-brand-soft')}
              style={{ height: Math.max(BAR_HEIGHT.least, (minutes / longest) * BAR_HEIGHT.most) }}
            />
            <Text variant="caption" allowFontScaling={false}>
              {formatDay(day, 'weekday').charAt(0)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
