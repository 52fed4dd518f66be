import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { FormText } from '../../components/fields/formFields';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import type { ProfileField } from '../../shared/forms/businessForms';
import { LogoField } from './LogoField';

export function ProfileFields({ control }: BusinessFieldsProps<ProfileField>): ReactElement {
  return (
    <>
      <FormText control={control} name="name" label="Business name" kind="name" icon={Store} />
      <LogoField control={control} />
      <FormText
        optional
        control={control}
        name="contactPhone"
        label="Phone"
        kind="phone"
        autoComplete="tel"
      />
      <FormText
        optional
        control={control}
        name="contactEmail"
        label="Contact email"
        kind="email"
        autoComplete="email"
      />
      <FormText
        optional
        control={control}
        name="address"
        label="Address"
        icon={MapPin}
        kind="name"
        autoComplete="street-address"
      />
    </>
  );
}
