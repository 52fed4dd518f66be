import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Hairline({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-hairline', className)} />;
}
