import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { TONES, type Tone } from '../tones';
import { Icon } from './Icon';

const SIZES = {
  small: { tile: 'h-10 w-10 rounded-xl', icon: 20 },
  regular: { tile: 'h-12 w-12 rounded-field', icon: 22 },
  large: { tile: 'h-20 w-20 rounded-sheet', icon: 34 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'neutral',
  size = 'regular',
}: IconTileProps): ReactElement {
  return (
    <Icon
      icon={icon}
      size={SIZES[size].icon}
      colour={TONES[tone].colour}
      className={clsx('items-center justify-center', SIZES[size].tile, TONES[tone].fill)}
    />
  );
});
