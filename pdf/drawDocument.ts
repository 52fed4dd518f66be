import type { DocumentContent } from '../shared/records/document';
import { supportAsciiDecoding } from './asciiDecoding';
import type { Family } from './text/typesetter';
import type { DocumentSources, DrawnDocument } from './types';

const SPECIMEN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789.,-';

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

let preparation: Promise<void> | undefined;

/** Loads the libraries and reads the fonts ahead of the first document, pausing before each step. */
export function prepareDrawing(
  readFont: DocumentSources['readFont'],
  pause: () => Promise<unknown>,
): Promise<void> {
  const prepareType = (family: Family) => async (): Promise<unknown> => {
    const { withTypesetter } = await import('./text/typesetter');
    return withTypesetter(readFont, typesetter => typesetter.set(SPECIMEN, family));
  };
  const steps = [
    () => import('./text/typesetter'),
    () => import('./renderDocument'),
    ...(['serif', 'strong', 'plain'] as const).map(prepareType),
  ];
  async function takeSteps(): Promise<void> {
    supportAsciiDecoding();
    for (const step of steps) {
      await pause();
      await step();
    }
  }
  // Drawing repeats whatever failed here, and reports it to a baker who is by then waiting.
  return (preparation ??= takeSteps().catch(() => undefined));
}
