import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

interface ReadLink {
  url: string;
  /** The text that lies under the link's annotation. */
  label: string;
}

interface ReadPage {
  width: number;
  height: number;
  text: string;
  /** Where each piece of text starts, in points from the bottom left corner. */
  runs: { text: string; x: number; y: number; width: number }[];
  links: ReadLink[];
}

export interface ReadPdf {
  title: string;
  pages: ReadPage[];
  text: string;
  links: ReadLink[];
}

/**
 * Reads PDFs with pdf.js, which shares no code with the app's writer. It runs in a worker because
 * it is an ES module, which Jest cannot load; starting one is slow, so read several at once.
 */
export async function readPdfs(files: Uint8Array[]): Promise<ReadPdf[]> {
  const worker = new Worker(join(__dirname, 'pdfReader.mjs'), {
    workerData: files.map(bytes => new Uint8Array(bytes)),
  });
  const [results] = await once(worker, 'message');
  await worker.terminate();
  return JSON.parse(results);
}

export const readPdf = async (bytes: Uint8Array) => (await readPdfs([bytes]))[0]!;
