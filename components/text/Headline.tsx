import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface HeadlineProps {
  picture: ReactNode;
  title: string;
  message: string;
}

/** Opens a screen that has one thing to say. */
export function Headline({ picture, title, message }: HeadlineProps): ReactElement {
  return (
    <View aria-live="polite" className="items-center gap-1.5 pb-2 pt-2">
      {picture}
      <Text
        variant="figure"
        role="heading"
        aria-level={2}
        className="max-w-full pt-2.5 text-center"
      >
        {title}
      </Text>
      <Text variant="note" className="max-w-full px-2 text-center">
        {message}
      </Text>
    </View>
  );
}
