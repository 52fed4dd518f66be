import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { InnerScreen } from '../layout/InnerScreen';
import { EmptyState } from './EmptyState';

/** In place of a record that something names, but that has not reached this phone. */
export function NotSyncedScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <InnerScreen title={title}>
      <EmptyState
        icon={CloudOff}
        title="Not on this phone yet"
        hint={`This ${title.toLowerCase()} will appear after the next sync.`}
        secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </InnerScreen>
  );
}
