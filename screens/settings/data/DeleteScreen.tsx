import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Checkbox } from '../../../components/fields/Checkbox';
import { IconTile } from '../../../components/graphics/IconTile';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { Headline } from '../../../components/text/Headline';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { describeFailure } from '../../../services/describeFailure';
import { selectSubscription } from '../../../store/selectors/account';
import { selectIsOnline } from '../../../store/selectors/phone';
import { BakeryContents } from './BakeryContents';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteScreen({ navigation }: ScreenProps<'DeleteData'>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isSubscribed = useAppSelector(selectSubscription) === 'active';
  const { askAndDelete, isDeleting, error } = useDeleteAccount();
  const [understands, setUnderstands] = useState(false);

  return (
    <InnerScreen
      title="Delete my data"
      footer={
        <>
          {isOnline && error && <Notice tone="danger" title={describeFailure(error)} />}
          {isOnline ? (
            <Checkbox
              label="I understand this can’t be undone"
              value={understands}
              onChange={setUnderstands}
              className="-mt-1.5"
            />
          ) : (
            <Notice
              tone="neutral"
              icon={CloudOff}
              title="You’re offline. Connect to delete your data."
            />
          )}
          <Button
            variant="danger"
            label="Delete everything"
            busy={isDeleting}
            disabled={!isOnline || !understands}
            onPress={askAndDelete}
          />
        </>
      }
    >
      <Headline
        picture={<IconTile icon={Trash2} tone="danger" size="large" />}
        title="This is for good"
        message="Your account goes from our server and this phone. Your other devices clear themselves when they next connect."
      />
      <Notice
        tone="brand"
        icon={Download}
        title="Export a copy first"
        message="You may need your records for tax."
        onPress={() => navigation.navigate('ExportData')}
      />
      <BakeryContents caption="What is deleted" />
      {isSubscribed && (
        <Notice
          tone="warning"
          title="This doesn’t cancel your subscription"
          message="Cancel it in your app store account, so that you aren’t charged again."
        />
      )}
    </InnerScreen>
  );
}
