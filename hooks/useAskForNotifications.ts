import { askForPermission } from '../store/notices/permission';
import { useAppDispatch } from './useStore';

/** Call it when there is first something to be reminded of. It asks only once. */
export function useAskForNotifications(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(askForPermission());
}
