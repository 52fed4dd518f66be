import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Clock } from '../services/device';
import type { Notice, NotificationPermission, Notifications } from '../services/notifications';
import { PALETTES } from '../theme/colours';
import type { InstallFlag } from './installFlag';
import { permissionFrom } from './noticePermission';
import { createScheduler, type Alarms } from './noticeScheduler';
import { createTapRelay } from './noticeTaps';

const CHANNEL_NAMES = { reminders: 'Reminders', enquiries: 'New enquiries' };

const REPORTED: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'unasked',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function inChannel(
  channel: keyof typeof CHANNEL_NAMES,
  { id, title, body, subject, fireAt = '' }: Notice & { fireAt?: string },
): Promise<Notification> {
  await notifee.createChannel({
    id: channel,
    name: CHANNEL_NAMES[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { ...subject, fireAt },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: PALETTES.light.brand,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** On Android the library reads a title and body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

const alarms: Alarms = {
  async pending() {
    const triggers = await notifee.getTriggerNotifications();
    return new Map(
      triggers.map(({ notification: { id = '', data } }) => [
        id,
        typeof data?.fireAt === 'string' ? Date.parse(data.fireAt) : 0,
      ]),
    );
  },
  async mayBeExact() {
    const settings = await notifee.getNotificationSettings();
    return settings.android.alarm === AndroidNotificationSetting.ENABLED;
  },
  async set(notice, exact) {
    await notifee.createTriggerNotification(await inChannel('reminders', notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(notice.fireAt),
      alarmManager: {
        type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  },
  cancel: id => notifee.cancelTriggerNotification(id),
};

/** Call at start-up: Android can start the app, with no screen, just to report a notification. */
export function createNotifications(clock: Clock, asked: InstallFlag): Notifications {
  const schedule = createScheduler(alarms, clock);
  const taps = createTapRelay();

  function reportTap({ type, detail }: Event): void {
    if (type === EventType.PRESS) taps.report(detail.notification);
  }
  notifee.onForegroundEvent(reportTap);
  notifee.onBackgroundEvent(event => Promise.resolve(reportTap(event)));

  async function permission(): Promise<NotificationPermission> {
    const settings = await notifee.getNotificationSettings();
    return permissionFrom({
      reported: REPORTED[settings.authorizationStatus],
      channelBlocked: await notifee.isChannelBlocked('reminders'),
      deniesUntilAsked: Platform.OS === 'android' && Platform.Version >= 33,
      asked: asked.isSet(),
    });
  }

  return {
    permission,
    async requestPermission() {
      await notifee.requestPermission();
      asked.set();
      return permission();
    },
    schedule,
    async show(notice) {
      await notifee.displayNotification(await inChannel('enquiries', notice));
    },
    async clear() {
      // Waits its turn behind any scheduling that is still under way.
      await schedule([]);
      await notifee.cancelAllNotifications();
    },
    onTap(listener) {
      void notifee.getInitialNotification().then(initial => taps.report(initial?.notification));
      return taps.listen(listener);
    },
  };
}
