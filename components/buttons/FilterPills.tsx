import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LIFT } from '../../theme/shape';
import { useIsNarrow } from '../layout/useIsNarrow';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

interface FilterPillsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shares the screen's width among the pills, so that five fit on the smallest phone. */
  fill?: boolean;
}

export function FilterPills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill = false,
}: FilterPillsProps<Value>): ReactElement {
  const tight = useIsNarrow() && fill;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter -my-1.5 shrink-0 grow-0"
      contentContainerClassName={clsx('grow py-1', tight ? 'px-2.5' : 'px-gutter')}
    >
      <View
        role="tablist"
        aria-label={label}
        className={clsx('grow flex-row', tight ? 'gap-0.5' : 'gap-1.5')}
      >
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className={clsx('min-h-target min-w-target justify-center', fill && 'grow')}
            >
              <View
                style={LIFT.resting}
                className={clsx(
                  'min-h-pill items-center justify-center rounded-full',
                  fill ? 'px-1.5' : 'px-3',
                  selected ? 'bg-ink' : 'bg-card',
                )}
              >
                <Text variant={tight ? 'small' : 'label'} colour={selected ? 'page' : 'muted'}>
                  {option.count ? `${option.label} ${option.count}` : option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}
