import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { TextButton } from '../../components/buttons/TextButton';
import { FieldRow } from '../../components/fields/FieldRow';
import { FormDate, FormText, FormTime } from '../../components/fields/formFields';
import { Sheet } from '../../components/overlays/Sheet';
import { useAct } from '../../hooks/useAct';
import { useOpenSubject } from '../../hooks/useOpenSubject';
import { useAppSelector } from '../../hooks/useStore';
import { reminderForm, reminderValues } from '../../shared/forms/reminderForm';
import { isGreeting, subjectOf } from '../../shared/reminders/cues';
import { usualTime, type PlannedReminder } from '../../shared/reminders/plan';
import { formatMoment } from '../../shared/time/wording';
import { editReminder } from '../../store/actions/reminders';
import { selectLocale, selectMinute, selectToday } from '../../store/selectors/phone';
import { selectReminderWords } from '../../store/selectors/reminders';

interface ReminderSheetProps {
  reminder: PlannedReminder;
  /** Offers a way to its order or customer, for a screen that is not already theirs. */
  linksToSubject: boolean;
  onClose: () => void;
}

export function ReminderSheet({
  reminder,
  linksToSubject,
  onClose,
}: ReminderSheetProps): ReactElement {
  const act = useAct();
  const openSubject = useOpenSubject();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const now = useAppSelector(selectMinute);
  const words = useAppSelector(state => selectReminderWords(state, reminder));
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(reminderForm(reminder, now)),
    defaultValues: reminderValues(reminder),
  });
  const [day, time] = useWatch({ control, name: ['day', 'time'] });
  const isYearly = isGreeting(reminder.kind);
  const usualAt = usualTime(reminder, today);
  const usual = reminderValues({ ...reminder, fireAt: usualAt });

  function restoreUsual(): void {
    setValue('day', usual.day, { shouldDirty: true });
    setValue('time', usual.time, { shouldDirty: true, shouldValidate: true });
  }
  const save = handleSubmit(choices => {
    const done = reminder.enabled ? 'Reminder saved' : 'Reminder saved. It is still off.';
    if (act(editReminder(reminder, choices), { done, undo: true })) onClose();
  });

  return (
    <Sheet
      title={words ? `${words.task} reminder` : 'Reminder'}
      subtitle={words && `${words.subject}\n${words.detail}`}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {linksToSubject && (
            <Button
              label={isYearly ? 'Open customer' : 'Open order'}
              variant="outline"
              onPress={() => {
                if (!formState.isDirty) onClose();
                openSubject(subjectOf(reminder));
              }}
            />
          )}
          <Button label="Save reminder" onPress={save} />
        </ButtonRow>
      }
    >
      <FieldRow>
        <FormDate
          control={control}
          name="day"
          label="Day"
          hint={isYearly ? 'Repeats every year' : 'Until the due date moves'}
          onChange={() => clearErrors('time')}
        />
        <FormTime control={control} name="time" label="Time" />
      </FieldRow>
      {(day !== usual.day || time !== usual.time) && usualAt > now && (
        <TextButton
          icon={RotateCcw}
          label={`Back to ${formatMoment(usualAt, { locale, today })}`}
          onPress={restoreUsual}
          className="-my-2 self-start"
        />
      )}
      <FormText
        optional
        control={control}
        name="message"
        label="Note to self"
        hint="Shown in the notification"
        lines={2}
      />
    </Sheet>
  );
}
