import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?raw';

export interface DrawnPage {
  picture: string;
  text: string;
  /** Each box is in percentages of the page. */
  links: { url: string; box: Record<'left' | 'top' | 'width' | 'height', string> }[];
}

interface Annotation {
  url?: string;
  rect: [left: number, bottom: number, right: number, top: number];
}

const PAGE_PIXELS = 1400;

// Held in memory, so that a PDF still opens when the browser itself is offline.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

const percent = (part: number, whole: number): string => `${(100 * part) / whole}%`;

async function drawPage(page: PDFPageProxy): Promise<DrawnPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_PIXELS / width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;

  const { items } = await page.getTextContent();
  const annotations = (await page.getAnnotations()) as Annotation[];
  return {
    picture: canvas.toDataURL(),
    text: items.map(item => ('str' in item ? item.str : '')).join(' '),
    links: annotations.flatMap(({ url, rect: [left, bottom, right, top] }) => {
      const box = {
        left: percent(left, width),
        top: percent(height - top, height),
        width: percent(right - left, width),
        height: percent(top - bottom, height),
      };
      return url ? [{ url, box }] : [];
    }),
  };
}

export async function drawPdf(uri: string): Promise<DrawnPage[]> {
  const loading = getDocument({ data: await (await fetch(uri)).arrayBuffer() });
  try {
    const pdf = await loading.promise;
    const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
    return await Promise.all(pages.map(page => page.then(drawPage)));
  } finally {
    void loading.destroy();
  }
}
