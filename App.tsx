import './global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from './components/layout/AppFrame';
import { ServicesContext, useServices } from './contexts/ServicesContext';
import { useRunningStore } from './hooks/useRunningStore';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';

// Offline, a call should fail and say so, not wait in silence.
const QUERY_CONFIG = { defaultOptions: { mutations: { networkMode: 'always' } } } as const;

/** Opening the store can fail, so it happens inside the frame's error boundary. */
function Bakery(): ReactElement {
  const store = useRunningStore(useServices());
  const [queries] = useState(() => new QueryClient(QUERY_CONFIG));
  return (
    <Provider store={store}>
      <QueryClientProvider client={queries}>
        <RootNavigator />
      </QueryClientProvider>
    </Provider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <AppFrame>
        <Bakery />
      </AppFrame>
    </ServicesContext>
  );
}
