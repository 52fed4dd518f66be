import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '../../contexts/ServicesContext';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { ConfirmProvider } from '../overlays/ConfirmProvider';
import { ToastProvider } from '../overlays/ToastProvider';

/** What every component needs above it: gestures, safe areas, messages and questions. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary onError={() => device.hideSplash()}>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
