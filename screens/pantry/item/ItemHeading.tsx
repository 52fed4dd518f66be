import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { NameHeading } from '../../../components/text/NameHeading';
import { Text } from '../../../components/text/Text';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useAppSelector } from '../../../hooks/useStore';
import { describeItemDeletion } from '../../../shared/pantry/itemRules';
import { CATEGORY_NAMES, type PantryItem } from '../../../shared/pantry/items';
import { formatPrices } from '../../../shared/pantry/prices';
import { deletePantryItem } from '../../../store/actions/pantry';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectItemUses } from '../../../store/selectors/pantry';

export function ItemHeading({ item }: { item: PantryItem }): ReactElement {
  const deleteRecord = useDeleteRecord();
  const style = useAppSelector(selectMoneyStyle);
  const prices = item.needsPrice ? 'No price yet' : formatPrices(item, style);

  const askToDelete = (): void =>
    deleteRecord({
      name: item.name,
      noun: item.kind,
      describe: state => describeItemDeletion(selectItemUses(state, item.id)),
      action: deletePantryItem(item),
      done: `${item.name} deleted`,
    });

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
          onPress={askToDelete}
          className="-mr-2"
        />
      )}
    </View>
  );
}
