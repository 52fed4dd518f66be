import { isReadOnly } from '../../shared/account/access';
import { changedFields } from '../../shared/records/changedFields';
import type { Instant } from '../../shared/records/fields';
import type { Change } from '../../shared/sync/changes';
import { enqueue } from '../persistence/enqueue';
import { finishLoading } from '../persistence/finishLoading';
import { DiskFullError } from '../persistence/shelf';
import { correctedTime } from '../selectors/phone';
import type { RootState, Thunk } from '../state';
import { selectRecord } from '../tables/views';
import { Draft, RuleError } from './draft';

export interface Refusal {
  ok: false;
  reason: 'readOnly' | 'diskFull' | 'rule';
  message: string;
}

export interface Saved<Value> {
  ok: true;
  value: Value;
  /** Puts back the fields that the action changed, and deletes the records that it made. */
  undo: Action;
}

export type Action<Value = void> = Thunk<Saved<Value> | Refusal>;

export const DISK_FULL: Refusal = {
  ok: false,
  reason: 'diskFull',
  message: 'Not saved: this phone is out of space. Free some up and try again.',
};

const READ_ONLY: Refusal = {
  ok: false,
  reason: 'readOnly',
  message: 'Your trial has ended. Upgrade to make changes.',
};

/** The time now, by the phone's clock as the server has corrected it. */
export const readClock =
  (): Thunk<Instant> =>
  (_dispatch, getState, { services }) =>
    correctedTime(getState(), services.clock.now());

/** Every write asks here first, which is what makes the app read-only once the trial has ended. */
export const checkWritable = (): Thunk<Refusal | null> => (dispatch, getState) => {
  const { account } = getState().session;
  return account && !isReadOnly(account, dispatch(readClock())) ? null : READ_ONLY;
};

/** Runs a write, and turns each way in which it can be stopped into a refusal for the baker. */
export const attemptWrite =
  <Result>(write: Thunk<Result>): Thunk<Result | Refusal> =>
  dispatch => {
    dispatch(finishLoading());
    try {
      return dispatch(checkWritable()) ?? dispatch(write);
    } catch (error) {
      if (error instanceof DiskFullError) return DISK_FULL;
      if (error instanceof RuleError) return { ok: false, reason: 'rule', message: error.message };
      throw error;
    }
  };

/** Makes one of the baker's actions: all that it does to the draft is saved at once, or none of it. */
export function defineAction<Args extends unknown[], Value>(
  work: (draft: Draft, ...args: Args) => Value,
): (...args: Args) => Action<Value> {
  return (...args) =>
    attemptWrite<Saved<Value>>((dispatch, getState, { services }) => {
      const draft = new Draft(getState(), dispatch(readClock()), () => services.ids.random());
      const value = work(draft, ...args);
      dispatch(enqueue(draft.changes));
      return { ok: true, value, undo: revert(draft.changes, draft.state) };
    });
}

const revert = defineAction((draft, changes: readonly Change[], before: RootState): void => {
  for (const { table, record } of changes) {
    const previous = selectRecord(before, table, record.id);
    if (previous) draft.update(table, record.id, changedFields(record, previous));
    else draft.remove(table, record.id);
  }
});
