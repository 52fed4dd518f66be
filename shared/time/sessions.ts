import { LIMITS } from '../limits';
import type { Instant } from '../records/fields';
import type { SessionType, TimeSession } from '../records/time';
import { rememberPerObject } from '../remember';
import { MINUTE_MS } from './days';

export const LONG_SESSION_MINUTES = 16 * 60;

export const SESSION_NAMES: Record<SessionType, { verb: string; activity: string }> = {
  bake: { verb: 'Bake', activity: 'Baking' },
  decorate: { verb: 'Decorate', activity: 'Decorating' },
  prep: { verb: 'Prep', activity: 'Prep' },
  other: { verb: 'Other', activity: 'Other work' },
};

export const activityOf = ({ pausedAt, type }: TimeSession): string =>
  pausedAt ? 'Paused' : SESSION_NAMES[type].activity;

/** Time worked by `moment`, without the pauses. */
export function workedMs(session: TimeSession, moment: Instant): number {
  const until = session.pausedAt && session.pausedAt < moment ? session.pausedAt : moment;
  const elapsed = Date.parse(until) - Date.parse(session.startedAt);
  return Math.max(0, elapsed - session.pausedSeconds * 1000);
}

export function resumedAt(session: TimeSession, moment: Instant): TimeSession {
  if (!session.pausedAt) return session;
  const pauseMs = Math.max(0, Date.parse(moment) - Date.parse(session.pausedAt));
  // Rounded down, so that the clock never steps back on resuming.
  const pausedSeconds = session.pausedSeconds + Math.floor(pauseMs / 1000);
  return { ...session, pausedAt: null, pausedSeconds };
}

export const endedAt = (session: TimeSession, moment: Instant): TimeSession => ({
  ...session,
  endedAt: moment,
  minutes: Math.min(LIMITS.count, Math.round(workedMs(session, moment) / MINUTE_MS)),
});

/** Most likely a slip of the thumb, and even one tracked minute replaces the order's estimate. */
export const isUnderAMinute = (session: TimeSession, moment: Instant): boolean =>
  workedMs(session, moment) < MINUTE_MS;

const follows = (session: TimeSession, other: TimeSession): boolean =>
  session.startedAt === other.startedAt
    ? session.id > other.id
    : session.startedAt > other.startedAt;

/**
 * One timer runs at a time, but two phones can each start one. An unfinished session reads as
 * ending where the next timer began; that end is never saved. Give it deleted sessions too, so that
 * deleting the next one does not set this one running again.
 */
function readSession(session: TimeSession, all: readonly TimeSession[]): TimeSession {
  if (session.endedAt) return session;
  let next: TimeSession | undefined;
  for (const other of all) {
    if (other.startedAt < session.startedAt || other.byHand) continue;
    if (follows(other, session) && (!next || follows(next, other))) next = other;
  }
  return next ? endedAt(session, next.startedAt) : session;
}

/** `readSession` for many sessions. Each unfinished one is searched for once. */
export function sessionReader(all: readonly TimeSession[]): (session: TimeSession) => TimeSession {
  const readUnfinished = rememberPerObject((session: TimeSession) => readSession(session, all));
  return session => (session.endedAt ? session : readUnfinished(session));
}

export const needsConfirming = ({
  minutes,
  confirmed,
}: Pick<TimeSession, 'minutes' | 'confirmed'>): boolean =>
  minutes > LONG_SESSION_MINUTES && !confirmed;

/** A running session counts once it has ended. */
export const trackedMinutes = (sessions: readonly TimeSession[]): number =>
  sessions.reduce((total, session) => total + (needsConfirming(session) ? 0 : session.minutes), 0);
