import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Picture } from '../../components/graphics/Picture';
import { Text } from '../../components/text/Text';
import { usePhotoUri } from '../../hooks/usePhotoUri';

interface OrderPhotoProps {
  url: string;
  label: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. A photo taken on another phone may not have been uploaded yet. */
export function OrderPhoto({ url, label, fit }: OrderPhotoProps): ReactElement {
  const { uri, isMissing } = usePhotoUri(url);
  if (uri) return <Picture uri={uri} label={label} fit={fit} className="flex-1" />;
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-well p-1">
      {isMissing && <Icon icon={CloudOff} colour="muted" />}
      <Text variant="caption" className="text-center">
        {isMissing ? 'Not here yet' : 'Loading…'}
      </Text>
    </View>
  );
}
