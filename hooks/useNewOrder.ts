import { useNavigation } from '@react-navigation/native';
import type { RootParams } from '../navigation/params';
import { useWhenWritable } from './useAct';

/** Opens the editor on a new order, or after the trial the upgrade prompt. */
export function useNewOrder(): (start?: RootParams['OrderEditor']) => void {
  const navigation = useNavigation();
  const whenWritable = useWhenWritable();
  return start => whenWritable(() => navigation.navigate('OrderEditor', start));
}
