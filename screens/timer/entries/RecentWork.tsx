import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/layout/Section';
import { GroupCaption } from '../../../components/lists/GroupCaption';
import { Rows } from '../../../components/lists/Rows';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { trackedMinutes } from '../../../shared/time/sessions';
import { formatMinutes, formatNearDay } from '../../../shared/time/wording';
import { selectToday } from '../../../store/selectors/phone';
import { selectLikelyTask, selectRecentWork } from '../../../store/selectors/timer';
import { SessionRow } from './SessionRow';
import type { EntryToEdit } from './TimeEntrySheet';
import { WeekCard } from './WeekCard';

export function RecentWork({ onEdit }: { onEdit: (entry: EntryToEdit) => void }): ReactElement {
  const today = useAppSelector(selectToday);
  const days = useAppSelector(selectRecentWork);
  const likely = useAppSelector(selectLikelyTask);
  const worked = days.filter(({ sessions }) => sessions.length > 0);

  return (
    <Section
      title={`Last ${days.length} days`}
      action={likely && { label: 'Add time', onPress: () => onEdit(likely) }}
      className="gap-2"
    >
      {worked.length > 0 ? (
        <WeekCard days={days} />
      ) : (
        <Text variant="note">The time that you track or add will be listed here.</Text>
      )}
      {worked.map(({ day, sessions }) => (
        <View key={day}>
          <GroupCaption
            title={formatNearDay(day, today)}
            aside={formatMinutes(trackedMinutes(sessions))}
          />
          <Rows>
            {sessions.map(session => (
              <SessionRow key={session.id} session={session} onPress={onEdit} />
            ))}
          </Rows>
        </View>
      ))}
    </Section>
  );
}
