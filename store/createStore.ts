import { configureStore, type Store } from '@reduxjs/toolkit';
import { resumeSession } from './session';
import { readPhone } from './slices/phone';
import {
  noRounds,
  rootReducer,
  type Dispatch,
  type RootState,
  type StoreServices,
  type Workspace,
} from './state';

export type AppStore = { dispatch: Dispatch } & Store<RootState>;

/** Opens the bakery of whoever was signed in. It starts no timers: see `startBackgroundWork`. */
export function createStore(services: StoreServices): AppStore {
  const workspace: Workspace = {
    services,
    copy: null,
    leaving: null,
    rounds: noRounds(),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { phone: readPhone(services) },
    // Both checks walk every record on every action.
    middleware: usual =>
      usual({
        thunk: { extraArgument: workspace },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(resumeSession());
  return store;
}
