import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileHolds, fingerprint } from './fingerprint';
import { runQuietly } from './programs';

const NOT_IN_THE_APP = /^(\.|(node_modules|server|ios|android|docs|bench|coverage|test.*|.*\.md)$)/;

export const SERVER_ENTRY = 'server/dist/dev/dev/server/main.js';
export const VITE_ENV = { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };

export const vite = (...args: string[]): string[] => [
  'node_modules/vite/bin/vite.js',
  ...args,
  '--config=dev/vite.config.ts',
];

async function buildIfChanged(
  sources: string[],
  output: string,
  build: () => Promise<void>,
): Promise<void> {
  const stamp = join(output, '.sources');
  const current = fingerprint(sources);
  if (fileHolds(stamp, current)) return;
  rmSync(output, { recursive: true, force: true });
  await build();
  writeFileSync(stamp, current);
}

export function buildServer(): Promise<void> {
  const nest = resolve('node_modules/@nestjs/cli/bin/nest.js');
  const sources = ['server/src', 'shared', 'dev/server', 'dev/billingReceipt.ts'];
  return buildIfChanged(sources, 'server/dist/dev', () =>
    runQuietly([nest, 'build', '--config', '../dev/server/nest-cli.json'], { cwd: 'server' }),
  );
}

export function buildApp(): Promise<void> {
  const sources = readdirSync('.').filter(name => !NOT_IN_THE_APP.test(name));
  return buildIfChanged(sources, '.cache/browser', () =>
    runQuietly(vite('build', '--logLevel=error'), { env: { ...VITE_ENV, NODE_ENV: 'production' } }),
  );
}
