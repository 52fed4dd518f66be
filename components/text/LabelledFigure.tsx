import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Figure, type FigureProps } from './Figure';
import { Text } from './Text';

interface LabelledFigureProps extends Pick<FigureProps, 'size' | 'colour'> {
  label: string;
  value: string;
  className?: string;
}

/** A figure under its label, read out as one. */
export function LabelledFigure({
  label,
  value,
  className,
  ...figure
}: LabelledFigureProps): ReactElement {
  return (
    <View accessible className={className}>
      <Text variant="secondary">{label}</Text>
      <Figure {...figure}>{value}</Figure>
    </View>
  );
}
