import type { ReactElement } from 'react';
import { PickerSheet, type Picking } from '../overlays/PickerSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  create,
  ...field
}: FieldProps & Picking<Value>): ReactElement {
  return (
    <PickerField
      {...field}
      shown={options.find(option => option.value === value)?.label}
      placeholder="Choose"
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
