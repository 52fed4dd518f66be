import { drawDocument } from '../../pdf/drawDocument';
import type { DrawnDocument } from '../../pdf/types';
import type { DocumentImage } from '../../shared/documents/content';
import type { DocumentContent } from '../../shared/records/document';
import { fetchPhoto, ownFileName, readPhoto } from '../media';
import type { Thunk } from '../state';

const PREVIEW_FILES = 4;
const DOWNLOAD_WAIT_MS = 3_000;

/** Uses the pictures that are on the phone, and never waits for the network. */
export const drawPdf =
  (content: DocumentContent): Thunk<Promise<DrawnDocument>> =>
  (dispatch, _getState, { services: { files } }) =>
    drawDocument(content, {
      readFont: font => files.readFont(font),
      readImage: url => dispatch(readPhoto(url)),
    });

const succeedsSoon = (download: Promise<unknown>): Promise<boolean> =>
  new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), DOWNLOAD_WAIT_MS);
    void download
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });

/** The document's pictures that are not on this phone, and do not download within a short wait. */
export const findAbsentImages =
  ({ business, order }: DocumentContent): Thunk<Promise<DocumentImage[]>> =>
  async dispatch => {
    const ifAbsent = async (image: DocumentImage, url: string | null): Promise<DocumentImage[]> =>
      url && !(await succeedsSoon(dispatch(fetchPhoto(url)))) ? [image] : [];
    const checks = [ifAbsent('logo', business.logoUrl), ifAbsent('photo', order.photoUrl)];
    return (await Promise.all(checks)).flat();
  };

/**
 * Gives an address for the PDF viewer, which reloads only when that changes. A few files take turns,
 * so that previews never pile up, however the app is closed.
 */
export const keepPreview =
  (bytes: Uint8Array, turn: number): Thunk<Promise<string>> =>
  async (dispatch, _getState, { services: { files } }) => {
    const name = dispatch(ownFileName(`preview-${turn % PREVIEW_FILES}.pdf`));
    await files.write(name, bytes);
    return files.uriOf(name);
  };
