import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { PhotoPick, PhotoPicker } from '../services/photos';
import { keepPhoto } from '../store/media';
import { useExplainRefusal } from './useAct';
import { useOneAtATime } from './useOneAtATime';
import { useAppDispatch } from './useStore';

type OpenPicker = (picker: PhotoPicker) => Promise<PhotoPick>;

interface PhotoAccess {
  /** Checked again whenever the baker comes back from the phone's settings. */
  isDenied: boolean;
  isPicking: boolean;
  /** Keeps what is picked and resolves with the addresses, having explained any failure. */
  pickAndKeep: (open: OpenPicker) => Promise<string[]>;
}

export function usePhotoAccess(): PhotoAccess {
  const { photos: picker, device } = useServices();
  const dispatch = useAppDispatch();
  const explain = useExplainRefusal();
  const toast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const { run, running } = useOneAtATime<'pick'>();

  useEffect(() => {
    const check = (): void => void picker.isDenied().then(setIsDenied, () => setIsDenied(false));
    check();
    return device.onForeground(check);
  }, [device, picker]);

  async function pickAndKeep(open: OpenPicker): Promise<string[]> {
    const pick = await run('pick', () => open(picker).catch(() => null));
    if (pick === null) toast('Couldn’t open that photo. Try another one.', { tone: 'error' });
    if (!pick) return [];
    setIsDenied(pick.outcome === 'denied');

    const urls: string[] = [];
    for (const bytes of pick.outcome === 'picked' ? pick.photos : []) {
      const kept = await dispatch(keepPhoto(bytes));
      if (kept.ok) urls.push(kept.url);
      else explain(kept);
    }
    return urls;
  }

  return { isDenied, isPicking: running !== null, pickAndKeep };
}
