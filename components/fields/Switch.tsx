import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Tappable } from '../buttons/Tappable';
import { Text } from '../text/Text';

const TRAVEL = 20;

export interface SwitchProps {
  label: string;
  /** The switch alone, at the end of a row that already names it. */
  hideLabel?: boolean;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which the platform's own switch cannot offer. */
export function Switch({ label, hideLabel, hint, value, onChange }: SwitchProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-target flex-row items-center gap-3 py-2.5"
    >
      {!hideLabel && (
        <View className="flex-1 gap-px">
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
      )}
      <View className={clsx('w-12 rounded-full p-0.5', value ? 'bg-brand' : 'bg-field-border')}>
        <Animated.View
          style={{
            alignSelf: 'flex-start',
            transform: [{ translateX: value ? TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 140,
          }}
        >
          <View className={clsx('h-6 w-6 rounded-full', value ? 'bg-on-brand' : 'bg-paper')} />
        </Animated.View>
      </View>
    </Tappable>
  );
}
