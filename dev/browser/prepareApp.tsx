import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../services/services';
import type { SignInReply } from '../../shared/contract';
import { createStore } from '../../store/createStore';
import { beginSession } from '../../store/session';
import { INBOX_PATH } from '../addresses';
import { sendCommand } from '../controls';
import { DEMO_EMAIL } from '../demo/login';
import { signInByMail } from '../inbox';
import { createBrowserServices } from './browserServices';
import type { FontBytes } from './fonts';
import { phoneState, updatePhone } from './phoneState';

const PRELOAD_AFTER_MS = 3_000;

// react-native-web has this only under its older name, and the bottom sheet calls it on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

/** Two tabs would write over each other's storage, so the newest one sends the other away. */
function takeOverFromOtherTabs(): void {
  navigator.locks
    .request('phone', { steal: true }, () => new Promise(() => undefined))
    .catch(() => location.replace('/?elsewhere'));
}

/** A phone holds all of its code. Vite's dev server sends some on demand, too late once offline. */
function preloadPdfCode(): void {
  void Promise.allSettled([import('../../pdf/renderDocument'), import('./views/drawPdf')]);
}

async function signInToDemo({ api }: Services): Promise<SignInReply> {
  updatePhone({ offline: false, diskFull: false, keychainLocked: false, notificationsAsked: true });
  await sendCommand(location.origin, { name: 'prepareDemo' });
  await api.account.signOut();
  return signInByMail(api.account, INBOX_PATH, DEMO_EMAIL);
}

async function takeHandedSession({ vault }: Services): Promise<SignInReply | null> {
  const session = phoneState().handedSession;
  if (!session) return null;
  updatePhone({ handedSession: null });
  await vault.write({ accessToken: session.accessToken, refreshToken: session.refreshToken });
  return session;
}

export async function prepareApp(fonts: FontBytes, wantsDemo: boolean): Promise<ReactElement> {
  takeOverFromOtherTabs();
  const services = await createBrowserServices(fonts);
  const session = await (wantsDemo ? signInToDemo(services) : takeHandedSession(services));
  if (session) createStore(services).dispatch(beginSession(session));
  if (import.meta.hot) setTimeout(preloadPdfCode, PRELOAD_AFTER_MS);
  return <App services={services} />;
}
