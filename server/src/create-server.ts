import type { IncomingMessage, ServerResponse } from 'node:http';
import { constants as zlib } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import sharp from 'sharp';
import { LIMITS } from '../../shared/limits';
import { AppModule } from './app.module';
import { serveBookingAssets } from './booking/pages/assets';
import { OperatorError } from './common/operator-error';
import { withMigratedDatabase } from './database/migrated-database';
import type { ServerOptions } from './settings/server-options';
import type { Settings } from './settings/settings';

const OTHER_JSON_BYTES = 256 * 1024;
const PLAIN_BOOKING_BYTES = 1024 * 1024;
/** Longer than a proxy's own, so that it never reuses a connection just as we close it. */
const KEEP_ALIVE_MS = 125_000;

/** The booking pages load nothing inline and nothing from another host. Thumbnails are blobs. */
const PAGE_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'blob:'],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

const isPush = ({ url = '' }: IncomingMessage): boolean => url.startsWith('/sync/push');

const isPlainBooking = ({ url = '', headers }: IncomingMessage): boolean =>
  url.startsWith('/b/') &&
  /^application\/x-www-form-urlencoded/i.test(headers['content-type'] ?? '');

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Migrates the database and returns the server, not yet listening. */
export async function createServer(options: ServerOptions): Promise<NestExpressApplication> {
  await withMigratedDatabase(options.settings.DATABASE_URL);
  // No photo is read twice, so the cache would only hold memory.
  sharp.cache(false);

  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.set('trust proxy', options.settings.TRUST_PROXY);
  app.disable('etag');
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY } }));
  app.use(
    compression({
      level: zlib.Z_BEST_SPEED,
      brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  serveBookingAssets(app);
  app.use(forbidCaching);
  app.useBodyParser('urlencoded', { limit: PLAIN_BOOKING_BYTES, type: isPlainBooking });
  app.useBodyParser('json', { limit: LIMITS.pushBytes, type: isPush });
  app.useBodyParser('json', { limit: OTHER_JSON_BYTES });
  return app;
}

/** On SIGTERM or SIGINT it finishes the requests in hand, then exits. */
export async function serveUntilSignalled(
  app: NestExpressApplication,
  { PORT, HOST }: Settings,
): Promise<void> {
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  const server = await app.listen(PORT, HOST).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
    throw new OperatorError(`HOST and PORT must be free to listen on: ${error.message}`);
  });
  // Closing ends only the connections that are idle at that moment. The rest would be kept alive.
  server.on('request', (_request, response: ServerResponse) => {
    response.once('close', () => server.listening || server.closeIdleConnections());
  });
  app.get(Logger).log(`Listening on ${await app.getUrl()}`);
}
