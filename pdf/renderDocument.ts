import { PDFDocument } from '@cantoo/pdf-lib';
import { documentTitle } from '../shared/documents/names';
import type { DocumentContent } from '../shared/records/document';
import { designFor } from './designs/designFor';
import { layOutPages } from './layout/pages';
import { withTypesetter } from './text/typesetter';
import { embedPictures } from './write/pictures';
import { writePages } from './write/writePages';
import type { DocumentSources, DrawnDocument } from './types';

export async function renderDocument(
  content: DocumentContent,
  { readFont, readImage }: DocumentSources,
): Promise<DrawnDocument> {
  // The library's own metadata holds the time of drawing, which would make every copy differ.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(documentTitle(content), { showInWindowTitleBar: true });
  pdf.setAuthor(content.business.name);
  pdf.setCreator('Crumbcoat');
  pdf.setLanguage('en');

  const { pictures, missingImages } = await embedPictures(pdf, readImage, {
    logo: content.business.logoUrl,
    photo: content.order.photoUrl,
  });
  const design = designFor(content, pictures);
  const { result: pages, undrawable } = await withTypesetter(readFont, typesetter =>
    layOutPages(design, typesetter),
  );
  writePages(pdf, design.paper, pages);

  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  return { bytes, undrawable, missingImages };
}
