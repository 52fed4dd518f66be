import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useAppSelector } from '../../hooks/useStore';
import { prepareDrawing } from '../../pdf/drawDocument';
import { selectBusiness } from '../../store/selectors/account';

/** Long enough for a screen to finish arriving, or for a tap to be answered between two steps. */
const PAUSE_MS = 300;

const whenIdle = (): Promise<unknown> =>
  new Promise(resolve => setTimeout(() => requestIdleCallback(resolve), PAUSE_MS));

/** Readies the logo, libraries and fonts on the way to a PDF, so that the first opens quickly too. */
export function usePreparedDrawing(): void {
  const { files } = useServices();
  usePhotoUri(useAppSelector(state => selectBusiness(state).logoUrl));
  useEffect(() => void prepareDrawing(font => files.readFont(font), whenIdle), [files]);
}
