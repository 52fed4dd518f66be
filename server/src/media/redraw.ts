import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE_MS } from '../../../shared/time/days';

const PROGRAM = require.resolve('./redraw-program');
const run = promisify(execFile);

/**
 * Decodes in a process of its own, because the allocator keeps the hundreds of megabytes that large
 * photos take until its process ends. Null if the photo is damaged.
 */
export async function redraw(photo: Buffer): Promise<Buffer | null> {
  const running = run(process.execPath, [PROGRAM], {
    // It opens strangers' files, so it is handed none of the server's settings.
    env: { NODE_OPTIONS: process.env.NODE_OPTIONS },
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: MINUTE_MS,
  });
  // A program that dies breaks its pipe, and `running` reports that.
  running.child.stdin?.on('error', () => null).end(photo);
  const { stdout } = await running;
  return stdout.length > 0 ? stdout : null;
}
