import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { PressHandler } from '../action';
import { Figure } from '../text/Figure';
import { Text, type TextColour } from '../text/Text';
import { TONES, type Tone } from '../tones';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  /** Of the figure alone, on a tile with no tone. */
  colour?: TextColour;
  size?: 'section' | 'figure';
  onPress?: PressHandler;
  className?: string;
}

/** Tiles in a row share its width equally. */
export function StatTile({
  label,
  value,
  note,
  tone,
  colour,
  size = 'section',
  onPress,
  className,
}: StatTileProps): ReactElement {
  const toneColour = tone && TONES[tone].colour;
  return (
    <Card tone={tone} padding="snug" onPress={onPress} className={clsx('flex-1 gap-1', className)}>
      <Text variant="secondary" colour={toneColour}>
        {label}
      </Text>
      <Figure size={size} colour={toneColour ?? colour}>
        {value}
      </Figure>
      {note ? (
        <Text variant="caption" colour={toneColour}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
