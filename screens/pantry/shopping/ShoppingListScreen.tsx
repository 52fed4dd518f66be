import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { List } from '../../../components/lists/List';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useWhenWritable } from '../../../hooks/useAct';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import type { ShoppingLine } from '../../../shared/pantry/shopping';
import { describeDays, shoppingText } from '../../../shared/pantry/shoppingText';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectShoppingList } from '../../../store/selectors/shopping';
import { selectShoppingDays } from '../../../store/selectors/stock';
import { syncNow } from '../../../store/sync/syncNow';
import { ShoppingLineSheet } from './ShoppingLineSheet';
import { ShoppingRow } from './ShoppingRow';
import { ShoppingSummary } from './ShoppingSummary';

export function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const whenWritable = useWhenWritable();
  const { sharing } = useServices();
  const list = useAppSelector(selectShoppingList);
  const days = useAppSelector(selectShoppingDays);
  const style = useAppSelector(selectMoneyStyle);
  const [opened, setOpened] = useState<ShoppingLine | null>(null);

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
        renderItem={line => (
          <ShoppingRow line={line} onOpen={() => whenWritable(() => setOpened(line))} />
        )}
        onRefresh={() => dispatch(syncNow())}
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
              onPress: () => whenWritable(() => navigation.navigate('OrderEditor')),
            }}
          />
        }
      />
      {opened && <ShoppingLineSheet line={opened} onClose={() => setOpened(null)} />}
    </InnerScreen>
  );
}
