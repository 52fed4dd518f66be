import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PressHandler } from '../../../components/action';
import { Tappable } from '../../../components/buttons/Tappable';
import { Figure } from '../../../components/text/Figure';
import { Text } from '../../../components/text/Text';
import { TONES, type Tone } from '../../../components/tones';

interface FigureRowProps {
  figures: readonly { label: string; value: string; tone?: Tone }[];
  size: 'section' | 'figure';
  onPress: PressHandler;
}

/** An order's main figures side by side. Pressing them opens its price sheet. */
export function FigureRow({ figures, size, onPress }: FigureRowProps): ReactElement {
  return (
    <Tappable
      aria-label={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
      accessibilityHint="Opens the cost breakdown"
      onPress={onPress}
      className="min-h-target flex-row justify-between gap-3"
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
