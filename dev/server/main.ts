import { runProgram } from '../../server/src/common/run-program';
import { createServer, serveUntilSignalled } from '../../server/src/create-server';
import { readSettings } from '../../server/src/settings/settings';
import { acceptDevReceipt } from './receipt-check';
import { roomyLimits } from './roomy-limits';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

runProgram(async () => {
  const settings = readSettings(process.env);
  const app = await createServer({
    settings,
    rateLimits: roomyLimits(),
    receiptCheck: acceptDevReceipt,
  });
  app.enableCors({ origin: LOOPBACK_ORIGIN, maxAge: 3_600 });
  await serveUntilSignalled(app, settings);
});
