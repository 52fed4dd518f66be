import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button, unless the handler is null. */
export function useHardwareBack(handler: (() => void) | null): void {
  const isTaken = handler !== null && Platform.OS === 'android';
  // The newest listener wins, so listening afresh on a render would jump ahead of an open dialog.
  const onBack = useEffectEvent(() => handler?.());

  useEffect(() => {
    if (!isTaken) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
