import type { Notice, NotificationSubject, ScheduledNotice } from '../../services/notifications';
import type { ShareOutcome, ShareTarget } from '../../services/sharing';
import type { Account, SignInReply } from '../../shared/contract';

export interface Switches {
  offline: boolean;
  photosDenied: boolean;
  notificationsDenied: boolean;
  recipeReaderFails: boolean;
  diskFull: boolean;
  keychainLocked: boolean;
  shareOutcome: ShareOutcome;
  /** As on Android. An iPhone always goes through its share sheet. */
  sharesDirectly: boolean;
  /** `none` is a build that sells no subscription, and is read when the app starts. */
  billing: 'buys' | 'cancels' | 'fails' | 'none';
}

export interface Share {
  id: string;
  target: ShareTarget;
  outcome: ShareOutcome;
  text: string | null;
  file: { name: string; mimeType: string } | null;
}

/** The pretend phone around the app: how it is set, and what the app has asked of it. */
export interface PhoneState extends Switches {
  clockOffsetMs: number;
  notificationsAsked: boolean;
  scheduled: readonly ScheduledNotice[];
  shown: readonly Notice[];
  /** A tap on a notification that the app has not taken yet. */
  tapped: NotificationSubject | null;
  shares: readonly Share[];
  openedLinks: readonly string[];
  clipboard: string;
  /** As the server last described it to the app. */
  account: Account | null;
  /** What turning off the trial switch puts back. */
  planBeforeExpiry: Account | null;
  /** A sign-in made outside the app, which it takes over when it next starts. */
  handedSession: SignInReply | null;
  handleHidden: boolean;
  /** Goes up each time the app is brought back to the front. */
  foregrounds: number;
}

export const NEW_PHONE: PhoneState = {
  offline: false,
  photosDenied: false,
  notificationsDenied: false,
  recipeReaderFails: false,
  diskFull: false,
  keychainLocked: false,
  shareOutcome: 'sent',
  sharesDirectly: true,
  billing: 'buys',
  clockOffsetMs: 0,
  notificationsAsked: false,
  scheduled: [],
  shown: [],
  tapped: null,
  shares: [],
  openedLinks: [],
  clipboard: '',
  account: null,
  planBeforeExpiry: null,
  handedSession: null,
  handleHidden: false,
  foregrounds: 0,
};
export const PHONE_KEY = 'phone';

const listeners = new Set<() => void>();
let saved: string | null = null;
let state = NEW_PHONE;

/** Kept in localStorage, which outlives a reload and is shared by the panel and the app's frame. */
export function phoneState(): PhoneState {
  const latest = localStorage.getItem(PHONE_KEY);
  if (latest !== saved) {
    saved = latest;
    state = { ...NEW_PHONE, ...(JSON.parse(latest ?? '{}') as Partial<PhoneState>) };
  }
  return state;
}

export function updatePhone(change: Partial<PhoneState>): void {
  localStorage.setItem(PHONE_KEY, JSON.stringify({ ...phoneState(), ...change }));
  listeners.forEach(listener => listener());
}

export function onPhoneUpdate(listener: () => void): () => void {
  listeners.add(listener);
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}

export function watchPhone(key: keyof Switches | 'foregrounds', listener: () => void): () => void {
  let last = phoneState()[key];
  return onPhoneUpdate(() => {
    if (phoneState()[key] === last) return;
    last = phoneState()[key];
    listener();
  });
}

export function bringAppToFront(): void {
  updatePhone({ foregrounds: phoneState().foregrounds + 1 });
}
