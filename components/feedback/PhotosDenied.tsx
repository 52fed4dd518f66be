import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { Notice } from './Notice';

/** Takes the place of a photo picker while the phone refuses access. */
export function PhotosDenied({ purpose }: { purpose: string }): ReactElement {
  const { device } = useServices();
  return (
    <Notice
      tone="warning"
      icon={ImageOff}
      title="Photo access is off"
      message={`Allow Crumbcoat to see your photos to ${purpose}.`}
      action={{ label: 'Open settings', onPress: () => device.openSettings() }}
    />
  );
}
