import type { ErrorReply } from '../shared/contract';
import { RefusedError, UnreachableError } from './api';

const TOO_LARGE: ErrorReply = {
  statusCode: 413,
  code: 'too_large',
  message: 'That is too large to send.',
};

function readRefusal(status: number, body: string): ErrorReply | null {
  try {
    const reply = JSON.parse(body) as ErrorReply;
    return reply.statusCode === status && reply.code ? reply : null;
  } catch {
    return null;
  }
}

/**
 * Throws the refusal in a failed answer. A proxy or a café's sign-in page can answer too, and its
 * 401 or 410 must not count as ours. Its limit on size does bind us.
 */
export function refuse(status: number, body: string): never {
  const reply = readRefusal(status, body) ?? (status === TOO_LARGE.statusCode ? TOO_LARGE : null);
  throw reply ? new RefusedError(reply) : new UnreachableError(`HTTP ${status}`);
}

/** A café's sign-in page answers 200 to anything, so only the server's 204 means done. */
export function expectNoContent({ status }: Response): void {
  if (status !== 204) throw new UnreachableError(`HTTP ${status}`);
}

export function expectImage({ headers }: Response): void {
  if (!headers.get('Content-Type')?.startsWith('image/')) throw new UnreachableError('Not a photo');
}

/** Runs one exchange with the server. Whatever is not its answer or refusal is "unreachable". */
export async function withinSeconds<Result>(
  seconds: number,
  exchange: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), seconds * 1000);
  const timeUp = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', () =>
      reject(new UnreachableError(`No answer in ${seconds} s`)),
    ),
  );
  try {
    return await Promise.race([exchange(controller.signal), timeUp]);
  } catch (error) {
    if (error instanceof RefusedError || error instanceof UnreachableError) throw error;
    throw new UnreachableError('The server could not be reached', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
