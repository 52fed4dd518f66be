import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FILLS, type Fill } from './fills';

interface StackedBarProps {
  parts: readonly { size: number; fill: Fill }[];
  thin?: boolean;
}

/** Pictures figures that are written beside it, so screen readers skip it. */
export function StackedBar({ parts, thin }: StackedBarProps): ReactElement {
  const shown = parts.filter(part => part.size > 0);
  const total = shown.reduce((sum, part) => sum + part.size, 0);
  return (
    <View
      aria-hidden
      className={clsx(
        'flex-row gap-0.5 overflow-hidden rounded-full',
        thin ? 'h-1' : 'h-3.5',
        total === 0 && 'bg-hairline',
      )}
    >
      {shown.map(({ size, fill }) => (
        <View
          key={fill}
          className={clsx('min-w-0.5', FILLS[fill])}
          style={{ flex: (size / total) * 100 }}
        />
      ))}
    </View>
  );
}
