import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { PhotoPick, PhotoPicker } from '../services/photos';
import { keepPhoto } from '../store/media';
import { useExplainRefusal } from './useAct';
import { useAppDispatch } from './useStore';

interface PhotoAccess {
  /** Checked again whenever the baker comes back from the phone's settings. */
  isDenied: boolean;
  isPicking: boolean;
  /** Keeps what is picked and resolves with the addresses, having explained any failure. */
  pickAndKeep: (open: (picker: PhotoPicker) => Promise<PhotoPick>) => Promise<string[]>;
}

export function usePhotoAccess(): PhotoAccess {
  const { photos: picker, device } = useServices();
  const dispatch = useAppDispatch();
  const explain = useExplainRefusal();
  const toast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    const check = (): void => void picker.isDenied().then(setIsDenied);
    check();
    return device.onForeground(check);
  }, [device, picker]);

  const pickAndKeep = useCallback<PhotoAccess['pickAndKeep']>(
    async open => {
      setIsPicking(true);
      const pick = await open(picker).catch(() => null);
      setIsPicking(false);
      if (!pick) toast('Couldn’t open that photo. Try another one.', { tone: 'error' });
      setIsDenied(pick?.outcome === 'denied');

      const urls: string[] = [];
      for (const bytes of pick?.outcome === 'picked' ? pick.photos : []) {
        const kept = await dispatch(keepPhoto(bytes));
        if (kept.ok) urls.push(kept.url);
        else explain(kept);
      }
      return urls;
    },
    [dispatch, explain, picker, toast],
  );

  return { isDenied, isPicking, pickAndKeep };
}
