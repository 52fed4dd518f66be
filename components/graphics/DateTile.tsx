import clsx from 'clsx';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PlainDate } from '../../shared/records/fields';
import { formatDay } from '../../shared/time/wording';
import { SNUG_TEXT_GROWTH, Text } from '../text/Text';
import { TONES, type Tone } from '../tones';
import { IconTile } from './IconTile';

interface DateTileProps {
  day: PlainDate | null;
  tone?: Tone;
}

export const DateTile = memo(function DateTile({
  day,
  tone = 'neutral',
}: DateTileProps): ReactElement {
  if (!day) return <IconTile icon={CalendarOff} tone={tone} />;

  const { fill, colour } = TONES[tone];
  const [dayOfMonth, month] = formatDay(day, 'short').split(' ');
  return (
    <View className={clsx('h-12 w-12 items-center justify-center rounded-field', fill)}>
      <Text variant="section" colour={colour} maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
        {dayOfMonth}
      </Text>
      <Text
        variant="overline"
        colour={colour}
        maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
        className="-mt-0.5"
      >
        {month}
      </Text>
    </View>
  );
});
