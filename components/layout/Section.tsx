import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton, type TextButtonProps } from '../buttons/TextButton';
import { Text } from '../text/Text';

interface SectionProps {
  title: string;
  action?: TextButtonProps;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, action, children, className }: SectionProps): ReactElement {
  return (
    <View className={clsx('pt-1.5', className)}>
      <View className="z-10 min-h-7 flex-row items-center justify-between gap-3">
        <Text variant="section" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action && <TextButton {...action} className="-my-2" />}
      </View>
      {children}
    </View>
  );
}
