import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { PermissionDenied } from '../../components/feedback/PermissionDenied';
import { useAskForNotifications } from '../../hooks/useAskForNotifications';

export function PermissionBanner({ isDenied }: { isDenied: boolean }): ReactElement {
  const ask = useAskForNotifications();
  return isDenied ? (
    <PermissionDenied
      icon={BellOff}
      title="Notifications are off"
      message="Your reminders are listed here, but this phone won’t alert you."
    />
  ) : (
    <Notice
      tone="brand"
      icon={BellRing}
      title="Get a nudge on the day"
      message="Be reminded even with the app closed."
      action={{ label: 'Turn on notifications', onPress: ask }}
    />
  );
}
