import type { LucideIcon } from 'lucide-react-native';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps, type TextStyle } from 'react-native';
import { TYPE_SCALE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { PressHandler } from '../action';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Field, fieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  link: { ...VERBATIM, inputMode: 'url' },
  search: { ...VERBATIM, role: 'searchbox', enterKeyHint: 'search' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // No number pad has the slash and space of "1 1/2".
  fraction: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' },
} satisfies Record<string, TextInputProps>;

const ICONS: Partial<Record<keyof typeof KEYBOARDS, LucideIcon>> = {
  email: Mail,
  phone: Phone,
  link: Link,
};

const PADDING = 13;

function paragraph(lines: number): TextStyle {
  const [, lineHeight] = TYPE_SCALE.body;
  const minHeight = lines * lineHeight + 2 * PADDING;
  return {
    minHeight,
    maxHeight: minHeight + 4 * lineHeight,
    lineHeight,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    verticalAlign: 'top',
  };
}

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onSubmit?: PressHandler;
  kind?: keyof typeof KEYBOARDS;
  /** Makes it a paragraph of at least this many lines. */
  lines?: number;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  className,
  onChange,
  onFocus,
  onSubmit,
  kind = 'text',
  lines,
  icon = ICONS[kind],
  prefix,
  suffix,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const ring = { boxShadow: `0 0 0 1px ${error ? palette.danger : palette.brand}` };

  return (
    <Field {...{ label, hideLabel, optional, hint, error, className }}>
      <View
        className={fieldBox({ invalid: Boolean(error), focused })}
        style={focused ? ring : undefined}
      >
        {icon && <Icon icon={icon} size={18} colour="muted" />}
        {prefix ? <Text colour="muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          multiline={lines !== undefined}
          style={lines ? paragraph(lines) : undefined}
          onChangeText={onChange}
          onSubmitEditing={() => void onSubmit?.()}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => setFocused(false)}
          {...KEYBOARDS[kind]}
          {...input}
        />
        {suffix ? <Text colour="muted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}
