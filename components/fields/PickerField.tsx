import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Field, fieldBox, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  /** The choice in words. */
  shown: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  renderSheet: (close: () => void) => ReactNode;
}

/** Looks like a text field, and opens a sheet to choose in. */
export function PickerField({
  shown,
  placeholder,
  icon = ChevronDown,
  renderSheet,
  ...field
}: PickerFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown || placeholder}`}
        onPress={() => setOpen(true)}
        className={fieldBox({ invalid: Boolean(field.error), focused: open })}
      >
        <Text colour={shown ? 'ink' : 'muted'} numberOfLines={2} className="flex-1 py-0.5">
          {shown || placeholder}
        </Text>
        <Icon icon={icon} size={18} colour="muted" />
      </Tappable>
      {open && renderSheet(() => setOpen(false))}
    </Field>
  );
}
