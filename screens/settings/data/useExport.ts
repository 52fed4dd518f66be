import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useOneAtATime } from '../../../hooks/useOneAtATime';
import { useAppDispatch } from '../../../hooks/useStore';
import { makeExport, type ExportKind } from '../../../store/flows/exportData';

const NOT_SHARED = 'Couldn’t share that file. Check that this phone has some space, and try again.';
/** Making a large file holds up the screen, so it first gets a moment to show that it is busy. */
const TIME_TO_SHOW_BUSY_MS = 50;

interface Exporter {
  making: ExportKind | null;
  share: (kind: ExportKind) => Promise<void>;
}

export function useExport(): Exporter {
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { run, running } = useOneAtATime<ExportKind>();

  async function makeAndShare(kind: ExportKind): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, TIME_TO_SHOW_BUSY_MS));
    await sharing.shareFile(dispatch(makeExport(kind)), { app: 'any' });
  }

  return {
    making: running,
    share: kind =>
      run(kind, () => makeAndShare(kind)).catch(() => toast(NOT_SHARED, { tone: 'error' })),
  };
}
