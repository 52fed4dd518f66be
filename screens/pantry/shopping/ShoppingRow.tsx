import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Checkbox } from '../../../components/fields/Checkbox';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import type { ShoppingLine } from '../../../shared/pantry/shopping';
import { describeShoppingLine, lineTitle } from '../../../shared/pantry/shoppingText';
import { removeStockEvent, tickOff } from '../../../store/actions/stock';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectStock } from '../../../store/selectors/stock';

export function ShoppingRow({
  line,
  onOpen,
}: {
  line: ShoppingLine;
  onOpen: () => void;
}): ReactElement {
  const act = useAct();
  const style = useAppSelector(selectMoneyStyle);
  const { item, tick } = line;
  const stock = useAppSelector(state => selectStock(state, item.id));

  return (
    <View className="flex-row items-center">
      <Checkbox
        label={lineTitle(line, style.locale)}
        hint={describeShoppingLine(line, stock, style)}
        value={tick !== null}
        struck={tick !== null}
        // The row confirms it. A message would cover the next lines to tick.
        onChange={() => act(tick ? removeStockEvent(tick.id) : tickOff(line))}
        className="flex-1"
      />
      <IconButton
        icon={Pencil}
        label={`Change amount of ${item.name}`}
        variant="quiet"
        onPress={onOpen}
        className="-mr-3"
      />
    </View>
  );
}
