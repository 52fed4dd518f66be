import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { FormDate, FormSegmented, FormText } from '../../../components/fields/formFields';
import { Sheet } from '../../../components/overlays/Sheet';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import { timeEntryForm, timeEntryValues } from '../../../shared/forms/timeEntryForm';
import { SESSION_TYPES, type TimeSession } from '../../../shared/records/time';
import { readDuration } from '../../../shared/time/readDuration';
import { needsConfirming, SESSION_NAMES } from '../../../shared/time/sessions';
import { formatMinutes } from '../../../shared/time/wording';
import type { Task } from '../../../shared/time/work';
import { deleteTimeEntry, saveTimeEntry } from '../../../store/actions/timer';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { FormOrder } from './OrderField';

const TYPES = SESSION_TYPES.map(value => ({ value, label: SESSION_NAMES[value].verb }));

/** A finished session to correct, or what a new entry starts with. */
export type EntryToEdit = TimeSession | Task;

interface TimeEntrySheetProps {
  entry: EntryToEdit;
  onClose: () => void;
}

export function TimeEntrySheet({ entry, onClose }: TimeEntrySheetProps): ReactElement {
  const session = 'id' in entry ? entry : undefined;
  const { ids } = useServices();
  const act = useAct();
  const confirm = useConfirm();
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  // Chosen once, so that a double tap on Save adds one entry.
  const [id] = useState(() => session?.id ?? ids.random());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(timeEntryForm(locale, today)),
    defaultValues: session ? timeEntryValues(session) : { ...entry, day: today, minutes: '' },
  });
  const reading = readDuration(useWatch({ control, name: 'minutes' }), locale);

  const save = handleSubmit(async values => {
    const { minutes } = values;
    const wasConfirmed = session?.confirmed === true && session.minutes === minutes;
    const mustAsk = needsConfirming({ minutes, confirmed: wasConfirmed });
    const question = {
      title: `Did you work ${formatMinutes(minutes)}?`,
      message: 'That is over 16 hours in one session.',
      confirmLabel: 'Yes, save it all',
      cancelLabel: 'Correct the time',
    };
    if (mustAsk && !(await confirm(question))) return;
    const action = saveTimeEntry(id, values, mustAsk || wasConfirmed);
    if (act(action, { done: 'Time saved', undo: true })) onClose();
  });
  function remove(): void {
    if (act(deleteTimeEntry(id), { done: 'Time deleted', undo: true })) onClose();
  }

  return (
    <Sheet
      title={session ? 'Edit time' : 'Add time'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {session && <Button label="Delete" variant="dangerOutline" onPress={remove} />}
          <Button label="Save time" onPress={save} />
        </ButtonRow>
      }
    >
      <FormText
        control={control}
        name="minutes"
        label="Time spent"
        variant="figure"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        hint={
          'minutes' in reading
            ? `Read as ${formatMinutes(reading.minutes)}`
            : 'Such as 1:30, 1.5 h or 90 min'
        }
      />
      <FormSegmented control={control} name="type" label="Type of work" options={TYPES} />
      <FormOrder control={control} name="orderId" label="Order" />
      <FormDate control={control} name="day" label="Day" />
    </Sheet>
  );
}
