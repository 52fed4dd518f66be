import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '..');
const NEVER_SHIPPED = /^\/(dev|test|bench)\//;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: {
      // These bundles are only checked. Xcode and Gradle make the ones that ship.
      EXPO_PUBLIC_SERVER_URL: 'https://crumbcoat.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function bundle(platform: string, script: string): void {
  run(process.execPath, [
    path.join(ROOT, 'node_modules/expo/bin/cli'),
    'export:embed',
    ...['--entry-file', 'index.js', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
  ]);
}

/** Every module in the bundle, as a path from the project's root such as "/native/files.ts". */
function modulesIn(script: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] };
  return sources.map(source => source.replace(ROOT, '').replaceAll(path.sep, '/'));
}

function refuseDevCode(modules: string[]): void {
  if (!modules.includes('/index.js')) {
    throw new Error('The source map does not list /index.js, so its paths cannot be checked.');
  }
  const strays = modules.filter(module => NEVER_SHIPPED.test(module));
  if (strays.length > 0) throw new Error(`A release must not contain ${strays.join(', ')}.`);
}

function compile(script: string, bytecode: string): void {
  const binary = HERMESC[process.platform];
  if (!binary) throw new Error(`Hermes has no compiler for ${process.platform}.`);
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', binary);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
}

function build(platform: string): void {
  const folder = path.join(ROOT, 'dist', platform);
  const script = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });

  bundle(platform, script);
  const modules = modulesIn(script);
  refuseDevCode(modules);
  compile(script, bytecode);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${megabytes} MB of bytecode, no dev code`);
}

try {
  // One at a time: NativeWind writes both platforms' styles to one folder.
  build('ios');
  build('android');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
