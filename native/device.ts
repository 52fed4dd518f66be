import { AppState, Linking, Platform, Settings } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../services/device';
import { inChosenRegion } from './locale';

function regionalSettings(): { locale: string; timeZone: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (Platform.OS !== 'ios') return { locale, timeZone };
  return { locale: inChosenRegion(locale, Settings.get('AppleLocale')), timeZone };
}

export function createDevice(): Device {
  function onForeground(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  }

  // Making a formatter is slow on Hermes, and these change only while the baker is elsewhere.
  let settings = regionalSettings();
  onForeground(() => (settings = regionalSettings()));

  return {
    locale: () => settings.locale,
    timeZone: () => settings.timeZone,
    async openLink(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    hideSplash: () => void BootSplash.hide({ fade: true }),
    onForeground,
  };
}
