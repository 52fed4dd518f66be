import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';

interface SegmentedProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four choices, all in view. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SegmentedProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap rounded-field bg-well p-0.5"
      >
        {options.map(option => {
          const chosen = option.value === value;
          const colour = chosen ? 'brand' : 'muted';
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={clsx(
                'min-h-target min-w-target grow flex-row items-center justify-center gap-1.5 rounded-xl border px-1.5',
                options.length <= 3 && 'basis-1/4',
                chosen ? 'border-brand bg-card' : 'border-well',
              )}
            >
              {option.icon && <Icon icon={option.icon} size={16} colour={colour} />}
              <Text variant="label" colour={colour}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
