import { randomUUID } from 'node:crypto';
import { memoryVault } from '../../dev/memoryVault';
import { UnreachableError, type Api } from '../../services/api';
import type { Changes } from '../../shared/records/tables';
import { createStore, type AppStore } from '../../store/createStore';
import { beginSession } from '../../store/session';
import { phoneRead, readPhone } from '../../store/slices/phone';
import type { StoreServices } from '../../store/state';
import { syncNow } from '../../store/sync/syncNow';
import type { Action } from '../../store/writing/defineAction';
import type { Connection } from './connection';
import { MemoryServer } from './memoryServer';
import { aBusiness } from './records';
import { memoryFiles, MemoryNotifications, MemoryStorage } from './standIns';

/** Friday 8 January 2027, 10:00 in London. */
export const TEST_MORNING = '2027-01-08T10:00:00.000Z';

/** The true time, which only the test moves. */
export class TestClock {
  time: number;

  constructor(start = TEST_MORNING) {
    this.time = Date.parse(start);
  }

  now = () => this.time;
}

const unreachable = () => Promise.reject(new UnreachableError('Offline'));

/** The app's real store, actions and sync, on stand-ins and with no timers. */
export class TestPhone {
  readonly files = memoryFiles();
  readonly notifications = new MemoryNotifications();
  readonly services: StoreServices;
  store: AppStore;
  isOnline = true;
  /** How far this phone's clock is from the true time. */
  clockErrorMs = 0;
  connection?: Connection;

  constructor(
    readonly clock = new TestClock(),
    readonly storage = new MemoryStorage(),
  ) {
    const server = () => (this.isOnline ? this.connection?.sync : undefined);
    const media = () => (this.isOnline ? this.connection?.media : undefined);
    const api: Api = {
      sync: {
        push: request => server()?.push(request) ?? unreachable(),
        pull: request => server()?.pull(request) ?? unreachable(),
        takeNumber: request => server()?.takeNumber(request) ?? unreachable(),
      },
      account: {
        requestCode: unreachable,
        verifyCode: unreachable,
        submitReceipt: unreachable,
        deleteAccount: unreachable,
        signOut: async () => {},
      },
      media: {
        upload: (id, fileName) => media()?.upload(id, fileName) ?? unreachable(),
        isStored: async id => (await media()?.isStored(id)) ?? false,
        download: id => media()?.download(id) ?? unreachable(),
      },
      recipeReader: { read: unreachable },
    };
    this.services = {
      api,
      storage,
      vault: memoryVault(),
      files: this.files,
      notifications: this.notifications,
      connectivity: { isOnline: () => this.isOnline, onChange: () => () => {} },
      clock: { now: () => clock.now() + this.clockErrorMs },
      ids: { random: randomUUID },
      device: {
        locale: () => 'en-GB',
        timeZone: () => 'Europe/London',
        onForeground: () => () => {},
      },
    };
    this.store = createStore(this.services);
  }

  get state() {
    return this.store.getState();
  }

  async signIn(connection: Connection) {
    this.connection = connection;
    this.store.dispatch(beginSession(connection));
    await this.sync();
    return this;
  }

  /** Runs an action that is expected to save, and gives its value. */
  act<Value>(action: Action<Value>): Value {
    const outcome = this.store.dispatch(action);
    if (!outcome.ok) throw new Error(outcome.message);
    return outcome.value;
  }

  sync() {
    return this.store.dispatch(syncNow());
  }

  /** Lets time pass with the app open. */
  wait(milliseconds: number) {
    this.clock.time += milliseconds;
    this.store.dispatch(phoneRead(readPhone(this.services)));
  }

  /** Kills the app and opens it again: only what is in storage survives. */
  restart() {
    this.store = createStore(this.services);
  }
}

/** A set-up bakery holding these records, with one phone signed in and synced. */
export async function openTestBakery(records: Changes = {}, now = TEST_MORNING) {
  const clock = new TestClock(now);
  const { businesses: [business = aBusiness()] = [], ...others } = records;
  const server = new MemoryServer(clock.now, business);
  server.seed(others);
  const addPhone = () => {
    const phone = new TestPhone(clock);
    return phone.signIn(server.connect(phone.files));
  };
  return { phone: await addPhone(), addPhone, server, clock };
}
