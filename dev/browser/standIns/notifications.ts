import type { NotificationPermission, Notifications } from '../../../services/notifications';
import { onPhoneUpdate, phoneState, updatePhone } from '../phoneState';

function permission(): Promise<NotificationPermission> {
  const { notificationsDenied, notificationsAsked } = phoneState();
  if (notificationsDenied) return Promise.resolve('denied');
  return Promise.resolve(notificationsAsked ? 'granted' : 'unasked');
}

export const notifications: Notifications = {
  permission,
  requestPermission() {
    updatePhone({ notificationsAsked: true });
    return permission();
  },
  schedule: scheduled => Promise.resolve(updatePhone({ scheduled })),
  show(notice) {
    const others = phoneState().shown.filter(({ id }) => id !== notice.id);
    return Promise.resolve(updatePhone({ shown: [...others, notice] }));
  },
  clear: () => Promise.resolve(updatePhone({ scheduled: [], shown: [] })),
  onTap(listener) {
    function deliver(): void {
      const { tapped } = phoneState();
      if (!tapped) return;
      updatePhone({ tapped: null });
      listener(tapped);
    }
    queueMicrotask(deliver);
    return onPhoneUpdate(deliver);
  },
};
