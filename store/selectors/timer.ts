import { createSelector } from '@reduxjs/toolkit';
import { isActive, isOpen } from '../../shared/orders/status';
import type { PlainDate } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import type { TimeSession } from '../../shared/records/time';
import { rememberPerObject } from '../../shared/remember';
import { compareText } from '../../shared/text';
import { addDays, dayOf, startOfDay } from '../../shared/time/days';
import { endedAt, needsConfirming, readSession } from '../../shared/time/sessions';
import type { RootState } from '../state';
import type { Chunk } from '../tables/table';
import { selectLive } from '../tables/views';
import { selectOpenOrders, selectOrders } from './orders';
import { correctedTime, selectTimeZone, selectToday } from './phone';

const RECENT_DAYS = 7;
/** A baker often writes her hours up after the cake has gone. */
const DAYS_TO_CATCH_UP = 30;

export type Task = Pick<TimeSession, 'orderId' | 'type'>;

export interface WorkDay {
  day: PlainDate;
  /** The latest first. */
  sessions: TimeSession[];
}

const selectSessions = (state: RootState): readonly TimeSession[] =>
  selectLive(state, 'timeSessions');

const sessionsIn = rememberPerObject((chunk: Chunk<TimeSession>) => Array.from(chunk.values()));

/** Gives a session its end, if a later timer has ended it. Read every session through this. */
export const selectSessionReader = createSelector(
  [(state: RootState) => state.tables.timeSessions],
  table => {
    const all = ([] as TimeSession[]).concat(...table.map(sessionsIn));
    const readUnfinished = rememberPerObject((session: TimeSession) => readSession(session, all));
    return (session: TimeSession): TimeSession =>
      session.endedAt ? session : readUnfinished(session);
  },
);

/** It may be paused. */
export const selectRunningSession = createSelector(
  [selectSessions, selectSessionReader],
  (all, read) => all.find(session => !session.endedAt && !read(session).endedAt),
);

/** As of the phone's last look at its clock, at most a minute ago. */
export function selectRunningMinutes(state: RootState): number {
  const running = selectRunningSession(state);
  return running ? endedAt(running, correctedTime(state, state.phone.time)).minutes : 0;
}

/** Each of the last seven days with its finished sessions, today first. */
export const selectRecentWork = createSelector(
  [selectSessions, selectSessionReader, selectToday, selectTimeZone],
  (all, read, today): WorkDay[] => {
    const since = startOfDay(addDays(today, 1 - RECENT_DAYS));
    const finished = all
      .filter(({ startedAt }) => startedAt >= since)
      .map(read)
      .filter(session => session.endedAt)
      .sort((a, b) => compareText(b.startedAt, a.startedAt));
    return Array.from({ length: RECENT_DAYS }, (_, daysAgo) => {
      const day = addDays(today, -daysAgo);
      return { day, sessions: finished.filter(({ startedAt }) => dayOf(startedAt) === day) };
    });
  },
);

/** Sessions over 16 hours, which count for nothing until the baker has looked at them. */
export const selectUnconfirmedSessions = createSelector(
  [selectSessions, selectSessionReader],
  (all, read): TimeSession[] =>
    all
      .filter(session => !session.endedAt || needsConfirming(session))
      .map(read)
      .filter(needsConfirming),
);

/** Active orders, then enquiries, then those delivered lately. */
export const selectOrdersToTime = createSelector(
  [selectOpenOrders, selectOrders, selectToday],
  (open, all, today): Order[] => {
    const since = startOfDay(addDays(today, -DAYS_TO_CATCH_UP));
    return [
      ...open.filter(({ status }) => isActive(status)),
      ...open.filter(({ status }) => !isActive(status)),
      ...all
        .filter(({ status, dueAt }) => status === 'delivered' && dueAt && dueAt >= since)
        .reverse(),
    ];
  },
);

/** More of the latest work if its order is still open, or else baking the next cake. */
export const selectLikelyTask = createSelector(
  [selectRunningSession, selectRecentWork, selectOrdersToTime],
  (running, days, orders): Task | undefined => {
    const latest = running ?? days.flatMap(({ sessions }) => sessions)[0];
    if (latest && orders.some(({ id, status }) => id === latest.orderId && isOpen(status))) {
      return { orderId: latest.orderId, type: latest.type };
    }
    const next = orders.find(({ status }) => isActive(status) && status !== 'ready') ?? orders[0];
    return next && { orderId: next.id, type: 'bake' };
  },
);
