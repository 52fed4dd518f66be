import type { ReactElement, ReactNode } from 'react';
import type { SubmitErrorHandler } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAct } from '../../../hooks/useAct';
import type { OpenForm } from '../../../hooks/useBusinessForm';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { TypedFields } from '../../../shared/forms/businessForms';
import { editedFields } from '../../../shared/forms/editedFields';
import type { Business } from '../../../shared/records/business';
import { updateBusiness } from '../../../store/actions/business';
import { selectIsReadOnly } from '../../../store/selectors/account';
import { TrialNotice } from '../../business/TrialNotice';

interface BusinessPageProps<Name extends keyof Business> {
  title: string;
  form: OpenForm<Name>;
  pinned?: ReactNode;
  /** What the fields amount to. Once the trial has ended, it shows without them. */
  preview: ReactNode;
  /** For a preview that grows with typing, and would push the field from under the cursor. */
  previewLast?: boolean;
  children: ReactNode;
  confirmSave?: () => Promise<boolean>;
  onInvalid?: SubmitErrorHandler<TypedFields<Name>>;
}

/** The frame of a settings screen that edits one group of the business's fields. */
export function BusinessPage<Name extends keyof Business>({
  title,
  form,
  pinned,
  preview,
  previewLast = false,
  children,
  confirmSave,
  onInvalid,
}: BusinessPageProps<Name>): ReactElement {
  const act = useAct();
  const { isDirty, dirtyFields } = form.formState;
  const leave = useUnsavedGuard(isDirty);
  const isLocked = useAppSelector(selectIsReadOnly) && !isDirty;

  const save = useSaveOnce(async (fields: Pick<Business, Name>) => {
    if (confirmSave && !(await confirmSave())) return false;
    const saved = act(updateBusiness(editedFields(fields, dirtyFields)), {
      done: `${title} saved`,
      undo: true,
    });
    if (saved) leave();
    return saved !== null;
  });

  return (
    <InnerScreen
      title={title}
      pinned={pinned}
      footer={
        !isLocked && <Button label="Save changes" onPress={form.handleSubmit(save, onInvalid)} />
      }
    >
      {!previewLast && preview}
      {isLocked ? <TrialNotice /> : children}
      {previewLast && preview}
    </InnerScreen>
  );
}
