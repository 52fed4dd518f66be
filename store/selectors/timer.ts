import { createSelector } from '@reduxjs/toolkit';
import type { TimeSession } from '../../shared/records/time';
import { endedAt, needsConfirming, sessionReader } from '../../shared/time/sessions';
import { likelyTask, ordersToTime, recentWork } from '../../shared/time/work';
import type { RootState } from '../state';
import { selectAll, selectLive } from '../tables/views';
import { selectOpenOrders, selectOrders } from './orders';
import { selectNow, selectTimeZone, selectToday } from './phone';

const selectSessions = (state: RootState): readonly TimeSession[] =>
  selectLive(state, 'timeSessions');

/** Gives a session its end, if a later timer has ended it. Read every session through this. */
export const selectSessionReader = createSelector(
  [(state: RootState) => selectAll(state, 'timeSessions')],
  sessionReader,
);

/** The timer that has not been stopped, which may be paused. */
export const selectRunningSession = createSelector(
  [selectSessions, selectSessionReader],
  (all, read) => all.find(session => !session.endedAt && !read(session).endedAt),
);

export function selectRunningMinutes(state: RootState): number {
  const running = selectRunningSession(state);
  return running ? endedAt(running, selectNow(state)).minutes : 0;
}

/** Sessions over 16 hours, which count for nothing until the baker has looked at them. */
export const selectUnconfirmedSessions = createSelector(
  [selectSessions, selectSessionReader],
  (all, read): TimeSession[] =>
    all
      .filter(session => !session.endedAt || needsConfirming(session))
      .map(read)
      .filter(needsConfirming),
);

export const selectRecentWork = createSelector(
  [selectSessions, selectSessionReader, selectToday, selectTimeZone],
  recentWork,
);

export const selectOrdersToTime = createSelector(
  [selectOpenOrders, selectOrders, selectToday],
  ordersToTime,
);

export const selectLikelyTask = createSelector(
  [selectRunningSession, selectRecentWork, selectOrdersToTime],
  likelyTask,
);
