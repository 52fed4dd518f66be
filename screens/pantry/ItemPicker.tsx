import { useState, type ReactElement } from 'react';
import { PickerSheet, type Picking } from '../../components/overlays/PickerSheet';
import type { ItemKind } from '../../shared/records/pantry';
import { NewItemSheet } from './editor/NewItemSheet';

export interface ItemPickerProps extends Omit<Picking<string>, 'create'> {
  itemKind: ItemKind;
  title: string;
  /** It stays mounted while closed, since the sheet for a new item outlives the list. */
  isOpen: boolean;
  /** Takes a new item's name, in place of adding it to the pantry there and then. */
  onName?: (name: string) => void;
  onClose: () => void;
}

/** Picks an ingredient or a supply, or adds one in place. */
export function ItemPicker({ itemKind, isOpen, onName, ...picker }: ItemPickerProps): ReactElement {
  const [newName, setNewName] = useState<string | null>(null);
  return (
    <>
      {isOpen && (
        <PickerSheet
          create={{ label: `New ${itemKind}`, onPress: onName ?? setNewName }}
          {...picker}
        />
      )}
      {newName !== null && (
        <NewItemSheet
          itemKind={itemKind}
          name={newName}
          onAdded={picker.onChange}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
