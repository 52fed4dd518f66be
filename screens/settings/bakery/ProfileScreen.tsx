import clsx from 'clsx';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormSelect } from '../../../components/fields/formFields';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { Text } from '../../../components/text/Text';
import { useBusinessForm, type BusinessFieldsProps } from '../../../hooks/useBusinessForm';
import countryNames from '../../../shared/customers/countryNames.json';
import { PROFILE_FORM, type ProfileField } from '../../../shared/forms/businessForms';
import { BusinessLogo } from '../../business/BusinessLogo';
import { ProfileFields } from '../../business/ProfileFields';
import { BusinessPage } from './BusinessPage';
import { Preview } from './Preview';

/** Named as in Unicode CLDR. Hermes cannot name countries itself. */
const COUNTRY_OPTIONS = Object.entries(countryNames).flatMap(([value, label]) =>
  isSupportedCountry(value) ? { value, label, detail: `+${getCountryCallingCode(value)}` } : [],
);

function Letterhead({ control }: BusinessFieldsProps<ProfileField>): ReactElement {
  const { name = '', logoUrl, address, contactPhone, contactEmail } = useWatch({ control });
  const isNarrow = useIsNarrow();
  const lines = [address, contactEmail, contactPhone].filter(line => line?.trim());
  return (
    <Preview caption="On your quotes and invoices">
      <View className={clsx('gap-3', !isNarrow && 'flex-row items-center')}>
        <BusinessLogo name={name} logoUrl={logoUrl} />
        <View className="shrink gap-0.5">
          <Text variant="section" numberOfLines={3}>
            {name.trim() || 'Your bakery'}
          </Text>
          {lines.length > 0 && <Text variant="caption">{lines.join('\n')}</Text>}
        </View>
      </View>
    </Preview>
  );
}

export function ProfileScreen(): ReactElement {
  const form = useBusinessForm(PROFILE_FORM);
  return (
    <BusinessPage title="Profile" form={form} preview={<Letterhead control={form.control} />}>
      <ProfileFields control={form.control} />
      <FormSelect
        control={form.control}
        name="phoneCountry"
        label="Country"
        options={COUNTRY_OPTIONS}
        hint="So that WhatsApp finds customers whose numbers have no country code."
      />
    </BusinessPage>
  );
}
