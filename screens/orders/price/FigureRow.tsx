import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PressHandler } from '../../../components/action';
import { Tappable } from '../../../components/buttons/Tappable';
import { Figure } from '../../../components/text/Figure';
import { Text } from '../../../components/text/Text';
import { TONES, type Tone } from '../../../components/tones';

/** In characters. Past it, large figures would shrink to the size of their labels. */
const MOST_ON_ONE_LINE = 26;

interface FigureRowProps {
  figures: readonly { label: string; value: string; tone?: Tone }[];
  size: 'section' | 'figure';
  onPress: PressHandler;
}

/** An order's main figures side by side. Pressing them opens its price sheet. */
export function FigureRow({ figures, size, onPress }: FigureRowProps): ReactElement {
  const length = figures.map(({ value }) => value).join('').length;
  const wraps = size === 'figure' && length > MOST_ON_ONE_LINE;
  return (
    <Tappable
      aria-label={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
      accessibilityHint="Opens the cost breakdown"
      onPress={onPress}
      className={clsx(
        'min-h-target flex-row justify-between gap-x-3 gap-y-1',
        wraps && 'flex-wrap',
      )}
    >
      {figures.map(({ label, value, tone }, index) => (
        <View key={index} className="min-w-12 shrink">
          <Text variant="secondary">{label}</Text>
          <Figure size={size} colour={tone && TONES[tone].colour}>
            {value}
          </Figure>
        </View>
      ))}
    </Tappable>
  );
}
