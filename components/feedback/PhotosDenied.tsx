import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { PermissionDenied } from './PermissionDenied';

/** Takes the place of a photo picker while the phone refuses access. */
export function PhotosDenied({ purpose }: { purpose: string }): ReactElement {
  return (
    <PermissionDenied
      icon={ImageOff}
      title="Photo access is off"
      message={`Allow Crumbcoat to see your photos to ${purpose}.`}
    />
  );
}
