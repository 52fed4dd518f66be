import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormDate, FormTime } from '../../../components/fields/formFields';
import { Sheet } from '../../../components/overlays/Sheet';
import { dueForm, NO_DUE_DATE } from '../../../shared/forms/orderForm';
import type { Instant } from '../../../shared/records/fields';
import { useDayNote } from '../useDayNote';

interface DueDateSheetProps {
  onConfirm: (dueAt: Instant) => boolean;
  onClose: () => void;
}

/** The one thing that an order needs before it can be confirmed. */
export function DueDateSheet({ onConfirm, onClose }: DueDateSheetProps): ReactElement {
  const noteFor = useDayNote();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dueForm),
    defaultValues: NO_DUE_DATE,
  });
  const confirm = handleSubmit(({ dueAt }) => onConfirm(dueAt) && onClose());
  return (
    <Sheet
      title="When is it due?"
      subtitle="Your reminders and shopping list go by this date."
      onClose={onClose}
      footer={<Button label="Confirm order" onPress={confirm} />}
    >
      <FieldRow>
        <FormDate control={control} name="dueOn" label="Due date" noteFor={noteFor} />
        <FormTime control={control} name="dueTime" label="Time" />
      </FieldRow>
    </Sheet>
  );
}
