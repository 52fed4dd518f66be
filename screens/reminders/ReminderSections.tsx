import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Section } from '../../components/layout/Section';
import { Rows } from '../../components/lists/Rows';
import { useAppSelector } from '../../hooks/useStore';
import { keyOfCue } from '../../shared/reminders/cues';
import type { PlannedReminder } from '../../shared/reminders/plan';
import { selectCustomerReminders, selectOrderReminders } from '../../store/selectors/reminders';
import { ReminderRow } from './ReminderRow';
import { useReminderSheet } from './useReminderSheet';

/** A café with a standing order has dozens. The Reminders screen lists the rest. */
const MOST_SHOWN = 8;

interface ReminderSectionProps {
  subjectId: string;
  reminders: readonly PlannedReminder[];
}

function ReminderSection({ subjectId, reminders }: ReminderSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const { edit, sheet } = useReminderSheet(subjectId);
  if (reminders.length === 0 && !sheet) return null;

  const seeAll = { label: 'All reminders', onPress: () => navigation.navigate('Reminders') };
  return (
    <Section title="Reminders" action={reminders.length > MOST_SHOWN ? seeAll : undefined}>
      <Rows>
        {reminders.slice(0, MOST_SHOWN).map(reminder => (
          <ReminderRow
            key={keyOfCue(reminder)}
            hostId={subjectId}
            reminder={reminder}
            onPress={edit}
          />
        ))}
      </Rows>
      {sheet}
    </Section>
  );
}

export function OrderReminders({ orderId }: { orderId: string }): ReactElement {
  const reminders = useAppSelector(state => selectOrderReminders(state, orderId));
  return <ReminderSection subjectId={orderId} reminders={reminders} />;
}

export function CustomerReminders({ customerId }: { customerId: string }): ReactElement {
  const reminders = useAppSelector(
    state => selectCustomerReminders(state, customerId),
    shallowEqual,
  );
  return <ReminderSection subjectId={customerId} reminders={reminders} />;
}
