import type { Connectivity } from '../../../services/device';
import { phoneState, watchPhone } from '../phoneState';

const isOnline = (): boolean => navigator.onLine && !phoneState().offline;

export const connectivity: Connectivity = {
  isOnline,
  onChange(listener) {
    const report = (): void => listener(isOnline());
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    const stopWatching = watchPhone('offline', report);
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
      stopWatching();
    };
  },
};
