import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../common/operator-error';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, abort: true, error: `must be an address such as ${example}` });

function isEncryptedOrLocal(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOST.test(hostname);
}

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustedProxies = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    // Express reads `true` as "believe the visitor", so here it means one proxy.
    z.stringbool().transform(Number),
    z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  { error: 'must be the number of proxies in front of the server, or a list of their addresses' },
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/crumbcoat',
    ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be a sender such as Crumbcoat <hello@example.com>'),
  JWT_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  PUBLIC_URL: address(/^https?$/, 'https://crumbcoat.example.com')
    .refine(isEncryptedOrLocal, 'must start with https:// unless it is a loopback address')
    .transform(url => url.replace(/\/+$/, '')),
  MEDIA_DIR: z.string(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: trustedProxies.default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

type Environment = Record<string, string | undefined>;

/** A refusal names each setting that is wrong, and never repeats a value. */
function read<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new OperatorError(problems.join('\n'));
}

export function readSettings(env: Environment): Settings {
  const settings = read(settingsSchema, env);
  // npm runs the server in its own folder, and names the one in which the command was typed.
  return { ...settings, MEDIA_DIR: resolve(env.INIT_CWD ?? '', settings.MEDIA_DIR) };
}

export const readDatabaseUrl = (env: Environment): string =>
  read(settingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
