import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import type { Customer } from '../../shared/records/customer';
import { useContactActions } from './useContactActions';

/** Up to three round buttons, for the end of a row. */
export function ContactButtons({ customer }: { customer: Customer }): ReactElement {
  const actions = useContactActions(customer);
  return (
    <View className="flex-row gap-1">
      {actions.map(({ label, ...action }) => (
        <IconButton key={label} label={`${label} ${customer.name}`} {...action} />
      ))}
    </View>
  );
}
