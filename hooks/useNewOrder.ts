import type { RootParams } from '../navigation/params';
import { useOpenEditor } from './useOpenEditor';

/** Opens the editor on a new order, or after the trial the upgrade prompt. */
export function useNewOrder(): (start?: RootParams['OrderEditor']) => void {
  const openEditor = useOpenEditor();
  return start => openEditor('OrderEditor', start);
}
