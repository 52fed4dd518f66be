import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface StepBarProps {
  label: string;
  reached: number;
  total: number;
}

export function StepBar({ label, reached, total }: StepBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={reached}
      aria-valuetext={`Step ${reached} of ${total}`}
      className="flex-row gap-1"
    >
      {Array.from({ length: total }, (_, step) => (
        <View
          key={step}
          className={clsx('h-1.5 flex-1 rounded-full', step < reached ? 'bg-brand' : 'bg-hairline')}
        />
      ))}
    </View>
  );
}
