import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { Tappable } from '../../components/buttons/Tappable';
import { AmountField } from '../../components/fields/AmountField';
import { bind } from '../../components/fields/formFields';
import type { TextFieldProps } from '../../components/fields/TextField';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import type { TypedAmount } from '../../shared/forms/stockForms';
import { shelfUnitsOf, UNIT_NAMES, type Shelved } from '../../shared/pantry/amounts';

interface StockFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  item: Shelved;
  value: TypedAmount;
  onChange: (amount: TypedAmount) => void;
}

/** An amount of an item. A tap on its unit swaps grams for kilograms, or ounces for pounds. */
export function StockField({ item, value, onChange, ...field }: StockFieldProps): ReactElement {
  const other = shelfUnitsOf(item).find(unit => unit !== value.unit);
  const unitName = UNIT_NAMES[value.unit];
  return (
    <AmountField
      {...field}
      value={value.text}
      onChange={text => onChange({ ...value, text })}
      suffix={other || value.unit === 'each' ? undefined : unitName}
      trailing={
        other && (
          <Tappable
            aria-label={`In ${unitName}. Switch to ${UNIT_NAMES[other]}`}
            onPress={() => onChange({ ...value, unit: other })}
            className="-ml-2 -mr-3.5 min-h-target min-w-target flex-row items-center justify-end gap-0.5 pr-2.5"
          >
            <Text variant="link" colour="brand">
              {unitName}
            </Text>
            <Icon icon={ChevronsUpDown} size={14} colour="brand" />
          </Tappable>
        )
      }
    />
  );
}

export const FormStock = bind(StockField);
