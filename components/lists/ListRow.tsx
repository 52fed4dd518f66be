import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PressHandler } from '../action';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../graphics/Icon';
import { Chip, type ChipProps } from '../surfaces/Chip';
import { Text, type TextColour } from '../text/Text';

export interface ListRowProps {
  title: string;
  titleColour?: TextColour;
  subtitle?: string;
  leading?: ReactNode;
  /** On the right, above the chip. */
  value?: string;
  valueColour?: TextColour;
  chip?: ChipProps | null;
  /** Puts the value and chip under the text, where beside it they would leave it no room. */
  stacked?: boolean;
  /** Under the text and the value, such as a level bar. */
  below?: ReactNode;
  chevron?: boolean;
  /** Beside the part that is pressed, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  spokenLabel?: string;
}

const LAYOUTS = {
  beside: {
    whole: 'flex-row items-center gap-2',
    text: 'min-w-0 flex-1 gap-px',
    figures: 'max-w-[60%] items-end gap-0.5',
    loneFigure: 'max-w-[60%] shrink-0',
  },
  stacked: {
    whole: 'gap-1',
    text: 'gap-px',
    figures: 'flex-row flex-wrap items-center justify-between gap-1',
    loneFigure: 'self-start',
  },
};

export function ListRow({
  title,
  titleColour,
  subtitle,
  leading,
  value,
  valueColour,
  chip,
  stacked,
  below,
  chevron,
  trailing,
  onPress,
  spokenLabel,
}: ListRowProps): ReactElement {
  const layout = LAYOUTS[stacked ? 'stacked' : 'beside'];
  // A line that is alone takes the place of its column: each view counts in a list of these.
  const heading = (
    <Text
      variant="strong"
      colour={titleColour}
      numberOfLines={2}
      className={clsx(!subtitle && layout.text)}
    >
      {title}
    </Text>
  );
  const figure = value ? (
    <Text
      variant="strong"
      colour={valueColour}
      className={clsx('text-right', !chip && layout.loneFigure)}
    >
      {value}
    </Text>
  ) : null;
  const summary = (
    <View className={clsx(layout.whole, !below && 'flex-1')}>
      {subtitle ? (
        <View className={layout.text}>
          {heading}
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
      ) : (
        heading
      )}
      {chip ? (
        <View className={layout.figures}>
          {figure}
          <Chip {...chip} />
        </View>
      ) : (
        figure
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      {below ? (
        <View className="flex-1 gap-1.5">
          {summary}
          {below}
        </View>
      ) : (
        summary
      )}
      {chevron && <Icon icon={ChevronRight} size={18} colour="muted" />}
    </>
  );

  const isAlone = trailing === undefined;
  const className = clsx('min-h-target flex-row items-center gap-3 py-3', !isAlone && 'flex-1');
  const body = onPress ? (
    <Tappable aria-label={spokenLabel} onPress={onPress} className={className}>
      {content}
    </Tappable>
  ) : (
    <View className={className}>{content}</View>
  );
  if (isAlone) return body;

  return (
    <View className="flex-row items-center gap-2">
      {body}
      {trailing}
    </View>
  );
}
