import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import { Chip } from '../../../components/surfaces/Chip';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { formatStock } from '../../../shared/pantry/amounts';
import type { Outlook } from '../../../shared/pantry/outlook';
import { formatPackPrice } from '../../../shared/pantry/prices';
import { describeShortfall } from '../../../shared/pantry/warnings';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectToday } from '../../../store/selectors/phone';
import { LOW_STOCK, NEEDS_PRICE } from '../itemChips';
import { ItemTile } from '../ItemTile';
import { StockBar } from '../StockBar';

export const PantryRow = memo(function PantryRow({ outlook }: { outlook: Outlook }): ReactElement {
  const navigation = useNavigation();
  const style = useAppSelector(selectMoneyStyle);
  const today = useAppSelector(selectToday);
  const { item, stock, isLow, short } = outlook;

  return (
    <ListRow
      leading={<ItemTile item={item} />}
      title={item.name}
      value={formatStock(stock, item, style.locale)}
      onPress={() => navigation.navigate('PantryItem', { itemId: item.id, itemKind: item.kind })}
      below={
        <View className="-mt-1 gap-1">
          <View className="min-h-5 flex-row flex-wrap items-center justify-end gap-1">
            <Text variant="secondary" className="shrink grow">
              {item.needsPrice ? 'No price yet' : formatPackPrice(item, style)}
            </Text>
            {item.needsPrice && <Chip {...NEEDS_PRICE} />}
            {isLow && <Chip {...LOW_STOCK} />}
          </View>
          <View className="flex-row items-center gap-2">
            <StockBar outlook={outlook} thin className="flex-1" />
            {!short.isZero() && (
              <Text variant="chip" colour="danger" className="max-w-[80%] text-right">
                {describeShortfall(outlook, today, style.locale)}
              </Text>
            )}
          </View>
        </View>
      }
    />
  );
});
