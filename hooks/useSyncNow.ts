import { syncNow } from '../store/sync/syncNow';
import { useAppDispatch } from './useStore';

/** For pull to refresh. It resolves when the round is over. */
export function useSyncNow(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => dispatch(syncNow());
}
