import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { styleText } from 'node:util';
import { DEFAULT_APP_PORT } from './addresses';
import { sendCommand } from './controls';
import { DatabaseSetupError, developmentDatabase } from './database';
import { DEMO_EMAIL } from './demo/login';
import { choosePorts } from './stack/ports';
import { StartError } from './stack/programs';
import { startStack, type Stack } from './stack/startStack';

function announce({ appUrl, inboxUrl, serverUrl }: Stack): void {
  const link = (url: string): string => styleText('cyan', url);
  console.log(`
  ${styleText('bold', 'Crumbcoat is running.')} Ctrl-C stops it.

  App           ${link(appUrl)}
  Demo bakery   ${link(`${appUrl}/?demo`)}  (signs in as ${DEMO_EMAIL})
  Mailbox       ${link(inboxUrl)}  (sign-in codes arrive here)
  Server        ${link(serverUrl)}
`);
}

async function start(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const { APP_PORT, HOST } = process.env;
  // Stacks that are given different ports keep their data apart.
  const name = APP_PORT ? `crumbcoat_dev_${APP_PORT}` : 'crumbcoat_dev';

  const ports = await choosePorts(Number(APP_PORT) || DEFAULT_APP_PORT, process.env);
  const databaseUrl = await developmentDatabase(name);
  console.log('Starting the server, the mailbox and the app…');
  const stack = await startStack({
    app: 'live',
    ports,
    databaseUrl,
    dataFolder: join('.data', name),
    serverHost: HOST,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stack.stop().then(() => process.exit()));
  }

  await sendCommand(stack.appUrl, { name: 'prepareDemo' });
  announce(stack);
}

start().catch((error: unknown) => {
  const isExplained = error instanceof DatabaseSetupError || error instanceof StartError;
  console.error(isExplained ? error.message : error);
  process.exit(1);
});
