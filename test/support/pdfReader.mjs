import { parentPort, workerData } from 'node:worker_threads';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const covers = ([left, bottom, right, top], { x, y, width }) =>
  x >= left && x + width <= right && y >= bottom && y <= top;

async function readPage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent({ disableNormalization: true });
  const runs = items
    .filter(item => item.str.trim())
    .map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width }));
  const links = (await page.getAnnotations())
    .filter(annotation => annotation.subtype === 'Link')
    .map(({ unsafeUrl, rect }) => ({
      url: unsafeUrl,
      label: runs
        .filter(run => covers(rect, run))
        .map(run => run.text)
        .join(' '),
    }));
  const text = items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
  return { width, height, text, runs, links };
}

async function read(data) {
  const pdf = await getDocument({ data, stopAtErrors: true }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await readPage(await pdf.getPage(number)));
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  return {
    title: info.Title,
    pages,
    text: pages.map(page => page.text).join('\n'),
    links: pages.flatMap(page => page.links),
  };
}

const results = [];
for (const data of workerData) results.push(await read(data));
parentPort.postMessage(JSON.stringify(results));
