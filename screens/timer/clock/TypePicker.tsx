import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Icon } from '../../../components/graphics/Icon';
import { SNUG_TEXT_GROWTH, Text } from '../../../components/text/Text';
import { SESSION_TYPES, type SessionType } from '../../../shared/records/time';
import { SESSION_NAMES } from '../../../shared/time/sessions';
import { SESSION_LOOKS } from '../sessionLooks';

interface TypePickerProps {
  value: SessionType;
  onChange: (type: SessionType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Type of work" className="flex-row gap-1.5">
      {SESSION_TYPES.map(type => {
        const isChosen = type === value;
        const colour = isChosen ? 'night' : 'onNightSoft';
        return (
          <Tappable
            key={type}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(type)}
            className={clsx(
              'grow basis-1/5 items-center gap-1 rounded-notice py-2.5',
              isChosen ? 'bg-on-night-soft' : 'bg-on-night/10',
            )}
          >
            <Icon icon={SESSION_LOOKS[type].icon} colour={colour} />
            <Text variant="small" colour={colour} maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
              {SESSION_NAMES[type].verb}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
