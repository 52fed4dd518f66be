import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import type { SwitchProps } from './Switch';

interface CheckboxProps extends SwitchProps {
  /** On the right, such as an amount. */
  aside?: string;
  struck?: boolean;
  className?: string;
}

export function Checkbox({
  label,
  hideLabel,
  hint,
  aside,
  struck,
  value,
  onChange,
  className,
}: CheckboxProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={hideLabel ? label : undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={clsx('min-h-target min-w-target flex-row items-center gap-3 py-2.5', className)}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          value ? 'border-brand bg-brand' : 'border-muted bg-card',
        )}
      >
        {value && <Icon icon={Check} size={16} colour="onBrand" />}
      </View>
      {!hideLabel && (
        <View className="flex-1 gap-px">
          <Text
            variant="strong"
            colour={struck ? 'muted' : 'ink'}
            className={clsx(struck && 'line-through')}
          >
            {label}
          </Text>
          {hint ? (
            <Text variant="secondary" numberOfLines={4}>
              {hint}
            </Text>
          ) : null}
        </View>
      )}
      {aside ? <Text variant="strong">{aside}</Text> : null}
    </Tappable>
  );
}
