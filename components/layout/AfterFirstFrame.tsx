import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a long screen, so that the top appears and changes without waiting for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
