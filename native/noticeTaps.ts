import type { Notifications, NotificationSubject } from '../services/notifications';

interface Tapped {
  id?: string;
  data?: Record<string, unknown>;
}

interface TapRelay {
  report(notification: Tapped | undefined): void;
  listen: Notifications['onTap'];
}

function subjectOf({ data }: Tapped): NotificationSubject | null {
  if (typeof data?.orderId === 'string') return { orderId: data.orderId };
  if (typeof data?.customerId === 'string') return { customerId: data.customerId };
  return null;
}

/** The tap that starts the app arrives before anything listens, and by more than one route. */
export function createTapRelay(): TapRelay {
  const listeners = new Set<(subject: NotificationSubject) => void>();
  const reported = new Set<string>();
  let waiting: NotificationSubject | null = null;

  return {
    report(notification = {}) {
      const subject = subjectOf(notification);
      // A reminder keeps its id when it is moved, so its time tells one showing from the next.
      const showing = JSON.stringify([notification.id, notification.data?.fireAt]);
      if (!subject || reported.has(showing)) return;
      reported.add(showing);
      if (listeners.size === 0) waiting = subject;
      listeners.forEach(listener => listener(subject));
    },
    listen(listener) {
      listeners.add(listener);
      if (waiting) listener(waiting);
      waiting = null;
      return () => listeners.delete(listener);
    },
  };
}
