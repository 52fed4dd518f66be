import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { signIn } from './phone';
import type { Surroundings } from './surroundings';

const SERVER = join(__dirname, '..');
const BUILT = join(SERVER, 'dist/release/server/src');
const run = promisify(execFile);

export const buildRelease = () => run('npm', ['run', 'build'], { cwd: SERVER });

export const runToEnd = (program: string, args: string[], env: NodeJS.ProcessEnv) =>
  run(process.execPath, [join(BUILT, program), ...args], { env });

/** The production build in a process of its own, with the standard limits and no receipt check. */
export class ServerProcess {
  url = '';
  log = '';
  private child?: ChildProcessWithoutNullStreams;
  private closed?: Promise<unknown[]>;

  constructor(
    private readonly surroundings: Surroundings,
    private readonly environment = {},
  ) {}

  get mailbox() {
    return this.surroundings.mailbox;
  }

  signIn() {
    return signIn(this);
  }

  async start() {
    const env = { ...this.surroundings.environment, ...this.environment };
    const child = spawn(process.execPath, [join(BUILT, 'main.js')], { env });
    this.child = child;
    this.closed = once(child, 'close');
    this.log = '';
    this.url = await new Promise((resolve, reject) => {
      const read = (text: Buffer) => {
        this.log += text;
        const url = /Listening on ([^"]+)"/.exec(this.log)?.[1];
        if (url) resolve(url);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.on('close', () => reject(new Error(this.log)));
    });
  }

  /** Resolves with the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.child?.kill(signal);
    return (await this.closed)?.[0];
  }
}
