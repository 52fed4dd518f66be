import { useAppDispatch } from '../../hooks/useStore';
import { askForPermission } from '../../store/notices/permission';

/** Call it when there is first something to be reminded of. It asks only once. */
export function useAskForNotifications(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(askForPermission());
}
