import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { NameHeading } from '../../../components/text/NameHeading';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { CATEGORY_NAMES, type PantryItem } from '../../../shared/pantry/items';
import { formatPrices } from '../../../shared/pantry/prices';
import { selectMoneyStyle } from '../../../store/selectors/account';

export function ItemHeading({
  item,
  onDelete,
}: {
  item: PantryItem;
  onDelete: () => void;
}): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const prices = item.needsPrice ? 'No price yet' : formatPrices(item, style);

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-1 pt-1">
        <NameHeading>{item.name}</NameHeading>
        <Text variant="note">
          {item.category ? `${CATEGORY_NAMES[item.category].one} · ${prices}` : prices}
        </Text>
      </View>
      {!item.deletedAt && (
        <IconButton
          icon={Trash2}
          label={`Delete ${item.kind}`}
          variant="quiet"
          onPress={onDelete}
          className="-mr-2"
        />
      )}
    </View>
  );
}
