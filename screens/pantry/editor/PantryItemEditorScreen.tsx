import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useToast } from '../../../contexts/ToastContext';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { RootParams, ScreenProps } from '../../../navigation/params';
import { ItemForm, type ItemEditing } from './ItemForm';

type EditorProps = ItemEditing & RootParams['PantryItemEditor'];

function Editor({ itemId, itemKind, fields, isDirty, save }: EditorProps): ReactElement {
  const leave = useUnsavedGuard(isDirty);
  const toast = useToast();

  function finish(): void {
    toast(itemId ? 'Changes saved' : 'Added to your pantry');
    leave();
  }

  return (
    <InnerScreen
      title={`${itemId ? 'Edit' : 'New'} ${itemKind}`}
      footer={<Button label={`Save ${itemKind}`} onPress={() => save(finish)} />}
    >
      {fields}
    </InnerScreen>
  );
}

export function PantryItemEditorScreen({ route }: ScreenProps<'PantryItemEditor'>): ReactElement {
  return (
    <ItemForm {...route.params}>{editing => <Editor {...route.params} {...editing} />}</ItemForm>
  );
}
