import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/feedback/Notice';
import { FormText } from '../../../components/fields/formFields';
import { useAppSelector } from '../../../hooks/useStore';
import { internationalNumber } from '../../../shared/customers/contact';
import { dotted } from '../../../shared/text';
import { selectCustomerWith, selectPhoneCountry } from '../../../store/selectors/customers';
import type { CustomerControl } from './useCustomerForm';

interface ContactFieldsProps {
  control: CustomerControl;
  /** Given for a new customer, to offer whoever already has the phone number or email address. */
  onUseExisting?: (customerId: string) => void;
}

export function ContactFields({ control, onUseExisting }: ContactFieldsProps): ReactElement {
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const country = useAppSelector(selectPhoneCountry);
  const known = useAppSelector(
    state => onUseExisting && selectCustomerWith(state, { phone, email }),
  );
  const reading = internationalNumber(phone, country);

  return (
    <>
      <FormText control={control} name="name" label="Name" icon={UserRound} kind="name" />
      <FormText
        optional
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        hint={reading ? `Calls and WhatsApp go to ${reading}` : 'For calls and WhatsApp'}
      />
      <FormText optional control={control} name="email" label="Email" kind="email" />
      {known && (
        <Notice
          icon={UserCheck}
          title={`${known.name} is already a customer`}
          message={dotted(known.phone, known.email)}
          action={{ label: `Use ${known.name}`, onPress: () => onUseExisting?.(known.id) }}
        />
      )}
    </>
  );
}
