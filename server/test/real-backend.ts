import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { EntityManager } from 'typeorm';
import { memoryVault } from '../../dev/memoryVault';
import type { Files } from '../../services/files';
import { createHttpApi } from '../../services/httpApi';
import type { Backend } from '../../test/support/backend';
import { TestClock } from '../../test/support/phone';
import { memoryFiles } from '../../test/support/standIns';
import { runCommand } from '../src/operator/commands';
import { backUp } from './back-up';
import { stopClock } from './clock';
import { useServer } from './harness';
import { newEmail } from './phone';

/** The real server and PostgreSQL, reached through the app's HTTP client, on the test's clock. */
export function useRealBackend() {
  const server = useServer();
  const clock = new TestClock();
  beforeEach(() => stopClock(clock.time));

  return (): Backend => {
    const email = newEmail();
    let businessId = '';
    const signIn = async (files: Files) => {
      const api = createHttpApi({ baseUrl: server.url, vault: memoryVault(), files });
      await api.account.requestCode(email);
      const reply = await api.account.verifyCode(email, server.mailbox.latestCode(email));
      businessId = reply.account.businessId;
      return { api, reply };
    };
    return {
      clock,
      pass: milliseconds => jest.setSystemTime((clock.time += milliseconds)),
      async connect(files) {
        const { api, reply } = await signIn(files);
        return { ...reply, sync: api.sync, media: api.media };
      },
      endTrial: () =>
        server.sql(
          `UPDATE accounts SET subscription_status = 'trial', trial_ends_at = $2 WHERE email = $1`,
          [email, new Date().toISOString()],
        ),
      subscribe: () => runCommand(server.app.get(EntityManager), ['set-status', email, 'active']),
      deleteAccount: async () => (await signIn(memoryFiles())).api.account.deleteAccount(),
      async backUp() {
        const restore = await backUp(server);
        // The worst case: the media folder was never backed up.
        const losePhotos = () =>
          rm(join(server.mediaDir, businessId), { recursive: true, force: true });
        return () => Promise.all([restore(), losePhotos()]);
      },
    };
  };
}
