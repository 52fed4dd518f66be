import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsReadOnly } from '../store/selectors/account';
import { useAppStore } from './useStore';

/** Starts a change, or after the trial opens the upgrade prompt, so that nobody types in vain. */
export function useWhenWritable(): (start: () => unknown) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  return useCallback(
    start => {
      if (selectIsReadOnly(store.getState())) navigation.navigate('Upgrade');
      else start();
    },
    [navigation, store],
  );
}
