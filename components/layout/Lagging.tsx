import { useDeferredValue, type ReactNode } from 'react';

/** Like AfterFirstFrame, but each change to it waits for the top of the screen too. */
export function Lagging({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
