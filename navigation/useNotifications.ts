import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useOpenSubject } from '../hooks/useOpenSubject';
import { useAppStore } from '../hooks/useStore';
import type { Notice, NotificationSubject } from '../services/notifications';
import { watchForBookings } from '../store/notices/bookings';
import { selectGreetingDue } from '../store/selectors/reminders';

/** After a holiday, the lock screen gets the latest few. The message in the app counts them all. */
const MOST_AT_ONCE = 5;

/**
 * Follows taps on notifications, and announces new bookings. Call it from a screen that stays
 * mounted while a bakery is open: the tap that started the app waits until then.
 */
export function useNotifications(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const store = useAppStore();
  const toast = useToast();
  const openSubject = useOpenSubject();

  const followTap = useEffectEvent((subject: NotificationSubject) =>
    openSubject(
      'orderId' in subject
        ? subject
        : { ...subject, greet: selectGreetingDue(store.getState(), subject.customerId) },
    ),
  );
  useEffect(() => notifications.onTap(subject => followTap(subject)), [notifications]);

  const openEnquiries = (): void =>
    navigation.navigate('Tabs', { screen: 'Orders', params: { filter: 'enquiry' } }, { pop: true });

  const announce = useEffectEvent((bookings: Notice[]) => {
    const only = bookings.length === 1 ? bookings[0] : undefined;
    toast(only?.title ?? `${bookings.length} new enquiries`, {
      action: { label: 'View', onPress: only ? () => openSubject(only.subject) : openEnquiries },
    });
    void Promise.allSettled(bookings.slice(-MOST_AT_ONCE).map(each => notifications.show(each)));
  });
  useEffect(() => watchForBookings(store, bookings => announce(bookings)), [store]);
}
