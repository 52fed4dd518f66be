import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { LocalCopy } from './persistence/localCopy';
import { noticesSlice } from './slices/notices';
import { phoneSlice } from './slices/phone';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';
import { syncSlice } from './slices/sync';
import { tablesReducer } from './slices/tables';

export const rootReducer = combineReducers({
  tables: tablesReducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  phone: phoneSlice.reducer,
  notices: noticesSlice.reducer,
  preferences: preferencesSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

type ScreenServices = 'sharing' | 'photos' | 'clipboard' | 'billing' | 'views' | 'device';

export interface StoreServices extends Omit<Services, ScreenServices> {
  device: Pick<Services['device'], 'locale' | 'timeZone' | 'onForeground'>;
}

/** What thunks work with besides the state. */
export interface Workspace {
  services: StoreServices;
  /** Null while nobody is signed in. */
  copy: LocalCopy | null;
  /** The bakery that the baker is signing out of. Its tokens go before it closes. */
  leaving: LocalCopy | null;
  /** The sync that is under way, and the one waiting behind it. */
  rounds: { running: Promise<void>; next: Promise<void> | null };
}

export const noRounds = (): Workspace['rounds'] => ({ running: Promise.resolve(), next: null });

export type Dispatch = ThunkDispatch<RootState, Workspace, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Workspace, UnknownAction>;

/** For work that only a signed-in screen can start. */
export function openCopy({ copy }: Workspace): LocalCopy {
  if (!copy) throw new Error('Nobody is signed in');
  return copy;
}
