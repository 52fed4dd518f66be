import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FILLS, type Fill } from './fills';

interface LevelBarProps {
  /** From 0 to 1. */
  level: number;
  fill?: Fill;
  thin?: boolean;
  className?: string;
}

/** Pictures a figure that is written beside it, so screen readers skip it. */
export const LevelBar = memo(function LevelBar({
  level,
  fill = 'leaf',
  thin,
  className,
}: LevelBarProps): ReactElement {
  const percent = level > 0 ? Math.min(level, 1) * 100 : 0;
  return (
    <View
      aria-hidden
      className={clsx(
        'overflow-hidden rounded-full bg-hairline',
        thin ? 'h-1' : 'h-1.5',
        className,
      )}
    >
      <View className={clsx('h-full', FILLS[fill])} style={{ width: `${percent}%` }} />
    </View>
  );
});
