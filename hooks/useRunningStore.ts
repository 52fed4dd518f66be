import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { startBackgroundWork } from '../store/backgroundWork';
import { createStore, type AppStore } from '../store/createStore';

/** The app's one store, kept saved and in sync for as long as the app is mounted. */
export function useRunningStore(services: Services): AppStore {
  const [store] = useState(() => createStore(services));
  useEffect(() => startBackgroundWork(store, services), [store, services]);
  return store;
}
