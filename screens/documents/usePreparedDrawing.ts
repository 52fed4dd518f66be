import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useAppSelector } from '../../hooks/useStore';
import { whenIdle } from '../../hooks/whenIdle';
import { prepareDrawing } from '../../pdf/drawDocument';
import { selectBusiness } from '../../store/selectors/account';

/** Readies the logo, libraries and fonts on the way to a PDF, so that the first opens quickly too. */
export function usePreparedDrawing(): void {
  const { files } = useServices();
  usePhotoUri(useAppSelector(state => selectBusiness(state).logoUrl));
  useEffect(() => void prepareDrawing(font => files.readFont(font), whenIdle), [files]);
}
