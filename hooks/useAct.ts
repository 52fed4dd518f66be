import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';
import type { Action, Refusal, Saved } from '../store/writing/defineAction';
import { useAppDispatch } from './useStore';

interface Confirmation<Value> {
  /** The brief message that confirms the action. */
  done: string | ((value: Value) => string);
  /** True puts back whatever the action changed. An action of its own does that instead. */
  undo?: true | Action<unknown>;
}

/** Null when nothing was saved; the baker has then been told why. */
type Act = <Value>(action: Action<Value>, confirm?: Confirmation<Value>) => Saved<Value> | null;

export function useExplainRefusal(): (refusal: Refusal) => void {
  const navigation = useNavigation();
  const toast = useToast();
  return useCallback(
    ({ reason, message }) => {
      if (reason === 'readOnly') navigation.navigate('Upgrade');
      else toast(message, { tone: 'error' });
    },
    [navigation, toast],
  );
}

/** How a screen runs one of the baker's actions. */
export function useAct(): Act {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const explain = useExplainRefusal();

  return useCallback(
    function act<Value>(action: Action<Value>, confirm?: Confirmation<Value>): Saved<Value> | null {
      const outcome = dispatch(action);
      if (!outcome.ok) {
        explain(outcome);
        return null;
      }
      if (confirm) {
        const undo = confirm.undo === true ? outcome.undo : confirm.undo;
        toast(typeof confirm.done === 'string' ? confirm.done : confirm.done(outcome.value), {
          action: undo && { label: 'Undo', onPress: () => act(undo, { done: 'Undone' }) },
        });
      }
      return outcome;
    },
    [dispatch, explain, toast],
  );
}
