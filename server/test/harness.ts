import type { NestExpressApplication } from '@nestjs/platform-express';
import request from 'supertest';
import { acceptDevReceipt } from '../../dev/server/receipt-check';
import { roomyLimits } from '../../dev/server/roomy-limits';
import { DevicesService } from '../src/auth/devices.service';
import { createServer } from '../src/create-server';
import type { RateLimits } from '../src/rate-limit/rate-limits';
import { readSettings } from '../src/settings/settings';
import { newEmail, Phone } from './phone';
import { Surroundings } from './surroundings';

interface Options {
  environment?: Record<string, string>;
  /** Those not named are too roomy to be met. */
  rateLimits?: Partial<RateLimits>;
}

/** The real server, inside the test's process. Passport allows only one of them at a time. */
export class TestServer extends Surroundings {
  app!: NestExpressApplication;
  url = '';

  /** Requests with no token. */
  get http() {
    return request(this.url);
  }

  async start({ environment, rateLimits }: Options = {}) {
    const settings = readSettings({
      ...this.environment,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    });
    this.app = await createServer({
      settings,
      rateLimits: { ...roomyLimits(), ...rateLimits },
      receiptCheck: acceptDevReceipt,
    });
    await this.app.listen(settings.PORT, settings.HOST);
    this.url = await this.app.getUrl();
  }

  override async remove() {
    await this.app?.close();
    await super.remove();
  }

  /** Skips the mailed code, which is slow. `signIn` in phone.ts goes the whole way. */
  async signIn(email = newEmail()) {
    const { account, accessToken, refreshToken } = await this.app.get(DevicesService).signIn(email);
    return new Phone(this, account, { accessToken, refreshToken });
  }

  async endTrial({ account }: Phone) {
    await this.sql(`UPDATE accounts SET trial_ends_at = '2020-01-01' WHERE business_id = $1`, [
      account.businessId,
    ]);
  }
}

/** Runs one server for the tests of a file. Each test signs in as a new baker. */
export function useServer(options?: Options) {
  const server = new TestServer();
  beforeAll(async () => {
    await server.create();
    await server.start(options);
  });
  afterAll(() => server.remove());
  return server;
}
