import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from '../contexts/ConfirmContext';

/**
 * Asks before the baker leaves a screen with unsaved changes. After saving, leave through the
 * returned function, which does not ask and by default goes back.
 */
export function useUnsavedGuard(dirty: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data: { action } }) => {
    if (saved.current) navigation.dispatch(action);
    else void confirmDiscard().then(discard => discard && navigation.dispatch(action));
  });

  return useCallback(
    (leave = () => navigation.goBack()) => {
      saved.current = true;
      leave();
      saved.current = false;
    },
    [navigation],
  );
}
