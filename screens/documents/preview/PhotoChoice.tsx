import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Field } from '../../../components/fields/Field';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { OrderPhoto } from '../../orders/OrderPhoto';

interface PhotoChoiceProps {
  urls: readonly string[];
  /** Empty for none. */
  value: string;
  onChange: (url: string) => void;
}

export function PhotoChoice({ urls, value, onChange }: PhotoChoiceProps): ReactElement {
  if (urls.length === 0) {
    return <Text variant="secondary">To print a photo, add one to the order first.</Text>;
  }
  return (
    <Field label="Photo">
      <View role="radiogroup" aria-label="Photo" className="flex-row flex-wrap gap-2">
        {['', ...urls].map((url, place) => (
          <Tappable
            key={url}
            role="radio"
            aria-label={url ? `Photo ${place}` : 'No photo'}
            aria-checked={url === value}
            onPress={() => onChange(url)}
            className={clsx(
              'h-20 w-20 justify-center overflow-hidden rounded-field border-2 bg-well',
              url === value ? 'border-brand' : 'border-hairline',
            )}
          >
            {url ? (
              <OrderPhoto url={url} label={`Photo ${place}`} fit="cover" />
            ) : (
              <Text variant="small" colour="muted" className="text-center">
                No photo
              </Text>
            )}
            {url === value && (
              <View className="absolute right-1 top-1 rounded-full bg-brand p-0.5">
                <Icon icon={Check} size={14} colour="onBrand" />
              </View>
            )}
          </Tappable>
        ))}
      </View>
    </Field>
  );
}
