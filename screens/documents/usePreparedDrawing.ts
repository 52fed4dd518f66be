import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { prepareDrawing } from '../../pdf/drawDocument';

/** Long enough for a screen to finish arriving, or for a tap to be answered between two steps. */
const PAUSE_MS = 300;

const whenIdle = (): Promise<unknown> =>
  new Promise(resolve => setTimeout(() => requestIdleCallback(resolve), PAUSE_MS));

/** For a screen on the way to a PDF, so that the first one opens as quickly as the rest. */
export function usePreparedDrawing(): void {
  const { files } = useServices();
  useEffect(() => void prepareDrawing(font => files.readFont(font), whenIdle), [files]);
}
