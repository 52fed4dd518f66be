import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormAmount, FormDate, FormText } from '../../../components/fields/formFields';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import type { DocumentView } from '../../../shared/documents/view';
import { choiceValues, draftChoicesForm } from '../../../shared/forms/documentForms';
import { editedFields } from '../../../shared/forms/editedFields';
import { changeDraft } from '../../../store/actions/documents';
import { selectBusiness } from '../../../store/selectors/account';
import { PhotoChoice } from './PhotoChoice';

interface DraftChoicesSheetProps {
  view: DocumentView;
  onClose: () => void;
}

export function DraftChoicesSheet({ view, onClose }: DraftChoicesSheetProps): ReactElement {
  const { id, kind } = view.document;
  const act = useAct();
  const business = useAppSelector(selectBusiness);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(draftChoicesForm(view.content.locale)),
    defaultValues: choiceValues(view, business),
  });
  const { field: photo } = useController({ control, name: 'photoUrl' });

  const save = handleSubmit(choices => {
    // Whatever was left alone goes on following the order and the business's settings.
    const edits = editedFields(choices, dirtyFields);
    if (act(changeDraft(id, edits), { done: 'Draft updated' })) onClose();
  });

  return (
    <Sheet
      title={`Edit ${kind}`}
      subtitle={`For this ${kind} only. The cake and price follow the order.`}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save changes" onPress={save} />}
    >
      {kind === 'quote' ? (
        <FieldRow>
          <FormAmount control={control} name="depositPct" label="Deposit" suffix="%" />
          <FormAmount
            control={control}
            name="validDays"
            label="Valid for"
            kind="whole"
            suffix="days"
          />
        </FieldRow>
      ) : (
        <FormDate control={control} name="dueDate" label="Payment due" />
      )}
      <FormText control={control} name="terms" label="Terms" lines={4} optional />
      <PhotoChoice
        urls={view.order.referencePhotoUrls}
        value={photo.value}
        onChange={photo.onChange}
      />
    </Sheet>
  );
}
