import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Backend } from './backend';
import { buildApp, buildServer, SERVER_ENTRY, vite, VITE_ENV } from './builds';
import { startControlServer } from './controlServer';
import { LOOPBACK, type Ports } from './ports';
import { Programs } from './programs';

interface StackOptions extends Pick<Backend, 'databaseUrl' | 'dataFolder'> {
  ports: Ports;
  /** `live` follows edits to the source; `built` is a production build, which loads far faster. */
  app: 'live' | 'built';
  serverHost?: string;
}

export interface Stack extends Backend {
  appUrl: string;
  serverPid: number | undefined;
  stop: () => Promise<void>;
}

const urlOf = (port: number): string => `http://${LOOPBACK}:${port}`;

function secretIn(folder: string): string {
  const file = join(folder, 'secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** Starts the mailbox, the real server and the app for the browser. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { ports, app, databaseUrl, dataFolder, serverHost = LOOPBACK } = options;
  const backend = {
    databaseUrl,
    dataFolder,
    serverUrl: urlOf(ports.server),
    inboxUrl: urlOf(ports.inbox),
  };
  const mailFolder = join(dataFolder, 'mail');
  rmSync(mailFolder, { recursive: true, force: true });
  mkdirSync(mailFolder, { recursive: true });

  const programs = new Programs();
  const controls = await startControlServer(backend);

  const startMailbox = (): Promise<unknown> =>
    programs.start({
      name: 'The mailbox',
      args: [
        'node_modules/maildev/bin/maildev',
        '--silent',
        `--ip=${LOOPBACK}`,
        `--web-ip=${LOOPBACK}`,
        `--smtp=${ports.smtp}`,
        `--web=${ports.inbox}`,
        `--mail-directory=${mailFolder}`,
      ],
      readyUrl: `${backend.inboxUrl}/healthz`,
    });

  async function startServer(): Promise<number | undefined> {
    await buildServer();
    return programs.start({
      name: 'The server',
      args: [SERVER_ENTRY],
      env: {
        DATABASE_URL: databaseUrl,
        SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
        MAIL_FROM: 'Crumbcoat <hello@crumbcoat.example>',
        JWT_SECRET: secretIn(dataFolder),
        PUBLIC_URL: backend.serverUrl,
        MEDIA_DIR: join(dataFolder, 'media'),
        PORT: String(ports.server),
        HOST: serverHost,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
      readyUrl: `${backend.serverUrl}/health`,
    });
  }

  async function startApp(): Promise<void> {
    if (app === 'built') await buildApp();
    await programs.start({
      name: 'The app',
      args: vite(app === 'built' ? 'preview' : 'serve', `--port=${ports.app}`),
      env: {
        ...VITE_ENV,
        SERVER_URL: backend.serverUrl,
        INBOX_URL: backend.inboxUrl,
        CONTROLS_URL: urlOf((controls.address() as AddressInfo).port),
      },
      readyUrl: urlOf(ports.app),
    });
  }

  async function stop(): Promise<void> {
    controls.close();
    await programs.stop();
  }

  try {
    const [serverPid] = await Promise.all([startServer(), startMailbox(), startApp()]);
    return { ...backend, appUrl: urlOf(ports.app), serverPid, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
