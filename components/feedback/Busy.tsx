import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../text/Text';

export function Busy({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-3 py-12"
    >
      <ActivityIndicator aria-hidden size="large" color={palette.brand} />
      <Text variant="note" className="text-center">
        {label}
      </Text>
    </View>
  );
}
