import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface IntroProps {
  title: string;
  message: string;
  className?: string;
}

/** Opens a screen that asks the baker for something. */
export function Intro({ title, message, className }: IntroProps): ReactElement {
  return (
    <View className={clsx('gap-1', className)}>
      <Text variant="headline" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="note">{message}</Text>
    </View>
  );
}
