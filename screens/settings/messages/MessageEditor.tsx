import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { TextButton } from '../../../components/buttons/TextButton';
import { Field } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import type { BusinessFieldsProps } from '../../../hooks/useBusinessForm';
import {
  insertPlaceholder,
  type MessageField,
  type Selection,
} from '../../../shared/forms/messagesForm';
import { MESSAGES, type MessageKind, type Placeholder } from '../../../shared/messages';

export interface MessageProps extends BusinessFieldsProps<MessageField> {
  kind: MessageKind;
}

export function MessageEditor({ control, kind }: MessageProps): ReactElement {
  const { field: name, usual, placeholders } = MESSAGES[kind];
  const { field, fieldState } = useController({ control, name });
  const selection = useRef<Selection>(undefined);
  // Android reports a cursor at the start of a field that nobody has touched.
  const [hasCursor, setHasCursor] = useState(false);

  function insert(placeholder: Placeholder): void {
    const at = hasCursor ? selection.current : undefined;
    const { template, cursor } = insertPlaceholder(field.value, placeholder, at);
    selection.current = { start: cursor, end: cursor };
    field.onChange(template);
  }

  function reset(): void {
    selection.current = undefined;
    field.onChange(usual);
  }

  return (
    <>
      <TextField
        label="Your wording"
        lines={3}
        placeholder={usual}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onFocus={() => setHasCursor(true)}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <Field label="Add a detail" hint="Each is filled in when you send.">
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {placeholders.map(placeholder => (
            <Tappable
              key={placeholder}
              aria-label={`Add ${placeholder}`}
              onPress={() => insert(placeholder)}
              className="min-h-target justify-center"
            >
              <View className="min-h-pill flex-row items-center gap-1 rounded-full bg-brand-tint pl-2.5 pr-3">
                <Icon icon={Plus} size={14} colour="brand" />
                <Text variant="label" colour="brand">
                  {placeholder}
                </Text>
              </View>
            </Tappable>
          ))}
        </View>
      </Field>
      {field.value !== usual && (
        <TextButton
          icon={RotateCcw}
          label="Reset to the usual wording"
          onPress={reset}
          className="self-start"
        />
      )}
    </>
  );
}
