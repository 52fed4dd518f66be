const ALL_BUT_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

afterEach(() => jest.useRealTimers());

/** Until the test ends. Timers still run, and PostgreSQL keeps its own time. */
export const stopClock = (now = Date.now()) =>
  jest.useFakeTimers({ now, doNotFake: [...ALL_BUT_DATE] });
