import clsx from 'clsx';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';

/** The page's margins on a phone, and a centred column on a tablet. */
export function Column({ className, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  return (
    <View className={clsx('w-full max-w-column self-center px-gutter', className)} {...props} />
  );
}
