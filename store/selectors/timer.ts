import { createSelector } from '@reduxjs/toolkit';
import type { TimeSession } from '../../shared/records/time';
import { runningSession } from '../../shared/time/sessions';
import type { RootState } from '../state';
import { selectLive } from '../tables/views';

const selectSessions = (state: RootState): readonly TimeSession[] =>
  selectLive(state, 'timeSessions');

export const selectRunningSession = createSelector([selectSessions], runningSession);
