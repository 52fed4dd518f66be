import CircleCheck from 'lucide-react-native/icons/circle-check';
import pluralize from 'pluralize';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/params';
import { selectUnpriced } from '../../../store/selectors/pantry';
import { selectPantryItem } from '../../../store/selectors/stock';
import { PriceStep } from './PriceStep';

/**
 * Steps through the ingredients that needed a price when it opened. Given only those of one cost,
 * it goes straight back to that cost afterwards.
 */
export function MissingPricesScreen({
  navigation,
  route,
}: ScreenProps<'MissingPrices'>): ReactElement {
  const unpriced = useAppSelector(selectUnpriced);
  const store = useAppStore();
  const itemIds = route.params?.itemIds;
  const [items] = useState(
    () => itemIds?.flatMap(id => selectPantryItem(store.getState(), id) ?? []) ?? unpriced,
  );
  const [place, setPlace] = useState(0);
  const item = items[place];

  if (item) {
    return (
      <PriceStep
        key={item.id}
        item={item}
        step={place + 1}
        steps={items.length}
        onNext={itemIds && place + 1 === items.length ? undefined : () => setPlace(place + 1)}
      />
    );
  }
  const left = unpriced.length;
  return (
    <InnerScreen
      title="Prices"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={
          left === 0 ? 'Everything has a price' : `${pluralize('price', left, true)} left for later`
        }
        hint={
          left === 0
            ? 'Your recipes and quotes now use what you really pay.'
            : 'The pantry lists what is missing under Needs price.'
        }
      />
    </InnerScreen>
  );
}
