import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSupplies } from '../../../store/selectors/relations';
import { selectStock } from '../../../store/selectors/stock';
import { ItemPicker, type ItemPickerProps } from '../../pantry/ItemPicker';
import { ItemTile } from '../../pantry/ItemTile';

type SupplyPickerProps = Pick<ItemPickerProps, 'isOpen' | 'onChange' | 'onClose'>;

export function SupplyPicker(picker: SupplyPickerProps): ReactElement {
  const money = useMoney();
  const supplies = useAppSelector(selectSupplies);
  const stocks = useAppSelector(
    state => supplies.map(({ id }) => selectStock(state, id).toFixed()),
    shallowEqual,
  );
  const options = supplies.map(({ id, name, category, unitCost }, index) => ({
    value: id,
    label: name,
    leading: <ItemTile item={{ name, category }} size="small" />,
    detail: `${money(unitCost)} each · ${stocks[index]} in stock`,
  }));

  return <ItemPicker itemKind="supply" title="Add supply" options={options} {...picker} />;
}
