import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import type { ItemKind } from '../../../shared/records/pantry';
import { ItemForm } from './ItemForm';

interface NewItemSheetProps {
  itemKind: ItemKind;
  /** What the baker was searching for. */
  name?: string;
  onAdded: (itemId: string) => void;
  /** Also called after `onAdded`. */
  onClose: () => void;
}

/** Adds an ingredient or a supply without leaving the recipe or order that needs it. */
export function NewItemSheet({
  itemKind,
  name,
  onAdded,
  onClose,
}: NewItemSheetProps): ReactElement {
  function finish(itemId: string): void {
    onAdded(itemId);
    onClose();
  }

  return (
    <ItemForm itemKind={itemKind} name={name}>
      {({ fields, isDirty, save }) => (
        <Sheet
          title={`New ${itemKind}`}
          dirty={isDirty}
          onClose={onClose}
          footer={<Button label={`Save ${itemKind}`} onPress={() => save(finish)} />}
        >
          {fields}
        </Sheet>
      )}
    </ItemForm>
  );
}
