import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { AmountField } from './AmountField';
import { DateField } from './DateField';
import { MoneyField } from './MoneyField';
import { Segmented } from './Segmented';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

interface Controlled {
  value?: unknown;
  onChange: (value: never) => void;
}

type Bound<Props extends Controlled> = <Values extends FieldValues, Output>(
  props: Omit<Props, 'value' | 'onChange'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, Props['value']>;
    /** Also told of each change, after the form. */
    onChange?: Props['onChange'];
  },
) => ReactElement;

/** Gives a field its value and error from react-hook-form, which also focuses the first error. */
export function bind<Props extends Controlled>(Field: ComponentType<Props>): Bound<Props> {
  return function FormField({ control, name, onChange, ...rest }) {
    const { field, fieldState } = useController({ control, name });
    const props = {
      ...rest,
      ...(fieldState.error && { error: fieldState.error.message }),
      ref: field.ref,
      value: field.value,
      onChange: (value: never) => {
        field.onChange(value);
        onChange?.(value);
      },
    };
    // TypeScript cannot see that taking props out of a generic type and putting them back restores it.
    return <Field {...(props as unknown as Props)} />;
  };
}

export const FormText = bind(TextField);
export const FormAmount = bind(AmountField);
export const FormMoney = bind(MoneyField);
export const FormSelect = bind(SelectField<string>);
export const FormSegmented = bind(Segmented<string>);
export const FormDate = bind(DateField);
export const FormTime = bind(TimeField);
