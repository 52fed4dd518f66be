import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { TONES, type Tone } from '../tones';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export const Chip = memo(function Chip({
  label,
  tone = 'neutral',
  icon,
  className,
}: ChipProps): ReactElement {
  const { fill, colour } = TONES[tone];
  return (
    <View
      className={clsx(
        'min-h-5 flex-row items-center gap-1 rounded-full px-2 py-0.5',
        fill,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={12} colour={colour} />}
      <Text variant="chip" colour={colour} className="shrink">
        {label}
      </Text>
    </View>
  );
});
