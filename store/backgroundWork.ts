import { MINUTE_MS } from '../shared/time/days';
import { Alarm } from './alarm';
import type { AppStore } from './createStore';
import { startScheduling } from './notices/scheduling';
import { saveToDisk } from './persistence/saveToDisk';
import { selectIsReadOnly } from './selectors/account';
import { selectWaitingCount } from './selectors/sync';
import { phoneRead, readPhone } from './slices/phone';
import type { RootState, StoreServices } from './state';
import { syncNow } from './sync/syncNow';

/** Long enough for the screen to finish moving first. */
const AFTER_CHANGE_MS = 400;
const SAVE_MS = 2_000;
const POLL_MS = 15_000;
const RETRY_MS = [1_000, 3_000, 8_000, 15_000];
const LAST_RETRY_MS = 30_000;

const hasMoreToSync = (before: RootState, after: RootState): boolean =>
  selectWaitingCount(after) > selectWaitingCount(before) ||
  after.session.account?.businessId !== before.session.account?.businessId ||
  (after.session.account !== before.session.account && !selectIsReadOnly(after));

/** Syncs, saves the tables, schedules reminders and turns the day over. Returns its own stop. */
export function startBackgroundWork(store: AppStore, services: StoreServices): () => void {
  let failures = 0;
  const syncThenWait = async (): Promise<void> => {
    await store.dispatch(syncNow());
    failures = store.getState().sync.problem ? failures + 1 : 0;
    poll.reset(failures === 0 ? POLL_MS : (RETRY_MS[failures - 1] ?? LAST_RETRY_MS));
  };
  const lookAround = (): void => {
    store.dispatch(phoneRead(readPhone(services)));
    minute.reset(MINUTE_MS - (services.clock.now() % MINUTE_MS));
  };
  const wake = (): void => {
    lookAround();
    poll.reset(0);
  };

  const poll = new Alarm(() => void syncThenWait());
  const send = new Alarm(() => void syncThenWait());
  const save = new Alarm(() => store.dispatch(saveToDisk()));
  const minute = new Alarm(lookAround);

  let before = store.getState();
  const stopWatching = store.subscribe(() => {
    const after = store.getState();
    if (after.preferences !== before.preferences) save.reset(0);
    if (after.tables !== before.tables) save.set(SAVE_MS);
    if (hasMoreToSync(before, after)) send.set(after.sync.bookmark.syncedAt ? AFTER_CHANGE_MS : 0);
    before = after;
  });
  const stops = [
    stopWatching,
    startScheduling(store, services),
    services.connectivity.onChange(wake),
    services.device.onForeground(wake),
  ];
  lookAround();
  // A sync reads every table, which can wait until the Dashboard is drawn.
  poll.reset(AFTER_CHANGE_MS);

  return () => {
    stops.forEach(stop => stop());
    [poll, send, save, minute].forEach(alarm => alarm.retire());
  };
}
