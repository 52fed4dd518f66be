import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { Notice } from './Notice';

interface PermissionDeniedProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Says what the phone refuses, with the way to its settings. */
export function PermissionDenied(words: PermissionDeniedProps): ReactElement {
  const { device } = useServices();
  const toast = useToast();
  const openSettings = (): Promise<void> =>
    device.openSettings().catch(() =>
      toast('Couldn’t open settings. Find Crumbcoat in your phone’s Settings app.', {
        tone: 'error',
      }),
    );

  return (
    <Notice tone="warning" {...words} action={{ label: 'Open settings', onPress: openSettings }} />
  );
}
