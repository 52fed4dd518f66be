import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LIFT } from '../../theme/shape';
import type { PressHandler } from '../action';
import { Tappable } from '../buttons/Tappable';
import { TONES, type Tone } from '../tones';

const SURFACES = { ...TONES, card: { fill: 'bg-card' }, night: { fill: 'bg-night' } };
const PADDINGS = { regular: 'p-4', snug: 'px-3.5 py-3', rows: 'px-3.5', none: '' };

interface CardProps {
  children: ReactNode;
  tone?: Tone | 'night';
  padding?: keyof typeof PADDINGS;
  onPress?: PressHandler;
  /** Read out in place of the content of a card that can be pressed. */
  spokenLabel?: string;
  className?: string;
}

export function Card({
  children,
  tone,
  padding = 'regular',
  onPress,
  spokenLabel,
  className,
}: CardProps): ReactElement {
  const look = {
    className: clsx('rounded-card', SURFACES[tone ?? 'card'].fill, PADDINGS[padding], className),
    style: tone ? undefined : LIFT.resting,
  };
  return onPress ? (
    <Tappable aria-label={spokenLabel} onPress={onPress} {...look}>
      {children}
    </Tappable>
  ) : (
    <View {...look}>{children}</View>
  );
}
