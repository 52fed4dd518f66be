import clsx from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/fields/Field';
import { Input } from '../../components/fields/Input';
import { SNUG_TEXT_GROWTH, Text } from '../../components/text/Text';
import { CODE_LENGTH, readSignInCode } from '../../shared/account/signInCode';

const LABEL = 'Sign-in code';
// One real input lies over the boxes, so pasting and autofill work. At zero opacity iOS ignores taps.
const UNSEEN = [StyleSheet.absoluteFill, { color: 'transparent', opacity: 0.02 }];

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
  return (
    <Field hideLabel label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              className={clsx('h-16 flex-1 items-center justify-center rounded-field bg-card', {
                'border border-danger': error,
                'border-2 border-brand': !error && place === value.length,
                'border border-field-border': !error && place !== value.length,
              })}
            >
              <Text variant="headline" maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          autoFocus
          aria-label={LABEL}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={entered => onChange(readSignInCode(entered))}
          style={UNSEEN}
        />
      </View>
    </Field>
  );
}
