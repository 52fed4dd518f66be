import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { useIsNarrow } from '../layout/useIsNarrow';
import { SNUG_TEXT_GROWTH, Text } from '../text/Text';
import { Field, type FieldProps } from './Field';

interface ChoiceGridProps extends FieldProps {
  options: readonly { value: string; label: string }[];
  columns: number;
  value: string;
  onChange: (value: string) => void;
}

/** Many short choices, each one tap away. */
export function ChoiceGrid({
  options,
  columns,
  value,
  onChange,
  ...field
}: ChoiceGridProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={clsx('flex-row flex-wrap', isNarrow ? '-mx-4' : '-mx-0.5')}
      >
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              className="h-target p-0.5"
              // Rounded down, or the last column could wrap.
              style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
            >
              <View
                className={clsx(
                  'flex-1 items-center justify-center rounded-xl',
                  isChosen ? 'bg-brand' : 'bg-well',
                )}
              >
                <Text
                  variant="link"
                  colour={isChosen ? 'onBrand' : 'ink'}
                  maxFontSizeMultiplier={SNUG_TEXT_GROWTH}
                >
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
