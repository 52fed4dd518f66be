import { derivedId } from '../../shared/derivedId';
import type { SessionType, TimeSession } from '../../shared/records/time';
import { timesOfEntry, type TimeEntry } from '../../shared/time/entries';
import { endedAt, resumedAt } from '../../shared/time/sessions';
import { selectRunningSession } from '../selectors/timer';
import { liveOrder } from '../steps/orderStatus';
import { finishSession, requireRunning } from '../steps/timer';
import { selectAll } from '../tables/views';
import { defineAction } from '../writing/defineAction';

/** Stops the timer that is running, if any. */
export const startTimer = defineAction((draft, orderId: string, type: SessionType): TimeSession => {
  liveOrder(draft, orderId);
  const running = selectRunningSession(draft.state);
  if (running?.orderId === orderId && running.type === type) return running;
  if (running) finishSession(draft, running);

  // A clock that ran fast leaves sessions that start in the future, where `readSession` would end
  // this timer. It passes over those that are marked as entered by hand.
  for (const { id, startedAt } of selectAll(draft.state, 'timeSessions')) {
    if (startedAt >= draft.now) draft.update('timeSessions', id, { byHand: true });
  }
  return draft.create('timeSessions', { orderId, type, startedAt: draft.now });
});

export const pauseTimer = defineAction((draft, sessionId: string): void => {
  const { pausedAt } = requireRunning(draft, sessionId);
  draft.update('timeSessions', sessionId, { pausedAt: pausedAt ?? draft.now });
});

export const resumeTimer = defineAction((draft, sessionId: string): void => {
  draft.update('timeSessions', sessionId, resumedAt(requireRunning(draft, sessionId), draft.now));
});

/** Saves at least a minute. Over 16 hours counts only if `confirmed`. */
export const stopTimer = defineAction(
  (draft, sessionId: string, confirmed: boolean = false): TimeSession => {
    const ended = endedAt(resumedAt(requireRunning(draft, sessionId), draft.now), draft.now);
    const minutes = Math.max(1, ended.minutes);
    return draft.update('timeSessions', sessionId, { ...ended, minutes, confirmed });
  },
);

/** Adds an entry with that id, or corrects the one that has it. */
export const saveTimeEntry = defineAction(
  (draft, id: string, entry: TimeEntry, confirmed: boolean = false): TimeSession => {
    const { orderId, type, minutes } = entry;
    const before = draft.find('timeSessions', id);
    const fields = { orderId, type, minutes, confirmed, ...timesOfEntry(entry, before, draft.now) };
    if (!before || before.byHand === fields.byHand) {
      return draft.create('timeSessions', { ...fields, id });
    }
    // A timer's start stays on record when it moves to another day: see `readSession`.
    draft.remove('timeSessions', id);
    return draft.create('timeSessions', { ...fields, id: derivedId(id, 'moved') });
  },
);

export const deleteTimeEntry = defineAction((draft, sessionId: string): void => {
  draft.remove('timeSessions', sessionId);
});
