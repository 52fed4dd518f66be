import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';

interface Program {
  name: string;
  /** Arguments to Node. */
  args: string[];
  env?: Record<string, string>;
  /** Answers 200 once the program is ready. */
  readyUrl: string;
}

const START_LIMIT_MS = 120_000;
const STOP_LIMIT_MS = 3_000;
/** Leaves nothing running even when this process is killed outright. */
const END_WITH_PARENT =
  'data:text/javascript,process.on("disconnect", () => process.exit()); if (process.channel) process.channel.unref()';

/** Its message says what went wrong, and needs no stack trace. */
export class StartError extends Error {}

const hasEnded = (child: ChildProcess): boolean =>
  child.exitCode !== null || child.signalCode !== null;

const answers = (url: string): Promise<boolean> =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

/** Runs a Node script to its end, and shows its output only if it fails. */
export async function runQuietly(args: string[], { cwd = '.', env = {} } = {}): Promise<void> {
  await promisify(execFile)(process.execPath, args, { cwd, env: { ...process.env, ...env } }).catch(
    ({ stdout, stderr }: { stdout: string; stderr: string }) => {
      throw new StartError(stdout + stderr);
    },
  );
}

/** Long-running Node programs that start side by side and stop together. */
export class Programs {
  private readonly children: ChildProcess[] = [];
  private stopped = false;

  /** Gives its process id. */
  async start({ name, args, env, readyUrl }: Program): Promise<number | undefined> {
    if (this.stopped) return undefined;
    const child = spawn(process.execPath, ['--import', END_WITH_PARENT, ...args], {
      env: { ...process.env, ...env },
      stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
    });
    this.children.push(child);

    const deadline = Date.now() + START_LIMIT_MS;
    while (!(await answers(readyUrl))) {
      if (hasEnded(child) || Date.now() > deadline) throw new StartError(`${name} did not start.`);
      await pause(100);
    }
    return child.pid;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    const running = this.children.filter(child => !hasEnded(child));
    const impatience = setTimeout(
      () => running.forEach(child => child.kill('SIGKILL')),
      STOP_LIMIT_MS,
    );
    running.forEach(child => child.kill());
    await Promise.all(running.map(child => once(child, 'exit')));
    clearTimeout(impatience);
  }
}
