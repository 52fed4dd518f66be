import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { App } from '../../App';
import { DatePicker } from '../../native/DatePicker';
import type { Services } from '../../services/services';
import type { TestPhone } from '../support/phone';

const LONGEST_ANIMATION_MS = 300;

function servicesOf({ services, files, notifications }: TestPhone): Services {
  const cancelled = async () => ({ outcome: 'cancelled' as const });
  const dismissed = async () => 'dismissed' as const;
  const nothing = async () => {};
  return {
    ...services,
    files,
    notifications,
    device: { ...services.device, openLink: nothing, openSettings: nothing, hideSplash: nothing },
    sharing: { reachesDirectly: async () => false, shareFile: dismissed, shareText: dismissed },
    photos: { isDenied: async () => false, pickLogo: cancelled, pickPhotos: cancelled },
    clipboard: { read: async () => '', write: nothing },
    billing: null,
    views: { DatePicker, PdfViewer: ({ label }) => <View aria-label={label} /> },
  };
}

/** Does something to the app, and lets what it starts come to rest. */
export async function settle(step: () => unknown = () => {}) {
  await act(async () => void step());
  await act(() => jest.advanceTimersByTimeAsync(LONGEST_ANIMATION_MS));
}

/** The whole app on React Native's own components and NativeWind's native styles. */
export async function openApp(phone: TestPhone) {
  setupAllComponents();
  registerCSS(jest.requireActual('../../global.css'), { inlineRem: 16 });
  render(<App services={servicesOf(phone)} />);
  await settle();
}
