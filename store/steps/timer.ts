import type { TimeSession } from '../../shared/records/time';
import { endedAt, isUnderAMinute } from '../../shared/time/sessions';
import { selectRunningSession } from '../selectors/timer';
import { RuleError, type Draft } from '../writing/draft';

export function requireRunning(draft: Draft, sessionId: string): TimeSession {
  const running = selectRunningSession(draft.state);
  if (running?.id !== sessionId) throw new RuleError('That timer has already been stopped.');
  return running;
}

/** Stops a timer on the way to something else. Under a minute is not kept. */
export function finishSession(draft: Draft, session: TimeSession): void {
  if (isUnderAMinute(session, draft.now)) draft.remove('timeSessions', session.id);
  else draft.update('timeSessions', session.id, endedAt(session, draft.now));
}

/** For an order that is being delivered, cancelled or deleted. */
export function stopTimerOn(draft: Draft, orderId: string): void {
  const running = selectRunningSession(draft.state);
  if (running?.orderId === orderId) finishSession(draft, running);
}
