import isEqual from 'fast-deep-equal';
import { isReadOnly } from '../../shared/account/access';
import type { Instant } from '../../shared/records/fields';
import type { Change } from '../../shared/sync/changes';
import { enqueue } from '../persistence/enqueue';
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

/** The one gate that makes the app read-only once the trial has ended. */
export const gate = ({ session: { account } }: RootState, now: Instant): Refusal | null =>
  account && !isReadOnly(account, now) ? null : READ_ONLY;

/** Makes one of the baker's actions: all that it does to the draft is saved at once, or none of it. */
export function defineAction<Args extends unknown[], Value>(
  work: (draft: Draft, ...args: Args) => Value,
): (...args: Args) => Action<Value> {
  return (...args) =>
    (dispatch, getState, { services }) => {
      const state = getState();
      const now = correctedTime(state, services.clock.now());
      const refusal = gate(state, now);
      if (refusal) return refusal;

      const draft = new Draft(state, now, () => services.ids.random());
      try {
        const value = work(draft, ...args);
        dispatch(enqueue(draft.changes));
        return { ok: true, value, undo: revert(draft.changes, state) };
      } catch (error) {
        if (error instanceof DiskFullError) return DISK_FULL;
        if (error instanceof RuleError)
          return { ok: false, reason: 'rule', message: error.message };
        throw error;
      }
    };
}

const revert = defineAction((draft, changes: readonly Change[], before: RootState): void => {
  for (const { table, record } of changes) {
    const previous = selectRecord(before, table, record.id);
    if (!previous) {
      draft.remove(table, record.id);
      continue;
    }
    const saved: Record<string, unknown> = record;
    const altered = Object.entries(previous).filter(([key, value]) => !isEqual(value, saved[key]));
    draft.update(table, record.id, Object.fromEntries(altered));
  }
});
