import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { FilterPills } from '../../components/buttons/FilterPills';
import { IconButton } from '../../components/buttons/IconButton';
import { NoResults } from '../../components/feedback/NoResults';
import { SearchField } from '../../components/fields/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { List } from '../../components/lists/List';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppSelector } from '../../hooks/useStore';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useWhenAsked } from '../../hooks/useWhenAsked';
import type { TabParams } from '../../navigation/params';
import type { Outlook } from '../../shared/pantry/outlook';
import { shelvesFor, type PantryFilter } from '../../shared/pantry/shelves';
import { selectUnpriced } from '../../store/selectors/pantry';
import { selectLowCount, selectOutlooks } from '../../store/selectors/stock';
import { EmptyShelf } from './list/EmptyShelf';
import { PantryRow } from './list/PantryRow';
import { ShoppingBanner } from './list/ShoppingBanner';

const renderRow = (outlook: Outlook): ReactElement => <PantryRow outlook={outlook} />;

export function PantryScreen({
  route: { params: asked },
}: BottomTabScreenProps<TabParams, 'Pantry'>): ReactElement {
  const syncNow = useSyncNow();
  const openEditor = useOpenEditor();
  const outlooks = useAppSelector(selectOutlooks);
  const lowCount = useAppSelector(selectLowCount);
  const unpricedCount = useAppSelector(state => selectUnpriced(state).length);
  const [query, setQuery] = useState('');
  const [chosen, choose] = useState(asked?.filter);
  useWhenAsked(asked, () => {
    if (!asked) return;
    choose(asked.filter);
    setQuery('');
  });

  const filters: { value: PantryFilter; label: string; count?: number }[] = [
    { value: 'ingredients', label: 'Ingredients' },
    { value: 'supplies', label: 'Supplies' },
    { value: 'low', label: 'Low stock', count: lowCount },
  ];
  if (unpricedCount > 0)
    filters.push({ value: 'needsPrice', label: 'Needs price', count: unpricedCount });
  const filter = filters.find(({ value }) => value === chosen)?.value ?? 'ingredients';
  const shelves = useMemo(() => shelvesFor(outlooks, filter, query), [outlooks, filter, query]);

  const add = (): void =>
    openEditor('PantryItemEditor', {
      itemKind: filter === 'supplies' ? 'supply' : 'ingredient',
    });
  const isStocked = outlooks.length > 0;

  return (
    <TabScreen
      title="Pantry"
      scroll={false}
      actions={
        <>
          {isStocked && (
            <IconButton
              icon={ClipboardCheck}
              label="Stock take"
              onPress={() => openEditor('StockTake')}
            />
          )}
          <IconButton
            icon={Plus}
            label={filter === 'supplies' ? 'New supply' : 'New ingredient'}
            variant="primary"
            onPress={add}
          />
        </>
      }
      pinned={
        <>
          {isStocked && query === '' && <ShoppingBanner />}
          {isStocked && <SearchField label="Search the pantry" value={query} onChange={setQuery} />}
          <FilterPills label="Show" options={filters} value={filter} onChange={choose} />
        </>
      }
    >
      <List
        filter={`${filter} ${query}`}
        groups={shelves}
        keyOf={({ item }) => item.id}
        renderItem={renderRow}
        onRefresh={syncNow}
        header={
          filter === 'needsPrice' && (
            <Button
              label="Add the missing prices"
              icon={Tag}
              variant="soft"
              size="small"
              onPress={() => openEditor('MissingPrices')}
            />
          )
        }
        empty={
          query ? (
            <NoResults query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyShelf filter={filter} onAdd={add} />
          )
        }
      />
    </TabScreen>
  );
}
