import type { ReactElement } from 'react';
import { PickerSheet, type Picking } from '../overlays/PickerSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps, Picking<Value> {
  placeholder?: string;
  /** In place of the chosen option's label, or for a value that is no longer an option. */
  shown?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  create,
  placeholder = 'Choose',
  shown = options.find(option => option.value === value)?.label,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  return (
    <PickerField
      {...field}
      shown={shown}
      placeholder={placeholder}
      renderSheet={close => (
        <PickerSheet
          title={field.label}
          onClose={close}
          {...{ options, value, onChange, create }}
        />
      )}
    />
  );
}
