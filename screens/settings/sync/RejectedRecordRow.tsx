import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks/useStore';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import type { Rejection } from '../../../shared/contract';
import { explainRejection, type Subject } from '../../../shared/sync/subjects';
import { selectRejectedSubject } from '../../../store/selectors/syncDetail';
import { RefusedRow } from './RefusedRow';
import { SUBJECT_ICONS } from './subjectIcons';
import { useSendAgain } from './useSendAgain';

export function RejectedRecordRow({ rejection }: { rejection: Rejection }): ReactElement {
  const navigation = useNavigation();
  const whenWritable = useWhenWritable();
  const sendAgain = useSendAgain();
  const subject = useAppSelector(state => selectRejectedSubject(state, rejection), shallowEqual);

  function edit({ table, id }: Subject): void {
    switch (table) {
      case 'businesses':
        return navigation.navigate('Settings');
      case 'customers':
        return navigation.navigate('CustomerEditor', { customerId: id });
      case 'recipes':
        return navigation.navigate('RecipeEditor', { recipeId: id });
      // Payments, time, documents and stock changes are edited from their order's or item's screen.
      case 'orders':
        return navigation.navigate(table === rejection.table ? 'OrderEditor' : 'Order', {
          orderId: id,
        });
      default:
        return navigation.navigate(table === rejection.table ? 'PantryItemEditor' : 'PantryItem', {
          itemId: id,
          itemKind: table === 'supplies' ? 'supply' : 'ingredient',
        });
    }
  }

  return (
    <RefusedRow
      icon={subject ? SUBJECT_ICONS[subject.table] : CloudAlert}
      title={subject?.name ?? 'A change'}
      subtitle={explainRejection(rejection)}
      actions={[
        subject?.isLive === true && {
          icon: Pencil,
          label: 'Open and fix',
          hint: 'Saving a change sends it again',
          onPress: () => whenWritable(() => edit(subject)),
        },
        {
          icon: RefreshCw,
          label: 'Try again',
          hint: 'Send it just as it is',
          onPress: () => sendAgain([rejection]),
        },
      ]}
    />
  );
}
