import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE_MS } from '../../../shared/time/days';

const PROGRAM = join(__dirname, 'assets', 'redraw.mjs');
const run = promisify(execFile);

/**
 * Decodes in a process of its own, because the allocator keeps the hundreds of megabytes that large
 * photos take until its process ends. Null if the photo is damaged.
 */
export async function redraw(photo: Buffer): Promise<Buffer | null> {
  const running = run(process.execPath, [PROGRAM], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: MINUTE_MS,
  });
  // A program that dies breaks its pipe, and `running` reports that.
  running.child.stdin?.on('error', () => null).end(photo);
  const { stdout } = await running;
  return stdout.length > 0 ? stdout : null;
}
