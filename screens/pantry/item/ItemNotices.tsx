import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { ArchivedNotice } from '../../../components/feedback/ArchivedNotice';
import { Notice } from '../../../components/feedback/Notice';
import { useAct } from '../../../hooks/useAct';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useAppSelector } from '../../../hooks/useStore';
import { titleOf } from '../../../shared/orders/details';
import { formatStock } from '../../../shared/pantry/amounts';
import { shortfall, type Outlook } from '../../../shared/pantry/outlook';
import { describeShortfall } from '../../../shared/pantry/warnings';
import { restorePantryItem } from '../../../store/actions/pantry';
import { selectLocale, selectToday } from '../../../store/selectors/phone';

/** Whatever about the item needs the baker's attention. */
export function ItemNotices({ outlook }: { outlook: Outlook }): ReactElement {
  const navigation = useNavigation();
  const act = useAct();
  const openEditor = useOpenEditor();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const { item, firstUnmet } = outlook;
  const inAll = shortfall(outlook.needed, outlook.stock, item);
  const later = inAll.gt(outlook.short)
    ? ` With later orders, ${formatStock(inAll, item, locale)} short in all.`
    : '';

  if (item.deletedAt) {
    return (
      <ArchivedNotice
        message="It has left your pantry, but still counts in the recipes and orders that use it."
        restore={{
          label: 'Put it back',
          onPress: () => act(restorePantryItem(item), { done: 'Back in your pantry' }),
        }}
      />
    );
  }
  return (
    <>
      {firstUnmet && (
        <Notice
          tone="danger"
          icon={ShoppingBasket}
          title={describeShortfall(outlook, today, locale)}
          message={`Not enough for ${titleOf(firstUnmet.order)}.${later}`}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      )}
      {item.needsPrice && (
        <Notice
          icon={Tag}
          title="Needs price"
          message="Costs that use it are incomplete until it has one."
          onPress={() => openEditor('PantryItemEditor', { itemId: item.id, itemKind: item.kind })}
        />
      )}
    </>
  );
}
