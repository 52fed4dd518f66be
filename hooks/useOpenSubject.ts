import { useNavigation } from '@react-navigation/native';
import type { RootParams, ScreenProps } from '../navigation/params';

/** Opens an order or customer on top of whatever is showing, so that no unsaved form is lost. */
export function useOpenSubject(): (subject: RootParams['Order' | 'Customer']) => void {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  return subject => {
    if ('orderId' in subject) navigation.push('Order', subject);
    else navigation.push('Customer', subject);
  };
}
