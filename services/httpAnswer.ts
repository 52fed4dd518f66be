import type { ErrorReply } from '../shared/contract';
import { RefusedError, UnreachableError } from './api';

/** Throws the refusal in a failed answer. */
export function refuse(status: number, body: string): never {
  const reply = JSON.parse(body) as ErrorReply;
  // A proxy or a café's sign-in page can answer too, and its 401 or 410 must not count as ours.
  if (reply.statusCode !== status || !reply.code) throw new UnreachableError(`HTTP ${status}`);
  throw new RefusedError(reply);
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
