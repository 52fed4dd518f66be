import type { ReactElement } from 'react';
import { Section } from '../../../components/layout/Section';
import { FewRows } from '../../../components/lists/FewRows';
import { useAppSelector } from '../../../hooks/useStore';
import { recordKey } from '../../../shared/sync/changes';
import { RefusedPhotoRow } from './RefusedPhotoRow';
import { RejectedRecordRow } from './RejectedRecordRow';
import { useSendAgain } from './useSendAgain';

export function RefusedChanges(): ReactElement | null {
  const sendAgain = useSendAgain();
  const rejections = useAppSelector(({ sync }) => sync.bookmark.rejections);
  const uploads = useAppSelector(({ sync }) => sync.uploads);
  const refused = [...rejections, ...uploads.filter(({ refusal }) => refusal)];
  if (refused.length === 0) return null;

  return (
    <Section
      title="Needs a look"
      action={
        refused.length > 1
          ? { label: 'Try all again', onPress: () => sendAgain(refused) }
          : undefined
      }
    >
      <FewRows
        items={refused}
        renderItem={item =>
          'mediaId' in item ? (
            <RefusedPhotoRow key={item.mediaId} upload={item} />
          ) : (
            <RejectedRecordRow key={recordKey(item.table, item.id)} rejection={item} />
          )
        }
      />
    </Section>
  );
}
