import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { List } from '../../../components/lists/List';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useEditSheet } from '../../../hooks/useEditSheet';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { ShoppingLine } from '../../../shared/pantry/shopping';
import { describeDays, shoppingText } from '../../../shared/pantry/shoppingText';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectShoppingList } from '../../../store/selectors/shopping';
import { selectShoppingDays } from '../../../store/selectors/stock';
import { ShoppingLineSheet } from './ShoppingLineSheet';
import { ShoppingRow } from './ShoppingRow';
import { ShoppingSummary } from './ShoppingSummary';

export function ShoppingListScreen(): ReactElement {
  const syncNow = useSyncNow();
  const toast = useToast();
  const newOrder = useNewOrder();
  const { sharing } = useServices();
  const list = useAppSelector(selectShoppingList);
  const days = useAppSelector(selectShoppingDays);
  const style = useAppSelector(selectMoneyStyle);
  const [opened, open, close] = useEditSheet<ShoppingLine>();

  const share = (): Promise<unknown> =>
    sharing
      .shareText(shoppingText(list, days, style))
      .catch(() => toast('The list couldn’t be shared. Try again.', { tone: 'error' }));

  return (
    <InnerScreen
      title="Shopping list"
      scroll={false}
      footer={list.toBuy > 0 && <Button label="Share list" icon={Share} onPress={share} />}
    >
      <List
        groups={list.groups}
        keyOf={line => line.key}
        renderItem={line => <ShoppingRow line={line} onOpen={() => open(line)} />}
        onRefresh={syncNow}
        header={<ShoppingSummary list={list} />}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing to buy"
            hint={`Your pantry covers every confirmed order for ${describeDays(days)}.`}
            action={{
              label: 'New order',
              icon: Plus,
              onPress: newOrder,
            }}
          />
        }
      />
      {opened && <ShoppingLineSheet line={opened} onClose={close} />}
    </InnerScreen>
  );
}
