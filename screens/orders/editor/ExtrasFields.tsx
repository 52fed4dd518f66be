import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { FormMoney, FormText } from '../../../components/fields/formFields';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { extrasOverPrice } from '../../../shared/forms/orderForm';
import { LIMITS } from '../../../shared/limits';
import { selectCurrency, selectMoneyStyle } from '../../../store/selectors/account';
import type { OrderControl } from './useOrderEditor';

function ExtrasNote({ control }: { control: OrderControl }): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const money = useMoney();
  const [price, extras] = useWatch({ control, name: ['price', 'extras'] });
  const excess = extrasOverPrice({ price, extras }, style);
  return excess.isZero() ? (
    <Text variant="secondary">
      An extra, such as delivery or a topper, gets its own line on a quote. It is part of your
      price, not added to it.
    </Text>
  ) : (
    <Notice
      tone="warning"
      title={`Extras come to ${money(excess)} more than the price`}
      message="Raise the price, or quotes and invoices will show the difference as a discount."
    />
  );
}

export function ExtrasFields({ control }: { control: OrderControl }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  return (
    <>
      <View className="-mb-1.5 min-h-target flex-row items-center justify-between">
        <Text variant="label">Itemised extras</Text>
        {fields.length < LIMITS.orderExtras && (
          <TextButton
            label="Add extra"
            icon={Plus}
            onPress={() => append({ name: '', amount: '' })}
          />
        )}
      </View>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-2">
          <FormText
            hideLabel
            control={control}
            name={`extras.${index}.name`}
            label={`Extra ${index + 1} name`}
            placeholder="Topper"
            className="flex-1"
          />
          <FormMoney
            hideLabel
            control={control}
            name={`extras.${index}.amount`}
            label={`Extra ${index + 1} amount`}
            currency={currency}
            className="w-32"
          />
          <IconButton
            icon={X}
            label={`Remove extra ${index + 1}`}
            variant="quiet"
            onPress={() => remove(index)}
            className="-ml-2 -mr-3 mt-0.5"
          />
        </View>
      ))}
      <ExtrasNote control={control} />
    </>
  );
}
