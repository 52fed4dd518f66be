import { useDeferredValue, type ReactNode } from 'react';

export const useIsPastFirstFrame = (): boolean => useDeferredValue(true, false);

/** For the lower part of a long screen, so that the top is shown without waiting for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsPastFirstFrame() ? children : null;
}
