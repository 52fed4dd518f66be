import clsx from 'clsx';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialsOf } from '../../shared/text';
import { Text } from '../text/Text';
import { Icon } from './Icon';
import { Picture } from './Picture';

const SIZES = {
  regular: { box: 'h-target w-target', corners: 'rounded-field', text: 'monogram', icon: 20 },
  large: { box: 'h-16 w-16', corners: 'rounded-card', text: 'subhead', icon: 28 },
  huge: { box: 'h-24 w-24', corners: 'rounded-sheet', text: 'title', icon: 36 },
} as const;

interface AvatarProps {
  name: string;
  /** Shown in place of the initials. */
  logoUri?: string | null;
  size?: keyof typeof SIZES;
  /** People are round and the business is square. */
  square?: boolean;
}

export function Avatar({ name, logoUri, size = 'regular', square }: AvatarProps): ReactElement {
  const { box, corners, text, icon } = SIZES[size];
  const shape = clsx(box, square ? corners : 'rounded-full');
  if (logoUri) {
    return (
      <Picture
        uri={logoUri}
        label="Your logo"
        fit="contain"
        className={clsx(shape, 'border border-hairline bg-paper')}
      />
    );
  }

  const initials = initialsOf(name);
  return (
    <View aria-hidden className={clsx(shape, 'items-center justify-center bg-brand-tint')}>
      {initials ? (
        <Text variant={text} colour="brand" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon icon={CakeSlice} size={icon} colour="brand" />
      )}
    </View>
  );
}
