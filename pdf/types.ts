import type { FontFile } from '../services/files';
import type { DocumentImage } from '../shared/documents/content';

export interface DocumentSources {
  readFont: (font: FontFile) => Promise<Uint8Array>;
  /** The bytes behind a `/media/…` address. Null or a rejection leaves the picture out. */
  readImage: (url: string) => Promise<Uint8Array | null>;
}

export interface DrawnDocument {
  bytes: Uint8Array;
  /** Each character that no font has, once. Emoji are left out; others print as �. */
  undrawable: string[];
  /** Pictures that could not be read. The monogram stands in for a missing logo. */
  missingImages: DocumentImage[];
}
