import clsx from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PictureProps {
  uri: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Gives the picture its size and corners. */
  className: string;
}

export function Picture({ uri, label, fit = 'cover', className }: PictureProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden', className)}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
