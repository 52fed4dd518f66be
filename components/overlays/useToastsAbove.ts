import { useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ToastFloorContext } from './ToastProvider';

/** Keeps messages clear of a footer while its screen is in front. Give the result to its `onLayout`. */
export function useToastsAbove(isInFront: boolean): (event: LayoutChangeEvent) => void {
  const setFloor = useContext(ToastFloorContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isInFront) return undefined;
    setFloor(height);
    return () => setFloor(0);
  }, [height, isInFront, setFloor]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
