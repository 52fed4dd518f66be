/** Android holds 50 pending notifications, and iOS 64. */
export const MOST_PENDING = 48;

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export type NotificationSubject = { orderId: string } | { customerId: string };

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  subject: NotificationSubject;
}

export interface ScheduledNotice extends Notice {
  fireAt: string;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Leaves exactly these pending on the phone. */
  schedule(notices: readonly ScheduledNotice[]): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Removes the pending ones and those already shown. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (subject: NotificationSubject) => void): () => void;
}
