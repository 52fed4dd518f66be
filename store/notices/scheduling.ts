import isEqual from 'fast-deep-equal';
import { MOST_PENDING, type ScheduledNotice } from '../../services/notifications';
import type { Instant } from '../../shared/records/fields';
import { keyOfCue, subjectOf } from '../../shared/reminders/cues';
import { toInstant } from '../../shared/time/days';
import { Alarm } from '../alarm';
import type { AppStore } from '../createStore';
import { selectStage } from '../selectors/account';
import { selectReminderDays, selectReminderWords } from '../selectors/reminders';
import type { RootState, StoreServices } from '../state';
import { checkPermission } from './permission';

/** After the frame of the save that caused it, and before the baker can put the phone away. */
const AFTER_CHANGE_MS = 250;
const RETRY_MS = 30_000;

export function nearestNotices(state: RootState, now: Instant): ScheduledNotice[] {
  const notices: ScheduledNotice[] = [];
  if (selectStage(state) !== 'open') return notices;
  for (const { reminders } of selectReminderDays(state)) {
    for (const reminder of reminders) {
      const { enabled, fireAt } = reminder;
      const words = enabled && fireAt > now && selectReminderWords(state, reminder);
      if (!words) continue;
      notices.push({
        ...words.notice,
        id: keyOfCue(reminder),
        subject: subjectOf(reminder),
        fireAt,
      });
      if (notices.length === MOST_PENDING) return notices;
    }
  }
  return notices;
}

function scheduleInputs(state: RootState): unknown[] {
  const { tables, phone, notices } = state;
  return [tables, phone.today, phone.timeZone, notices.permission, selectStage(state)];
}

/** Keeps the phone's pending notifications in step with the reminders. Returns its own stop. */
export function startScheduling(store: AppStore, services: StoreServices): () => void {
  const { notifications, clock, device } = services;
  let handedOver: unknown = null;

  const alarm = new Alarm(() => {
    const state = store.getState();
    const notices = nearestNotices(state, toInstant(clock.now()));
    // A phone may drop what it was given before it had permission.
    const wanted = { notices, permission: state.notices.permission };
    if (isEqual(wanted, handedOver)) return;
    handedOver = wanted;
    notifications.schedule(notices).catch(() => {
      handedOver = null;
      alarm.set(RETRY_MS);
    });
  });

  function wake(): void {
    void store.dispatch(checkPermission());
    alarm.reset(AFTER_CHANGE_MS);
  }

  let inputs = scheduleInputs(store.getState());
  const stopWatching = store.subscribe(() => {
    const state = store.getState();
    const before = inputs;
    inputs = scheduleInputs(state);
    // Signing out clears the phone's notifications.
    if (!state.session.account) handedOver = null;
    if (inputs.some((input, index) => input !== before[index])) alarm.reset(AFTER_CHANGE_MS);
  });
  const stopWaking = device.onForeground(wake);
  wake();

  return () => {
    stopWatching();
    stopWaking();
    alarm.retire();
  };
}
