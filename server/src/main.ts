import { runProgram } from './common/run-program';
import { createServer, serveUntilSignalled } from './create-server';
import { STANDARD_RATE_LIMITS } from './rate-limit/rate-limits';
import { readSettings } from './settings/settings';

runProgram(async () => {
  const settings = readSettings(process.env);
  const app = await createServer({
    settings,
    rateLimits: STANDARD_RATE_LIMITS,
    receiptCheck: null,
  });
  await serveUntilSignalled(app, settings);
});
