import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import type { DatePickerProps } from '../services/views';
import { usePalette } from '../theme/usePalette';

const PATTERNS = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

function InlinePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const palette = usePalette();

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      onValueChange={(_, chosen) => onChange(chosen)}
      accentColor={palette.brand}
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Android offers its calendar and clock only as dialogs. */
function DialogPicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const shown = format(value, PATTERNS[mode]);
  // Not the library's component, which puts an open dialog back to `value` on every render.
  const open = (): void =>
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_, chosen) => onChange(chosen) });

  const openAtFirst = useEffectEvent(open);
  useEffect(() => {
    openAtFirst();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}. Change`}
      onPress={open}
      className="min-h-target flex-row items-center gap-3 rounded-field bg-well p-4 active:opacity-70"
    >
      <Text className="flex-1 font-serif text-subhead text-ink">{shown}</Text>
      <Text className="font-strong text-body text-brand">Change</Text>
    </Pressable>
  );
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
