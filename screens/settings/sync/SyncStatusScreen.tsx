import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { IconTile } from '../../../components/graphics/IconTile';
import { LevelBar } from '../../../components/graphics/LevelBar';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { StatTile } from '../../../components/surfaces/StatTile';
import { Headline } from '../../../components/text/Headline';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { ScreenProps } from '../../../navigation/params';
import { selectSyncStanding, selectUnsentCount } from '../../../store/selectors/sync';
import { selectLastSynced } from '../../../store/selectors/syncDetail';
import { BakeryContents } from '../data/BakeryContents';
import { RefusedChanges } from './RefusedChanges';
import { STANDINGS } from './standings';
import { WaitingChanges } from './WaitingChanges';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactElement {
  const syncNow = useSyncNow();
  const standing = useAppSelector(selectSyncStanding);
  const lastSynced = useAppSelector(selectLastSynced);
  const unsent = useAppSelector(selectUnsentCount);
  const isRepairing = useAppSelector(state => state.sync.bookmark.isRepairing);
  const progress = useAppSelector(state => state.sync.progress);
  const round = useMutation({ mutationFn: syncNow });
  const { icon, tone, ...words } = STANDINGS[standing];

  return (
    <InnerScreen
      title="Sync status"
      footer={
        standing === 'awaitsUpgrade' ? (
          <Button label="Upgrade" onPress={() => navigation.navigate('Upgrade')} />
        ) : (
          <Button
            icon={RefreshCw}
            label="Sync now"
            busy={round.isPending}
            disabled={standing === 'offline'}
            onPress={() => round.mutate()}
          />
        )
      }
    >
      <Headline picture={<IconTile icon={icon} tone={tone} size="large" />} {...words} />
      {isRepairing &&
        (standing === 'repairing' ? (
          <LevelBar fill="brand" level={progress} />
        ) : (
          <Notice {...STANDINGS.repairing} />
        ))}
      <View className="flex-row gap-2">
        <StatTile label="Last synced" value={lastSynced} />
        <StatTile
          label="Still to sync"
          value={unsent > 0 ? pluralize('change', unsent, true) : 'Nothing'}
        />
      </View>
      {standing === 'synced' && <BakeryContents caption="Safe in your account" />}
      <RefusedChanges />
      <WaitingChanges />
    </InnerScreen>
  );
}
