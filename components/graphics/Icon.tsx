import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Colour } from '../../theme/colours';
import { usePalette } from '../../theme/usePalette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: Colour;
  /** For the box around it. */
  className?: string;
}

/** Always decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  colour = 'ink',
  className,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={palette[colour]} />
    </View>
  );
});
