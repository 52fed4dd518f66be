import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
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
  const [isOpen, setOpen] = useState(true);
  const shown = format(value, PATTERNS[mode]);

  function choose(chosen: Date): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}. Change`}
        onPress={() => setOpen(true)}
        className="min-h-target flex-row items-center gap-3 rounded-field bg-well p-4 active:opacity-70"
      >
        <Text className="flex-1 font-serif text-subhead text-ink">{shown}</Text>
        <Text className="font-strong text-body text-brand">Change</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          onValueChange={(_, chosen) => choose(chosen)}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
