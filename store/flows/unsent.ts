import type { Rejection } from '../../shared/contract';
import { RECORD_NAMES } from '../../shared/sync/subjects';
import { forgetPhoto } from '../actions/photos';
import { changeUploads, mediaUrlOf } from '../media';
import { enqueue } from '../persistence/enqueue';
import type { Upload } from '../persistence/storedShapes';
import { selectRejectedChange, selectSubject, type NamedSubject } from '../selectors/syncDetail';
import type { Thunk } from '../state';
import { attemptWrite, type Refusal } from '../writing/defineAction';

export type Refused = Rejection | Upload;

type Outcome = { ok: true } | Refusal;

interface Waiting {
  subject: NamedSubject;
  /** What changed in it, such as "Order" and "Payment". */
  parts: string[];
}

/** The queue as the baker thinks of it: one line for each order, customer or item, newest first. */
export const listWaiting =
  (): Thunk<Waiting[]> =>
  (_dispatch, getState, { copy }) => {
    const waiting = new Map<string, Waiting>();
    for (const change of copy?.queue ?? []) {
      const subject = selectSubject(getState(), change);
      if (!subject) continue;
      const parts = new Set(waiting.get(subject.id)?.parts).add(RECORD_NAMES[change.table]);
      waiting.set(subject.id, { subject, parts: [...parts] });
    }
    return [...waiting.values()].reverse();
  };

/** Records keep their stamps, so that a later edit made on another phone still wins. */
export const sendAgain = (refused: readonly Refused[]): Thunk<Outcome> =>
  attemptWrite<Outcome>((dispatch, getState) => {
    const changes = refused.flatMap(item =>
      'table' in item ? (selectRejectedChange(getState(), item) ?? []) : [],
    );
    const photos = refused.flatMap(item => ('mediaId' in item ? item.mediaId : []));
    const requeued = (upload: Upload): Upload =>
      photos.includes(upload.mediaId) ? { ...upload, refusal: null } : upload;
    dispatch(enqueue(changes));
    dispatch(changeUploads(uploads => uploads.map(requeued)));
    return { ok: true };
  });

/** Gives up on a photo that the server will not take. Its file stays, for PDFs sent with it. */
export const dropPhoto = (mediaId: string): Thunk<Outcome> =>
  attemptWrite<Outcome>(dispatch => {
    const forgotten = dispatch(forgetPhoto(mediaUrlOf(mediaId)));
    if (!forgotten.ok) return forgotten;
    dispatch(changeUploads(uploads => uploads.filter(upload => upload.mediaId !== mediaId)));
    return { ok: true };
  });
