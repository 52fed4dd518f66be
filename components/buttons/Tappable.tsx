import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { PressHandler } from '../action';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: PressHandler;
}

/** The base of every control: it has a role and dims while pressed. */
export function Tappable({ onPress, className, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      className={clsx('active:opacity-60', className)}
      {...props}
    />
  );
}
