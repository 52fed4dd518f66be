import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The page's margins on a phone, and a centred column on a tablet. */
export function Column({ className, ...props }: ViewProps): ReactElement {
  return (
    <View className={clsx('w-full max-w-column self-center px-gutter', className)} {...props} />
  );
}
