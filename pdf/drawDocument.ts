import type { DocumentContent } from '../shared/records/document';
import { supportAsciiDecoding } from './asciiDecoding';
import type { DocumentSources, DrawnDocument } from './types';

/**
 * Draws a quote or an invoice. The same content and pictures always give the same bytes.
 * The PDF libraries are large, so they load with the first document and not with the app.
 */
export async function drawDocument(
  content: DocumentContent,
  sources: DocumentSources,
): Promise<DrawnDocument> {
  supportAsciiDecoding();
  const { renderDocument } = await import('./renderDocument');
  return renderDocument(content, sources);
}
