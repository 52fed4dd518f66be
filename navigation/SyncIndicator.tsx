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
import {
  selectRefusedCount,
  selectSyncStanding,
  selectWaitingCount,
} from '../store/selectors/sync';
import type { RootState } from '../store/state';

const changes = (count: number): string => pluralize('change', count, true);

/** Says nothing while changes are simply on their way. */
function selectIndication(state: RootState): ChipProps | null {
  const waiting = selectWaitingCount(state);
  const toSync = `${changes(waiting)} to sync`;

  switch (selectSyncStanding(state)) {
    case 'synced':
    case 'sending':
      return null;
    case 'diskFull':
      return { icon: CloudAlert, tone: 'danger', label: 'Phone storage is full' };
    case 'needsFixing':
      return {
        icon: CloudAlert,
        tone: 'danger',
        label: `${changes(selectRefusedCount(state))} couldn’t sync`,
      };
    case 'offline':
      return { icon: CloudOff, label: waiting > 0 ? `Offline · ${toSync}` : 'Offline' };
    default:
      if (state.sync.bookmark.isRepairing)
        return { icon: CloudUpload, label: 'Syncing everything again' };
      return waiting > 0 ? { icon: CloudUpload, label: toSync } : null;
  }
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
