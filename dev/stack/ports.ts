import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartError } from './programs';

const SETTINGS = {
  app: 'APP_PORT',
  server: 'PORT',
  inbox: 'INBOX_PORT',
  smtp: 'SMTP_PORT',
} as const;

export type Ports = Record<keyof typeof SETTINGS, number>;

export const LOOPBACK = '127.0.0.1';

async function isFree(port: number): Promise<boolean> {
  const probe = createServer();
  try {
    await once(probe.listen(port, LOOPBACK), 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** A port named in `settings` must be free. The others are the next free ones, counting from `first`. */
export async function choosePorts(
  first: number,
  settings: NodeJS.Dict<string> = {},
): Promise<Ports> {
  const named = Object.values(SETTINGS).map(setting => Number(settings[setting]));
  let next = first;

  async function choose(setting: string): Promise<number> {
    if (settings[setting]) {
      const port = Number(settings[setting]);
      if (await isFree(port)) return port;
      throw new StartError(
        `Port ${settings[setting]} is not available: set ${setting} to a free one.`,
      );
    }
    while (named.includes(next) || !(await isFree(next))) next++;
    return next++;
  }

  return {
    app: await choose(SETTINGS.app),
    server: await choose(SETTINGS.server),
    inbox: await choose(SETTINGS.inbox),
    smtp: await choose(SETTINGS.smtp),
  };
}
