import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/state';

/** Stops following the store while another screen is on top, so that a save there redoes no report. */
export function useWhileShown<Value>(select: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const shown = useRef<{ value: Value }>(null);
  const value = useAppSelector(state =>
    !isFocused && shown.current ? shown.current.value : select(state),
  );
  useEffect(() => {
    shown.current = { value };
  }, [value]);
  return value;
}
