import type { Files } from '../../services/files';
import { toInstant } from '../../shared/time/days';
import type { Connection } from './connection';
import { MemoryServer } from './memoryServer';
import { TestClock } from './phone';
import { aBusiness } from './records';

/** One new account on a server, in memory or real, with what an operator can do to it. */
export interface Backend {
  /** The true time, which the server keeps. */
  clock: TestClock;
  pass(milliseconds: number): void;
  connect(files: Files): Promise<Connection>;
  endTrial(): Promise<unknown>;
  subscribe(): Promise<unknown>;
  deleteAccount(): Promise<unknown>;
  /** Gives back the function that restores this backup and starts a new epoch. */
  backUp(): Promise<() => unknown>;
}

const BUSINESS_ID = 'b0000000-0000-4000-8000-000000000001';

export function memoryBackend(): Backend & { server: MemoryServer } {
  const clock = new TestClock();
  const business = aBusiness({ id: BUSINESS_ID, name: '', updatedAt: toInstant(0) });
  const server = new MemoryServer(clock.now, business);
  // Small pages, so that faults fall in the middle of a pull too.
  server.pageSize = 12;
  return {
    server,
    clock,
    pass: milliseconds => void (clock.time += milliseconds),
    connect: async files => server.connect(files),
    endTrial: async () =>
      (server.plan = { subscriptionStatus: 'trial', trialEndsAt: toInstant(clock.time) }),
    subscribe: async () => (server.plan.subscriptionStatus = 'active'),
    deleteAccount: async () => (server.isDeleted = true),
    backUp: async () => server.backUp(),
  };
}
