import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../contexts/ConfirmContext';
import type { RootState } from '../store/state';
import type { Action } from '../store/writing/defineAction';
import { useAct } from './useAct';
import { useAppStore } from './useStore';
import { useWhenWritable } from './useWhenWritable';

interface Deletion {
  /** Completes "Delete …?". */
  name: string;
  noun: string;
  /** What uses the record, and what becomes of that. */
  describe: (state: RootState) => string;
  action: Action<unknown>;
  cancelLabel?: string;
  done: string;
}

/** Asks first, then deletes the record that a screen shows and leaves that screen. */
export function useDeleteRecord(): (deletion: Deletion) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const act = useAct();
  const confirm = useConfirm();
  const whenWritable = useWhenWritable();

  return ({ name, noun, describe, action, cancelLabel = 'Keep it', done }) =>
    whenWritable(async () => {
      const agreed = await confirm({
        title: `Delete ${name}?`,
        message: describe(store.getState()),
        confirmLabel: `Delete ${noun}`,
        cancelLabel,
        danger: true,
      });
      if (agreed && act(action, { done, undo: true })) navigation.goBack();
    });
}
