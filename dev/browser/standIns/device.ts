import type { Clipboard, Clock, Device, Ids } from '../../../services/device';
import { phoneState, updatePhone, watchPhone } from '../phoneState';

export const clock: Clock = { now: () => Date.now() + phoneState().clockOffsetMs };

export const ids: Ids = { random: () => crypto.randomUUID() };

/** Shares the computer's clipboard where the browser allows it. */
export const clipboard: Clipboard = {
  read: () => navigator.clipboard.readText().catch(() => phoneState().clipboard),
  async write(text) {
    updatePhone({ clipboard: text });
    await navigator.clipboard.writeText(text).catch(() => undefined);
  },
};

const openLink = (url: string): Promise<void> =>
  Promise.resolve(updatePhone({ openedLinks: [...phoneState().openedLinks, url] }));

export const device: Device = {
  locale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openLink,
  openSettings: () => openLink('app-settings:'),
  hideSplash: () => document.getElementById('splash')?.remove(),
  onForeground(listener) {
    const onVisibilityChange = (): void => {
      if (!document.hidden) listener();
    };
    document.addEventListener('visibilitychange', onVisibilityChange);
    const stopWatching = watchPhone('foregrounds', listener);
    return () => {
      document.removeEventListener('visibilitychange', onVisibilityChange);
      stopWatching();
    };
  },
};
