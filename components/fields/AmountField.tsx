import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { numberForEditing } from '../../shared/numbers/formatNumber';
import { readNumber } from '../../shared/numbers/readNumber';
import { TextField, type TextFieldProps } from './TextField';

/** Holds a number as typed. Where that could mean two things, as "1,500" can, it says which. */
export function AmountField({ hint, ...props }: TextFieldProps): ReactElement {
  const locale = useServices().device.locale();
  const reading = readNumber(props.value, locale);
  return (
    <TextField
      kind="decimal"
      hint={reading?.ambiguous ? `Read as ${numberForEditing(reading.value, locale)}` : hint}
      {...props}
    />
  );
}
