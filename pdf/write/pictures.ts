import type { PDFDocument } from '@cantoo/pdf-lib';
import type { DocumentImage } from '../../shared/documents/content';
import type { Picture } from '../layout/marks';
import type { DocumentSources } from '../types';
import { isJpeg, jpegOrientation, liesOnItsSide, UPRIGHT } from './jpeg';
import { embedPng } from './png';

export type Pictures = Partial<Record<DocumentImage, Picture>>;

async function embed(pdf: PDFDocument, bytes: Uint8Array): Promise<Picture> {
  const orientation = isJpeg(bytes) ? jpegOrientation(bytes) : UPRIGHT;
  const { ref, width, height } = await (isJpeg(bytes) ? pdf.embedJpg(bytes) : embedPng(pdf, bytes));
  return liesOnItsSide(orientation)
    ? { ref, orientation, width: height, height: width }
    : { ref, orientation, width, height };
}

/** A picture that is absent or damaged is reported, and the document goes ahead without it. */
export async function embedPictures(
  pdf: PDFDocument,
  readImage: DocumentSources['readImage'],
  urls: Record<DocumentImage, string | null>,
): Promise<{ pictures: Pictures; missingImages: DocumentImage[] }> {
  const pictures: Pictures = {};
  const missingImages: DocumentImage[] = [];
  // One at a time, so that their order in the file never depends on which was read faster.
  for (const role of ['logo', 'photo'] as const) {
    const url = urls[role];
    if (!url) continue;
    const picture = await readImage(url)
      .then(bytes => bytes && embed(pdf, bytes))
      .catch(() => null);
    if (picture?.width && picture.height) pictures[role] = picture;
    else missingImages.push(role);
  }
  return { pictures, missingImages };
}
