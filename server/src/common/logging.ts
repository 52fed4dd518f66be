import type { Params } from 'nestjs-pino';
import type { Settings } from '../settings/settings';

/**
 * Logs name what they keep. Left to itself, pino would also write headers, which hold tokens,
 * and a failed query's parameters, which hold the baker's records.
 */
export const loggingOptions = ({ LOG_LEVEL }: Settings): Params => ({
  pinoHttp: {
    level: LOG_LEVEL,
    wrapSerializers: false,
    serializers: {
      req: (request: { id: number; method: string; originalUrl: string }) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split('?', 1)[0],
      }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
    },
  },
});
