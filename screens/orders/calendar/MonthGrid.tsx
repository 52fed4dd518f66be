import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { Card } from '../../../components/surfaces/Card';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import type { PlainDate } from '../../../shared/records/fields';
import { firstOfMonth, weeksOfMonth } from '../../../shared/time/months';
import { formatDay } from '../../../shared/time/wording';
import { selectLocale } from '../../../store/selectors/phone';
import { DayCell } from './DayCell';
import { LoadDot } from './LoadDot';

interface MonthGridProps {
  chosen: PlainDate;
  onChoose: (day: PlainDate) => void;
}

/** The month of the chosen day. */
export function MonthGrid({ chosen, onChoose }: MonthGridProps): ReactElement {
  const weeks = weeksOfMonth(chosen, useAppSelector(selectLocale));
  return (
    // On a small phone it takes the page's margins, so that each day is still a thumb wide.
    <Card padding="none" className={useIsNarrow() ? '-mx-3.5 py-3' : 'px-2 py-3'}>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map(day => (
          <Text
            key={day}
            variant="overline"
            maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
            className="flex-1 text-center"
          >
            {formatDay(day, 'weekday').slice(0, 3)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(day =>
            firstOfMonth(day) === firstOfMonth(chosen) ? (
              <DayCell key={day} day={day} isChosen={day === chosen} onChoose={onChoose} />
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
      <View aria-hidden className="flex-row items-center justify-center gap-1.5 pt-2">
        <LoadDot colour="muted" hollow={false} />
        <Text variant="caption" className="pr-3">
          Order
        </Text>
        <LoadDot colour="muted" hollow />
        <Text variant="caption">Enquiry</Text>
      </View>
    </Card>
  );
}
