import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { PhotosDenied } from '../../components/feedback/PhotosDenied';
import { Field } from '../../components/fields/Field';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import { usePhotoAccess } from '../../hooks/usePhotoAccess';
import type { ProfileField } from '../../shared/forms/businessForms';
import { BusinessLogo } from './BusinessLogo';

export function LogoField({ control }: BusinessFieldsProps<ProfileField>): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const { field: logo } = useController({ control, name: 'logoUrl' });
  const { isDenied, isPicking, pickAndKeep } = usePhotoAccess();
  const hasLogo = logo.value !== '';

  // Cropping cuts a wide logo, and on Android turns a transparent one black.
  const pick = async (crop: boolean): Promise<void> => {
    const [url] = await pickAndKeep(picker => picker.pickLogo({ crop }));
    if (url) logo.onChange(url);
  };

  return (
    <Field optional label="Logo">
      {(hasLogo || !isDenied) && (
        <View className="flex-row items-center gap-4">
          <BusinessLogo size="huge" name={name} logoUrl={logo.value} />
          <View className="flex-1 items-start">
            <View className="max-w-full flex-row flex-wrap gap-x-4">
              {!isDenied && (
                <Button
                  icon={ImagePlus}
                  label={hasLogo ? 'Change logo' : 'Choose a logo'}
                  variant="outline"
                  size="small"
                  busy={isPicking}
                  onPress={() => pick(true)}
                />
              )}
              {hasLogo && (
                <TextButton
                  label="Remove"
                  spokenLabel="Remove logo"
                  colour="danger"
                  onPress={() => logo.onChange('')}
                />
              )}
            </View>
            {!isDenied && <TextButton label="Pick without cropping" onPress={() => pick(false)} />}
          </View>
        </View>
      )}
      {isDenied && <PhotosDenied purpose="add your logo" />}
    </Field>
  );
}
