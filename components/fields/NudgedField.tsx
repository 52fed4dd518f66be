import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { ZERO } from '../../shared/numbers/decimal';
import { numberForEditing } from '../../shared/numbers/formatNumber';
import { readNumber } from '../../shared/numbers/readNumber';
import { IconButton } from '../buttons/IconButton';
import { AmountField } from './AmountField';
import type { TextFieldProps } from './TextField';

type NudgedFieldProps = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChange' | 'error' | 'kind' | 'prefix' | 'onSubmit'
> & { step: number };

/** A number above zero that can be typed, or tapped up and down without the keyboard. */
export function NudgedField({ step, ...field }: NudgedFieldProps): ReactElement {
  const locale = useServices().device.locale();
  const number = readNumber(field.value, locale)?.value ?? ZERO;
  const nudge = (by: number): void => field.onChange(numberForEditing(number.plus(by), locale));
  return (
    <AmountField
      selectTextOnFocus
      variant="figure"
      trailing={
        <View className="-mr-1.5 flex-row gap-2 py-2">
          <IconButton
            icon={Minus}
            label={`Decrease ${field.label}`}
            disabled={number.lte(step)}
            onPress={() => nudge(-step)}
          />
          <IconButton icon={Plus} label={`Increase ${field.label}`} onPress={() => nudge(step)} />
        </View>
      }
      {...field}
    />
  );
}
