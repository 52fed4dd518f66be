import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { useExplainRefusal } from '../../../hooks/useAct';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import { dropPhoto } from '../../../store/flows/unsent';
import { mediaUrlOf } from '../../../store/media';
import type { Upload } from '../../../store/persistence/storedShapes';
import { selectPhotoName } from '../../../store/selectors/syncDetail';
import { RefusedRow } from './RefusedRow';
import { useSendAgain } from './useSendAgain';

export function RefusedPhotoRow({ upload }: { upload: Upload }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const explain = useExplainRefusal();
  const whenWritable = useWhenWritable();
  const sendAgain = useSendAgain();
  const title = useAppSelector(state => selectPhotoName(state, mediaUrlOf(upload.mediaId)));

  async function drop(): Promise<void> {
    const agreed = await confirm({
      title: 'Remove this photo?',
      message: 'It goes from Crumbcoat only. Your photo library isn’t touched.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!agreed) return;
    const outcome = dispatch(dropPhoto(upload.mediaId));
    if (outcome.ok) toast('Photo removed');
    else explain(outcome);
  }

  return (
    <RefusedRow
      icon={ImageOff}
      title={title}
      subtitle={upload.refusal ?? undefined}
      actions={[
        { icon: RefreshCw, label: 'Try again', onPress: () => sendAgain([upload]) },
        {
          icon: Trash2,
          label: 'Remove photo',
          tone: 'danger',
          onPress: () => whenWritable(drop),
        },
      ]}
    />
  );
}
