import type { NotificationPermission } from '../services/notifications';

interface PermissionFacts {
  reported: NotificationPermission;
  /** The baker has switched off the Reminders category in Android's settings. */
  channelBlocked: boolean;
  /** Android 13 and later, which have a prompt but report "denied" until it is answered. */
  deniesUntilAsked: boolean;
  asked: boolean;
}

export function permissionFrom(facts: PermissionFacts): NotificationPermission {
  if (facts.channelBlocked) return 'denied';
  if (facts.reported === 'denied' && facts.deniesUntilAsked && !facts.asked) return 'unasked';
  return facts.reported;
}
