import type { Instant } from '../records/fields';
import type { TimeSession } from '../records/time';
import { MINUTE_MS } from './days';

export const LONG_SESSION_MINUTES = 16 * 60;

/** Time worked by `moment`, without the pauses. */
export function workedMs(session: TimeSession, moment: Instant): number {
  const until = session.pausedAt && session.pausedAt < moment ? session.pausedAt : moment;
  const elapsed = Date.parse(until) - Date.parse(session.startedAt);
  return Math.max(0, elapsed - session.pausedSeconds * 1000);
}

export const endedAt = (session: TimeSession, moment: Instant): TimeSession => ({
  ...session,
  endedAt: moment,
  minutes: Math.round(workedMs(session, moment) / MINUTE_MS),
});

/**
 * One timer runs at a time, but two phones can each start one. An unfinished session reads as
 * ending where the next began; that end is never saved.
 */
export function readSession(session: TimeSession, all: readonly TimeSession[]): TimeSession {
  if (session.endedAt) return session;
  let nextStart: Instant | undefined;
  for (const { id, startedAt } of all) {
    const follows =
      startedAt === session.startedAt ? id > session.id : startedAt > session.startedAt;
    if (follows && (!nextStart || startedAt < nextStart)) nextStart = startedAt;
  }
  return nextStart ? endedAt(session, nextStart) : session;
}

export const needsConfirming = (session: TimeSession): boolean =>
  session.minutes > LONG_SESSION_MINUTES && !session.confirmed;

/** A running session counts once it has ended. */
export const trackedMinutes = (sessions: readonly TimeSession[]): number =>
  sessions.reduce((total, session) => total + (needsConfirming(session) ? 0 : session.minutes), 0);
