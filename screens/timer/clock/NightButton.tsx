import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { Action } from '../../../components/action';
import { Tappable } from '../../../components/buttons/Tappable';
import { Icon } from '../../../components/graphics/Icon';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';

interface NightButtonProps extends Required<Action> {
  isMain?: boolean;
  /** The icon alone, in a circle. */
  isRound?: boolean;
}

/** A button on the timer's dark ground. With its label, it is large enough for a floury knuckle. */
export function NightButton({
  icon,
  label,
  onPress,
  isMain,
  isRound,
}: NightButtonProps): ReactElement {
  const colour = isMain ? 'night' : 'onNight';
  return (
    <Tappable
      aria-label={isRound ? `${label} timer` : label}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2.5 rounded-full',
        isRound ? 'h-target w-target' : 'min-h-16 grow basis-32 px-2',
        isMain ? 'bg-on-night' : 'bg-on-night/15',
      )}
    >
      <Icon icon={icon} size={isRound ? 18 : 22} colour={colour} />
      {!isRound && (
        <Text variant="section" colour={colour} maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}
