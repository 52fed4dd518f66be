import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { Section } from '../../../components/layout/Section';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { listWaiting } from '../../../store/flows/unsent';
import { SUBJECT_ICONS } from './subjectIcons';

const MOST_SHOWN = 20;

export function WaitingChanges(): ReactElement | null {
  const dispatch = useAppDispatch();
  const records = useAppSelector(({ sync }) => sync.unsent);
  const photos = useAppSelector(
    ({ sync }) => sync.uploads.filter(({ refusal }) => !refusal).length,
  );
  // The queue is kept outside the state, which holds only its length.
  const { data: waiting = [] } = useQuery({
    queryKey: ['waiting', records],
    queryFn: () => dispatch(listWaiting()),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (records + photos === 0) return null;

  return (
    <Section title="Waiting to sync">
      <Rows>
        {photos > 0 && (
          <MenuRow
            icon={Images}
            tone="neutral"
            title={pluralize('photo', photos, true)}
            chevron={false}
          />
        )}
        {waiting.slice(0, MOST_SHOWN).map(({ subject, parts }) => (
          <MenuRow
            key={subject.id}
            icon={SUBJECT_ICONS[subject.table]}
            tone="neutral"
            title={subject.name}
            subtitle={parts.join(' · ')}
            chevron={false}
          />
        ))}
      </Rows>
      {waiting.length > MOST_SHOWN && (
        <Text variant="secondary" className="text-center">
          and {waiting.length - MOST_SHOWN} more
        </Text>
      )}
    </Section>
  );
}
