import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSupplies } from '../../../store/selectors/relations';
import { selectStock } from '../../../store/selectors/stock';
import { ItemTile } from '../../pantry/ItemTile';
import { NewItemSheet } from '../../pantry/NewItemSheet';

interface SupplyPickerProps {
  isOpen: boolean;
  onPick: (supplyId: string) => void;
  onClose: () => void;
}

export function SupplyPicker({ isOpen, onPick, onClose }: SupplyPickerProps): ReactElement {
  const money = useMoney();
  const supplies = useAppSelector(selectSupplies);
  const stocks = useAppSelector(
    state => supplies.map(({ id }) => selectStock(state, id).toFixed()),
    shallowEqual,
  );
  const [newName, setNewName] = useState<string | null>(null);

  return (
    <>
      {isOpen && (
        <PickerSheet
          title="Add supply"
          options={supplies.map(({ id, name, category, unitCost }, index) => ({
            value: id,
            label: name,
            leading: <ItemTile item={{ name, category }} size="small" />,
            detail: `${money(unitCost)} each · ${stocks[index]} in stock`,
          }))}
          create={{ label: 'New supply', onPress: setNewName }}
          onChange={onPick}
          onClose={onClose}
        />
      )}
      {newName !== null && (
        <NewItemSheet
          itemKind="supply"
          name={newName}
          onAdded={onPick}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
