import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/IconTile';
import { Text } from '../../../components/text/Text';
import type { Tone } from '../../../components/tones';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import { titleOf } from '../../../shared/orders/details';
import { formatStock } from '../../../shared/pantry/amounts';
import type { PantryItem } from '../../../shared/pantry/items';
import { fromFixedQty, type HistoryEntry } from '../../../shared/pantry/ledger';
import type { StockReason } from '../../../shared/pantry/stockEvents';
import { formatMoment } from '../../../shared/time/wording';
import { removeStockEvent } from '../../../store/actions/stock';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { selectRecord } from '../../../store/tables/views';

const LOOKS: Record<StockReason, { title: string; sign: string; icon: LucideIcon; tone: Tone }> = {
  opening: { title: 'Added to the pantry', sign: '', icon: PackagePlus, tone: 'neutral' },
  count: { title: 'Counted', sign: '', icon: ClipboardCheck, tone: 'info' },
  bought: { title: 'Bought', sign: '+', icon: ShoppingBasket, tone: 'success' },
  ticked: { title: 'Bought from the list', sign: '+', icon: ShoppingBasket, tone: 'success' },
  returned: { title: 'Returned', sign: '+', icon: Undo2, tone: 'success' },
  waste: { title: 'Wasted', sign: '−', icon: Trash2, tone: 'warning' },
  delivered: { title: 'Delivered', sign: '−', icon: Cake, tone: 'brand' },
};

export function HistoryRow({
  entry,
  item,
}: {
  entry: HistoryEntry;
  item: PantryItem;
}): ReactElement {
  const { id, at, reason, note, orderId } = entry.event;
  const navigation = useNavigation();
  const act = useAct();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const order = useAppSelector(state => selectRecord(state, 'orders', orderId ?? ''));
  const { title, sign, icon, tone } = LOOKS[reason];
  const amount = sign + formatStock(fromFixedQty(entry.qty), item, locale);
  const time = reason === 'opening' ? item.createdAt : at;
  const detail = order ? titleOf(order) : note;

  return (
    <View className="flex-row items-center">
      <View accessible className="flex-1 flex-row items-center gap-3 py-3">
        <IconTile icon={icon} tone={tone} size="small" />
        <View className="flex-1 gap-px">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="secondary" colour="ink" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
          {time ? <Text variant="secondary">{formatMoment(time, { locale, today })}</Text> : null}
        </View>
        <View className="max-w-[40%] items-end gap-px">
          <Text variant="strong" colour={sign === '+' ? 'success' : 'ink'}>
            {amount}
          </Text>
          {sign ? (
            <Text variant="secondary">
              {formatStock(fromFixedQty(entry.left), item, locale)} left
            </Text>
          ) : null}
        </View>
      </View>
      <View className="-mr-3 w-target">
        {order && !order.deletedAt && (
          <IconButton
            icon={ChevronRight}
            variant="quiet"
            label={`Open ${titleOf(order)}`}
            onPress={() => navigation.navigate('Order', { orderId: order.id })}
          />
        )}
        {reason !== 'delivered' && reason !== 'opening' && (
          <IconButton
            icon={X}
            variant="quiet"
            label={`Remove: ${title} ${amount}`}
            onPress={() =>
              void act(removeStockEvent(id), { done: 'Removed from the history', undo: true })
            }
          />
        )}
      </View>
    </View>
  );
}
