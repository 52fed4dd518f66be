import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { fetchPhoto } from '../store/media';
import { useAppDispatch } from './useStore';

const RETRY_MS = 10_000;

/** Where an image can load a logo or photo from. `isMissing` while it cannot be downloaded. */
export function usePhotoUri(url: string | null): { uri: string | null; isMissing: boolean } {
  const dispatch = useAppDispatch();
  const { files, connectivity } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['photo', url],
    queryFn: url ? async () => files.uriOf(await dispatch(fetchPhoto(url))) : skipToken,
    networkMode: 'always',
    retry: false,
    // The phone that took it may not have uploaded it yet.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
  useEffect(
    () => (isError ? connectivity.onChange(online => online && void refetch()) : undefined),
    [connectivity, isError, refetch],
  );
  return { uri: data ?? null, isMissing: isError };
}
