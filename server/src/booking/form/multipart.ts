import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import busboy from 'busboy';
import { LIMITS } from '../../../../shared/limits';
import { ApiError } from '../../common/api-error';
import { ANSWER_NAMES } from './answers';

export interface Upload {
  /** As it was called on the visitor's device. */
  name: string;
  path: string;
  /** One more than a photo may have, if it was cut short. */
  bytes: number;
}

export interface PostedForm {
  fields: object;
  uploads: Upload[];
}

const limits = {
  fieldSize: 256 * 1024,
  fileSize: LIMITS.photoBytes + 1,
  files: 2 * LIMITS.bookingPhotos,
};

async function spool(content: Readable, name: string, path: string): Promise<Upload> {
  const file = createWriteStream(path);
  await pipeline(content, file);
  return { name, path, bytes: file.bytesWritten };
}

/**
 * Reads a form to its end, passing over whatever is past a limit. Multer would stop there, and lose
 * the answers that follow. Files wait in `folder`, so that many visitors at once use little memory.
 */
export async function readMultipart(request: IncomingMessage, folder: string): Promise<PostedForm> {
  const fields: Record<string, string> = {};
  const spooled: Promise<Upload>[] = [];
  try {
    const parser = busboy({ headers: request.headers, limits, defParamCharset: 'utf8' });
    parser.on('field', (name, value) => {
      if (ANSWER_NAMES.includes(name)) fields[name] = value;
    });
    parser.on('file', (_name, content, { filename = '' }) => {
      const upload = spool(content, filename, join(folder, String(spooled.length)));
      upload.catch((error: Error) => parser.destroy(error));
      spooled.push(upload);
    });
    await pipeline(request, parser);
  } catch (error) {
    await Promise.allSettled(spooled);
    const isDiskFault = error instanceof Error && 'syscall' in error;
    throw isDiskFault ? error : new ApiError('invalid_request', 'The form did not arrive whole.');
  }
  // A browser sends an untouched file input as an empty file with no name.
  const uploads = (await Promise.all(spooled)).filter(({ name, bytes }) => name || bytes > 0);
  return { fields, uploads };
}
