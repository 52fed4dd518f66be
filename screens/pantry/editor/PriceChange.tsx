import pluralize from 'pluralize';
import { useState, type ReactElement } from 'react';
import { GroupCaption } from '../../../components/lists/GroupCaption';
import { ListRow } from '../../../components/lists/ListRow';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { readUnitPrice, type TypedPack } from '../../../shared/forms/ingredientForm';
import { formatMoney } from '../../../shared/money/money';
import type { Decimal } from '../../../shared/numbers/decimal';
import { formatPercent } from '../../../shared/numbers/formatNumber';
import { titleOf } from '../../../shared/orders/details';
import { unitPriceOf } from '../../../shared/pantry/items';
import { priceImpactOf, type RepricedOrder } from '../../../shared/pantry/priceImpact';
import { listOf } from '../../../shared/text';
import { selectCurrency, selectMoneyStyle } from '../../../store/selectors/account';
import { selectItemUses } from '../../../store/selectors/pantry';
import { selectLocale } from '../../../store/selectors/phone';
import { selectPantryItem } from '../../../store/selectors/stock';
import { FewRows } from '../../../components/lists/FewRows';

function RepricedOrderRow({ moved }: { moved: RepricedOrder }): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const { order, extraCost, marginBefore, marginAfter, targetPct, isUnderTarget } = moved;
  const asPercent = (value: Decimal | null): string => formatPercent(value, style.locale);
  return (
    <ListRow
      title={titleOf(order)}
      subtitle={
        marginAfter
          ? `Margin ${asPercent(marginBefore)} → ${asPercent(marginAfter)}`
          : 'No price yet'
      }
      value={(extraCost.isPositive() ? '+' : '') + formatMoney(extraCost, style)}
      chip={isUnderTarget ? { label: `Under ${asPercent(targetPct)}`, tone: 'danger' } : null}
    />
  );
}

function Impact({ itemId, rise }: { itemId: string; rise: Decimal }): ReactElement | null {
  const store = useAppStore();
  const money = useMoney();
  const currency = useAppSelector(selectCurrency);
  const [uses] = useState(() => selectItemUses(store.getState(), itemId));
  const { recipes, orders } = priceImpactOf(uses, rise, currency);
  const moved = [
    recipes.length > 0 ? pluralize('recipe', recipes.length, true) : [],
    orders.length > 0 ? pluralize('open order', orders.length, true) : [],
  ].flat();
  if (moved.length === 0) return null;
  const under = orders.filter(order => order.isUnderTarget).length;

  return (
    <Card className="gap-1">
      <Text variant="button" aria-live="polite">
        This price moves {listOf(moved)}
      </Text>
      {orders.length > 0 && (
        <Text variant="secondary" colour={under > 0 ? 'danger' : 'success'}>
          {under > 0
            ? `${pluralize('order', under, true)} will be under target margin.`
            : 'No order falls under its target margin.'}
        </Text>
      )}
      {recipes.length > 0 && <GroupCaption title="Recipes" aside="Per batch" />}
      <FewRows
        items={recipes}
        renderItem={({ recipe, before, after }) => (
          <ListRow
            key={recipe.id}
            title={recipe.name}
            value={`${money(before)} → ${money(after)}`}
          />
        )}
      />
      {orders.length > 0 && <GroupCaption title="Open orders" aside="Cost" />}
      <FewRows
        items={orders}
        renderItem={one => <RepricedOrderRow key={one.order.id} moved={one} />}
      />
    </Card>
  );
}

/** While a new price is being typed, shows the recipes and open orders that it will move. */
export function PriceChange({
  itemId,
  pack,
}: {
  itemId: string;
  pack: TypedPack;
}): ReactElement | null {
  const item = useAppSelector(state => selectPantryItem(state, itemId));
  const typed = readUnitPrice(pack, useAppSelector(selectLocale));
  const rise = item && typed?.minus(unitPriceOf(item));
  return rise && !rise.isZero() ? <Impact itemId={itemId} rise={rise} /> : null;
}
