import pluralize from 'pluralize';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { NoResults } from '../../components/feedback/NoResults';
import { FieldError } from '../../components/fields/Field';
import type { Focusable } from '../../components/fields/Input';
import { SearchField } from '../../components/fields/SearchField';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { useIsNarrow } from '../../components/layout/useIsNarrow';
import { List } from '../../components/lists/List';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useAct } from '../../hooks/useAct';
import { useAppSelector } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import {
  describeCount,
  readStockTake,
  type StockTake,
  type TypedAmount,
} from '../../shared/forms/stockForms';
import { shelfUnitFor } from '../../shared/pantry/amounts';
import type { Outlook } from '../../shared/pantry/outlook';
import { everyShelf } from '../../shared/pantry/shelves';
import { listOf } from '../../shared/text';
import { saveStockTake } from '../../store/actions/stock';
import { selectLocale } from '../../store/selectors/phone';
import { selectOutlooks, selectPantryItems } from '../../store/selectors/stock';
import { ItemTile } from './ItemTile';
import { StockField } from './StockField';

export function StockTakeScreen(): ReactElement {
  const act = useAct();
  const isNarrow = useIsNarrow();
  const outlooks = useAppSelector(selectOutlooks);
  const items = useAppSelector(selectPantryItems);
  const locale = useAppSelector(selectLocale);
  const [query, setQuery] = useState('');
  const [typed, setTyped] = useState<Record<string, TypedAmount>>({});
  const [mistakes, setMistakes] = useState<StockTake['mistakes']>([]);
  const inputs = useRef(new Map<string, Focusable | null>());
  const counted = Object.values(typed).filter(({ text }) => text.trim()).length;
  const leave = useUnsavedGuard(counted > 0);
  const groups = useMemo(() => everyShelf(outlooks, query), [outlooks, query]);

  function save(): void {
    const take = readStockTake(items, typed, locale);
    setMistakes(take.mistakes);
    if (take.mistakes.length > 0) return;
    const done = `${pluralize('count', take.counts.length, true)} saved`;
    if (act(saveStockTake(take.counts), { done, undo: true })) leave();
  }

  function focusAfter(outlook: Outlook): void {
    const listed = groups.flatMap(group => group.items);
    const next = listed[listed.indexOf(outlook) + 1];
    if (next) inputs.current.get(next.item.id)?.focus();
  }

  function renderRow(outlook: Outlook): ReactElement {
    const { item, stock } = outlook;
    const count = typed[item.id] ?? { text: '', unit: shelfUnitFor(stock, item) };
    return (
      <ListRow
        leading={!isNarrow && <ItemTile item={item} size="small" />}
        title={item.name}
        subtitle={describeCount(outlook, count, locale)}
        trailing={
          <StockField
            // A recycled row must not keep the keyboard, or typing would go on into another item.
            key={item.id}
            ref={input => void inputs.current.set(item.id, input)}
            item={item}
            label={`Count of ${item.name}`}
            hideLabel
            value={count}
            error={mistakes.find(mistake => mistake.item.id === item.id)?.message}
            onChange={amount => {
              setTyped(before => ({ ...before, [item.id]: amount }));
              setMistakes(mistakes.filter(mistake => mistake.item.id !== item.id));
            }}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmit={() => focusAfter(outlook)}
            className="w-32 py-2"
          />
        }
      />
    );
  }

  return (
    <InnerScreen
      title="Stock take"
      scroll={false}
      pinned={<SearchField label="Find an item" value={query} onChange={setQuery} />}
      footer={
        <>
          {mistakes.length > 0 && (
            <FieldError
              message={`Check the count of ${listOf(
                mistakes.map(({ item }) => item.name),
                2,
              )}`}
            />
          )}
          <Button
            label={counted > 0 ? `Save ${pluralize('count', counted, true)}` : 'Save counts'}
            disabled={counted === 0}
            onPress={save}
          />
        </>
      }
    >
      <List
        filter={query}
        groups={groups}
        keyOf={({ item }) => item.id}
        renderItem={renderRow}
        header={<Text variant="note">Type what is on the shelf. Blanks stay as they are.</Text>}
        empty={<NoResults query={query} onClear={() => setQuery('')} />}
      />
    </InnerScreen>
  );
}
