import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Tappable } from '../components/buttons/Tappable';
import { Chip, type ChipProps } from '../components/surfaces/Chip';
import { useAppSelector } from '../hooks/useStore';
import { selectIsReadOnly } from '../store/selectors/account';
import { selectRefusedCount, selectWaitingCount } from '../store/selectors/sync';
import type { RootState } from '../store/state';

const changes = (count: number): string => pluralize('change', count, true);

/** Says nothing while changes are simply on their way. */
function selectIndication(state: RootState): ChipProps | null {
  const { problem, bookmark } = state.sync;
  const refused = selectRefusedCount(state);
  const waiting = selectWaitingCount(state);

  if (problem === 'diskFull')
    return { icon: CloudAlert, tone: 'danger', label: 'Phone storage is full' };
  if (refused > 0)
    return { icon: CloudAlert, tone: 'danger', label: `${changes(refused)} couldn’t sync` };
  if (!state.phone.isOnline) {
    return {
      icon: CloudOff,
      label: waiting > 0 ? `Offline · ${changes(waiting)} to sync` : 'Offline',
    };
  }
  if (bookmark.isRepairing) return { icon: CloudUpload, label: 'Syncing everything again' };
  const isHeldUp = problem !== null || selectIsReadOnly(state);
  return isHeldUp && waiting > 0
    ? { icon: CloudUpload, label: `${changes(waiting)} to sync` }
    : null;
}

export function SyncIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const indication = useAppSelector(selectIndication, shallowEqual);
  if (!indication) return null;

  return (
    <Tappable
      onPress={() => navigation.navigate('SyncStatus')}
      className="min-h-target justify-end pb-2"
    >
      <Chip {...indication} className="border border-field-border" />
    </Tappable>
  );
}
