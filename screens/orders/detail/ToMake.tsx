import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Rows } from '../../../components/lists/Rows';
import { useAppSelector } from '../../../hooks/useStore';
import { formatTimes, nameOnOrder } from '../../../shared/orders/details';
import { isActive, isOpen } from '../../../shared/orders/status';
import { describeShortages } from '../../../shared/pantry/warnings';
import type { Order } from '../../../shared/records/order';
import { selectOrderLines } from '../../../store/selectors/costs';
import { selectLocale } from '../../../store/selectors/phone';
import { selectOrderShortages } from '../../../store/selectors/stock';
import { findIn } from '../../../store/tables/table';
import { ItemTile } from '../../pantry/ItemTile';
import { RecipeTile } from '../../recipes/RecipeTile';

const NOT_HERE_YET = { name: '', category: 'box' } as const;

interface ToMakeProps {
  order: Order;
  onAdd: () => void;
}

function ShortageNotice({ order }: { order: Order }): ReactElement | null {
  const navigation = useNavigation();
  const lacks = useAppSelector(state =>
    describeShortages(selectOrderShortages(state, order.id), selectLocale(state)),
  );
  if (!lacks) return null;
  return (
    <Notice
      tone="warning"
      icon={ShoppingBasket}
      title={lacks}
      // The shopping list counts an order once it is confirmed.
      onPress={isActive(order.status) ? () => navigation.navigate('ShoppingList') : undefined}
    />
  );
}

export function ToMake({ order, onAdd }: ToMakeProps): ReactElement | null {
  const navigation = useNavigation();
  const locale = useAppSelector(selectLocale);
  const lines = useAppSelector(state => selectOrderLines(state, order.id));
  const recipes = useAppSelector(state => state.tables.recipes);
  const supplies = useAppSelector(state => state.tables.supplies);
  const isEmpty = lines.recipes.length + lines.supplies.length === 0;
  if (isEmpty && !isOpen(order.status)) return null;

  return (
    <Section title={order.status === 'delivered' ? 'What you made' : 'To make'} className="gap-2">
      <Rows card>
        {isEmpty && (
          <MenuRow
            icon={Plus}
            title="Add recipes and supplies"
            titleColour="brand"
            subtitle="See what this cake really costs"
            onPress={onAdd}
          />
        )}
        {lines.recipes.map(({ id, recipeId, scale }) => (
          <ListRow
            key={id}
            leading={<RecipeTile recipe={findIn(recipes, recipeId)} size="small" />}
            title={nameOnOrder(findIn(recipes, recipeId))}
            value={formatTimes(scale, locale)}
            onPress={() => navigation.navigate('Recipe', { recipeId, scale })}
          />
        ))}
        {lines.supplies.map(({ id, supplyId, qty }) => (
          <ListRow
            key={id}
            leading={<ItemTile item={findIn(supplies, supplyId) ?? NOT_HERE_YET} size="small" />}
            title={nameOnOrder(findIn(supplies, supplyId))}
            value={formatTimes(qty, locale)}
            onPress={() =>
              navigation.navigate('PantryItem', { itemId: supplyId, itemKind: 'supply' })
            }
          />
        ))}
      </Rows>
      {isOpen(order.status) && order.status !== 'ready' && <ShortageNotice order={order} />}
    </Section>
  );
}
