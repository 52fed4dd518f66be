/** Long enough for a screen to finish arriving, or for a tap to be answered between two steps. */
const PAUSE_MS = 300;

export const whenIdle = (): Promise<unknown> =>
  new Promise(resolve => setTimeout(() => requestIdleCallback(resolve), PAUSE_MS));
