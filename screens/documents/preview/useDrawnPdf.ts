import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { usePhotoUri } from '../../../hooks/usePhotoUri';
import { useAppDispatch } from '../../../hooks/useStore';
import type { DrawnDocument } from '../../../pdf/types';
import type { DocumentImage } from '../../../shared/documents/content';
import type { DocumentContent } from '../../../shared/records/document';
import { drawPdf, keepPreview } from '../../../store/flows/pdfs';

interface Drawing extends Omit<DrawnDocument, 'bytes'> {
  /** The last drawing stays in view while the next is made. */
  uri: string | null;
  hasFailed: boolean;
}

export interface DrawnPdf extends Drawing {
  fail: () => void;
  retry: () => void;
}

const NOT_YET: Drawing = { uri: null, hasFailed: false, undrawable: [], missingImages: [] };
const FAILED: Drawing = { ...NOT_YET, hasFailed: true };

/** Draws again when what is printed changes, and when a picture that was missing has downloaded. */
export function useDrawnPdf(latest: DocumentContent): DrawnPdf {
  const dispatch = useAppDispatch();
  // Another preview, opened over this one, may have reused its file.
  const isFocused = useIsFocused();
  const [content, setContent] = useState(latest);
  if (!isEqual(content, latest)) setContent(latest);

  const turn = useRef(0);
  const [drawing, setDrawing] = useState(NOT_YET);
  const [attempt, setAttempt] = useState(0);
  const [awaited, setAwaited] = useState<DocumentImage[]>([]);
  const logo = usePhotoUri(awaited.includes('logo') ? content.business.logoUrl : null);
  const photo = usePhotoUri(awaited.includes('photo') ? content.order.photoUrl : null);

  useEffect(() => {
    let isWanted = isFocused;
    const show = (result: Drawing): void => {
      if (isWanted) setDrawing(result);
    };
    async function draw(): Promise<void> {
      const { bytes, ...findings } = await dispatch(drawPdf(content));
      if (!isWanted) return;
      const uri = await dispatch(keepPreview(bytes, turn.current++));
      show({ ...findings, uri, hasFailed: false });
      setAwaited(before => [...new Set([...before, ...findings.missingImages])]);
    }
    if (isWanted) draw().catch(() => show(FAILED));
    return () => {
      isWanted = false;
    };
  }, [attempt, content, dispatch, isFocused, logo.uri, photo.uri]);

  return {
    ...drawing,
    fail: () => setDrawing(FAILED),
    retry() {
      setDrawing(NOT_YET);
      setAttempt(attempt + 1);
    },
  };
}
